import { describe, expect, test } from 'vitest';
import { planReminders } from '#lib/agenda/reminders';
import { atNewTimes, mustGoAgain } from '#lib/agenda/still-to-do';
import { describeItem } from '#lib/attention/describe';
import { situationOf } from '#lib/held-reports/situation';
import { MINUTE } from '#lib/time/vietnam-time';
import { StorageFull } from '#services/device/outbox/storage-full';
import { backUp } from '#tests/support/backups';
import { newSession } from '#tests/support/company';
import { dayWithNoSignal } from '#tests/support/phone/day';
import { createNativeDisk } from '#tests/support/phone/native-disk';
import { networks } from '#tests/support/phone/networks';
import { jpeg } from '#tests/support/photos';
import { at } from '#tests/support/server';

/** Lan's 09:00 session, at a family that has another to come. */
async function morning(disk?) {
  const day = await dayWithNoSignal(['09:00'], disk);
  const { coordinator, lan, phone } = day;
  const [session] = day.sessions;
  const later = { sessions: [newSession('2027-01-09 09:00')], nurseId: lan.id };
  await coordinator.call('addSessions', { params: { id: session.customerId }, body: later });
  const attention = async () => (await coordinator.call('listAttention')).items;
  return {
    ...day,
    session,
    attention,
    office: (name, body?) => coordinator.call(name, { params: session, body }),
    async heldReport() {
      const { heldReportId: id } = (await attention()).find(({ kind }) => kind === 'held_report');
      return coordinator.call('getHeldReport', { params: { id } });
    },
    async backUp() {
      const restore = await backUp(day);
      return async () => {
        await restore(lan);
        phone.clearCache();
        const app = await phone.open(await day.as(lan.id));
        expect(await day.reconnect(app)).toBeNull();
        return app;
      };
    },
  };
}

describe('a reopened session', () => {
  test('is to do again on her phone, even if the reply to her report was lost', async () => {
    const { app, phone, session, work, office, reconnect, record } = await morning();
    await work(session);
    phone.network = (deliver, { path }) =>
      path.endsWith('/complete') ? networks.lostReply(deliver) : deliver();
    await app.sync();
    await office('reopenSession', { reason: 'Bấm nhầm' });
    await reconnect();

    expect(app.session(session)).toMatchObject({ status: 'scheduled', sync: null });
    expect(app.lines()).toEqual([]);
    await work(session, { babyTempC: 36.9 });
    await reconnect();
    expect(await record(session)).toMatchObject({ status: 'completed', babyTempC: 36.9 });
  });

  test('stays undone after a restore', async () => {
    const { session, work, office, reconnect, record, backUp } = await morning();
    const restore = await backUp();
    await work(session);
    await reconnect();
    await office('reopenSession', { reason: 'Bấm nhầm' });
    await reconnect();
    await restore();

    expect((await record(session)).status).toBe('scheduled');
  });
});

test('her report joins the result that the office recorded for her', async () => {
  const { app, session, goTo, office, reconnect, record, rows, attention } = await morning();
  goTo('09:05');
  await app.start(session);
  goTo('09:55');
  await app.complete(session, { babyTempC: 38.5, babyWeightG: 3200 }, await jpeg());
  goTo('12:00');
  const told = { status: 'completed', reason: 'Mất sóng', motherNotes: 'Mẹ ổn', babyTempC: 38.5 };
  await office('recordSession', told);
  await reconnect();

  expect(await record(session)).toMatchObject({
    startedAt: at('09:05'),
    completedAt: at('09:55'),
    recordedByOffice: false,
    babyWeightG: 3200,
    motherNotes: 'Mẹ ổn',
    photoUrl: expect.any(String),
  });
  expect(await rows('sessions')).toHaveLength(2);
  expect((await attention()).map(({ kind }) => kind)).toEqual(['urgent_alert']);
});

