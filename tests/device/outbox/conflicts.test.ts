import { expect, test } from 'vitest';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import { dayWithNoSignal } from '#tests/support/phone/day';
import { networks } from '#tests/support/phone/networks';
import { jpeg } from '#tests/support/photos';
import { at } from '#tests/support/server';

const on = ({ id }, body?) => ({ params: { id }, body });

test('visits cancelled and reassigned while she was away are held, and their fevers alert', async () => {
  const day = await dayWithNoSignal(['09:00', '10:30', '13:00']);
  const { coordinator, mai, app, sessions, work, record, rows, reconnect } = day;
  const [cancelled, reassigned, untouched] = sessions;
  await coordinator.call('cancelSession', on(cancelled));
  await coordinator.call('assignSession', on(reassigned, { nurseId: mai.id }));
  await work(cancelled, { babyTempC: 38.5 }, await jpeg());
  await work(reassigned, { babyTempC: 39 });
  await work(untouched);
  await reconnect();

  expect((await record(untouched)).status).toBe('completed');
  expect(sessions.map(app.session)).toMatchObject([
    { status: 'completed', sync: 'held', conflict: 'cancelled' },
    { status: 'completed', sync: 'held', conflict: 'taken' },
    { status: 'completed', sync: null, conflict: null },
  ]);
  expect((await rows('alerts')).map(({ level }) => level)).toEqual(['urgent', 'urgent']);

  const held = await rows('heldReports');
  const heldFor = (session) => held.find(({ sessionId }) => sessionId === session.id);
  await coordinator.call('acceptHeldReport', on(heldFor(cancelled)));
  await coordinator.call('declineHeldReport', on(heldFor(reassigned), { reason: 'Nhầm ca' }));
  await app.sync();
  expect(app.lines()).toMatchObject([
    { state: 'sent' },
    { state: 'declined', group: 'attention', declineReason: 'Nhầm ca' },
    { state: 'accepted' },
  ]);
  expect(await record(cancelled)).toMatchObject({
    startedAt: at('09:00'),
    photoUrl: expect.any(String),
  });
});

test('a fever typed offline is known not to have been told, until it has', async () => {
  const { app, sessions, work, record, reconnect, coordinator } = await dayWithNoSignal();
  await work(sessions[0], { babyTempC: 38.5, babyWeightG: 3200 });
  expect(app.session(sessions[0])).toMatchObject({ sync: 'pending', babyTempC: 38.5 });

  await reconnect();
  expect(app.session(sessions[0]).sync).toBeNull();
  expect(await record(sessions[0])).toMatchObject({ babyTempC: 38.5, babyWeightG: 3200 });
  const { items } = await coordinator.call('listAttention');
  expect(items.map(({ kind }) => kind)).toContain('urgent_alert');
});

test('she can finish a visit that she learns, halfway through, has been given away', async () => {
  const { coordinator, mai, app, sessions, goTo, rows, reconnect } = await dayWithNoSignal();
  const [session] = sessions;
  await coordinator.call('assignSession', on(session, { nurseId: mai.id }));
  goTo('09:02');
  await app.start(session);
  await reconnect();
  expect(app.session(session)).toMatchObject({ status: 'in_progress', conflict: 'taken' });
  expect(app.lines()).toMatchObject([{ state: 'start_refused' }]);

  goTo('09:50');
  await app.complete(session);
  await app.sync();
  const [held] = await rows('heldReports');
  expect(JSON.parse(held.report)).toMatchObject({ startedAt: at('09:02') });
});

test('a Start on a visit that had moved can be taken back, and the visit done at its new time', async () => {
  const { coordinator, app, sessions, goTo, record, reconnect } = await dayWithNoSignal();
  const [session] = sessions;
  await coordinator.call('moveSession', on(session, { startAt: at('15:00') }));
  goTo('09:00');
  await app.start(session);
  await reconnect();
  await app.replica.dismiss(app.lines()[0].id);
  expect(app.session(session)).toMatchObject({ status: 'scheduled', startAt: at('15:00') });

  goTo('15:00');
  await app.start(session);
  await app.complete(session);
  await app.sync();
  expect(await record(session)).toMatchObject({ status: 'completed', startedAt: at('15:00') });
});

test('today’s "nobody home" does not mark tomorrow’s visit missed', async () => {
  const { coordinator, app, sessions, goTo, record, reconnect } = await dayWithNoSignal();
  const [session] = sessions;
  await coordinator.call('moveSession', on(session, { startAt: at('2027-01-06 09:00') }));
  goTo('09:10');
  await app.miss(session);
  await reconnect();
  expect((await record(session)).status).toBe('scheduled');
  expect(app.session(session)).toMatchObject({ status: 'scheduled', sync: 'held' });
});

test('a copy that arrives late cannot apply a report that has been held meanwhile', async () => {
  const { coordinator, phone, app, sessions, goTo, record, rows, reconnect } =
    await dayWithNoSignal();
  const [session] = sessions;
  goTo('09:10');
  await app.miss(session);
  let lateCopy;
  phone.network = (deliver, { init }) =>
    init.method === 'GET' ? deliver() : ((lateCopy = deliver), networks.none());
  await app.sync();

  await coordinator.call('moveSession', on(session, { startAt: at('15:00') }));
  await reconnect();
  await coordinator.call('moveSession', on(session, { startAt: at('09:00') }));
  await lateCopy();
  expect((await record(session)).status).toBe('scheduled');
  expect(await rows('heldReports')).toHaveLength(1);
});

test('a nurse deactivated meanwhile still hands in her report and its photo', async () => {
  const { db, app, sessions, work, rows, reconnect } = await dayWithNoSignal();
  await work(sessions[0], undefined, await jpeg());
  await db.updateTable('nurses').set({ active: 0 }).execute();
  await reconnect();
  expect(await rows('heldReports')).toMatchObject([{ photoId: expect.any(String) }]);
  expect(app.view().customers).toEqual([]);
  expect(app.lines()).toMatchObject([{ state: 'held' }]);
});

test('a nurse deactivated in the middle of a visit can still finish it, for review', async () => {
  const { coordinator, lan, app, sessions, goTo, rows, reconnect } = await dayWithNoSignal();
  goTo('09:00');
  await app.start(sessions[0]);
  await reconnect();
  await coordinator.call('deactivateNurse', on(lan));
  await app.sync();
  expect(app.session(sessions[0])).toMatchObject({
    status: 'in_progress',
    customer: { address: '' },
  });

  await app.complete(sessions[0]);
  await app.sync();
  expect(await rows('heldReports')).toHaveLength(1);
});

test('a clock that is a day behind sends the visit for review; one that is ahead does no harm', async () => {
  const { phone, app, sessions, work, record, rows, reconnect } = await dayWithNoSignal([
    '09:00',
    '10:30',
  ]);
  phone.clockError = -DAY;
  await work(sessions[0]);
  phone.clockError = 5 * HOUR;
  await work(sessions[1]);
  await reconnect();
  expect(await rows('heldReports')).toMatchObject([{ sessionId: sessions[0].id }]);
  expect(await record(sessions[1])).toMatchObject({ completedAt: at('10:30') });
  expect(app.lines().map(({ state }) => state)).toEqual(['sent', 'held']);
});

test('a clock put back during a visit does not end it before it began', async () => {
  const { phone, app, sessions, goTo, record, reconnect } = await dayWithNoSignal();
  goTo('09:00');
  await app.start(sessions[0]);
  phone.clockError = -DAY;
  await app.complete(sessions[0]);
  await reconnect();
  expect((await record(sessions[0])).status).toBe('completed');
});