describe('after a restore', () => {
  test.each(['before', 'after'])('a correction stands: backed up %s the report', async (when) => {
    const { lan, session, work, reconnect, record, rows, backUp } = await morning();
    let restore = await backUp();
    await work(session, { babyTempC: 39.6 });
    await reconnect();
    if (when === 'after') restore = await backUp();
    await lan.call('correctReport', { params: session, body: { babyTempC: 36.6, reason: 'Nhầm' } });
    await reconnect();
    await restore();

    expect((await record(session)).babyTempC).toBe(36.6);
    expect((await rows('alerts')).filter(({ correctedAt }) => !correctedAt)).toEqual([]);
    expect(await rows('heldReports')).toEqual([]);
  });

  test('a correction that the backup contradicts is put to the office', async () => {
    const { coordinator, session, work, office, reconnect, record, backUp, heldReport } =
      await morning();
    await work(session, { babyTempC: 37.4 });
    await reconnect();
    await office('correctReport', { babyTempC: 37, reason: 'Nhầm' });
    const restore = await backUp();
    await office('correctReport', { babyTempC: 36.6, reason: 'Nhầm' });
    await reconnect();
    await restore();

    const held = await heldReport();
    expect(situationOf(held)).toBe('correction');
    await coordinator.call('acceptHeldReport', { params: held, body: {} });
    expect((await record(session)).babyTempC).toBe(36.6);
  });

  test('a Start that she took back stays withdrawn', async () => {
    const { app, session, goTo, office, reconnect, record, backUp } = await morning();
    const restore = await backUp();
    goTo('09:00');
    await app.start(session);
    await office('cancelSession');
    await reconnect();
    await app.replica.dismiss(app.lines()[0].id);
    await restore();

    expect((await record(session)).status).toBe('scheduled');
  });

  test('a declined report is held again, and credits nobody', async () => {
    const { coordinator, app, session, work, office, reconnect, record, backUp, heldReport } =
      await morning();
    const restore = await backUp();
    await work(session);
    await office('moveSession', { startAt: at('15:00') });
    await reconnect();
    const params = await heldReport();
    await coordinator.call('declineHeldReport', { params, body: { reason: 'Nhầm ca' } });
    await reconnect();
    expect(mustGoAgain(app.session(session))).toBe(true);
    await restore();

    expect((await record(session)).status).toBe('scheduled');
    expect((await heldReport()).status).toBe('held');
  });

  test('a report for a family that was added since has its name', async () => {
    const { lan, addCustomer, work, reconnect, backUp, heldReport, attention } = await morning();
    const restore = await backUp();
    const sessions = [newSession('07:30')];
    const added = await addCustomer({ nurse: lan, sessions, motherName: 'Võ Kim Chi' });
    await reconnect();
    await work(added.sessions[0]);
    await reconnect();
    await restore();

    expect(await attention()).toMatchObject([{ customerName: 'Võ Kim Chi' }]);
    expect(await heldReport()).toMatchObject({ family: null, customerName: 'Võ Kim Chi' });
  });
});

test('a session that was moved under her Start shows its new time, with a reminder', async () => {
  const { app, session, clock, goTo, office, reconnect } = await morning();
  goTo('09:00');
  await app.start(session);
  await office('moveSession', { startAt: at('15:00') });
  await reconnect();

  expect(app.session(session)).toMatchObject({ movedTo: { startAt: at('15:00') } });
  const { reminders } = planReminders(atNewTimes(app.view().sessions), clock.now(), 'vi');
  expect(reminders).toMatchObject([{ at: Date.parse(at('14:00')) }]);
});

test.each([
  ['taken', 'taken', 'given_back'],
  ['inactive', 'inactive', 'inactive'],
])('both sides learn the true reason: %s, then put back', async (cause, during, after) => {
  const day = await morning();
  const { coordinator, lan, mai, app, session, goTo, office, reconnect } = day;
  const change = (away) =>
    cause === 'taken'
      ? office('assignSession', { nurseId: away ? mai.id : lan.id })
      : coordinator.call(away ? 'deactivateNurse' : 'reactivateNurse', { params: lan });
  goTo('09:00');
  await app.start(session);
  await change(true);
  await reconnect();
  expect(app.session(session).conflict).toBe(during);
  goTo('09:20');
  await change(false);
  await reconnect();
  expect(app.session(session).conflict).toBe(after);
  goTo('09:50');
  await app.complete(session);
  await reconnect();

  const held = await day.heldReport();
  expect(situationOf(held)).toBe(`undone_${cause}`);
  expect(app.lines()).toMatchObject([{ state: 'held', cause }]);
  const late = (await day.attention()).find(({ kind }) => kind === 'late_start');
  expect(late.heldReportId).toBe(held.id);
  expect(describeItem(late, day.clock.now(), 'en').title).toContain('waits for review');
});

test('a session done while the clock is in 1970 keeps its length, with a doubt', async () => {
  const { app, phone, session, clock, goTo, reconnect, record } = await morning();
  goTo('09:00');
  app.view();
  phone.clockError = -clock.now();
  await app.start(session);
  clock.advance(50 * MINUTE);
  await app.complete(session);
  await reconnect();

  expect(await record(session)).toMatchObject({
    startedAt: at('09:00'),
    completedAt: at('09:50'),
    doubts: ['clock'],
  });
});

describe('a phone whose Preferences cannot fail', () => {
  test('refuses a save that it cannot keep', async () => {
    const { app, phone, session, goTo } = await morning(createNativeDisk());
    goTo('09:00');
    await app.start(session);
    phone.disk.isFull = true;

    await expect(app.complete(session)).rejects.toThrow(StorageFull);
    expect(app.session(session).status).toBe('in_progress');
  });

  test('still has a confirmed report that Preferences never wrote', async () => {
    const { lan, phone, session, work, reconnect, record } = await morning(createNativeDisk());
    const { written } = phone.disk;
    await work(session);
    phone.disk.written = written;
    phone.disk.reboot();
    await reconnect(await phone.open(lan));

    expect((await record(session)).status).toBe('completed');
  });
});
