import { expect, test } from 'vitest';
import { HOUR, toIso } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { dayWithNoSignal } from '#tests/support/phone/day';
import { networks } from '#tests/support/phone/networks';
import { jpeg } from '#tests/support/photos';
import { at } from '#tests/support/server';

test('a morning with no signal, a restart, a captive portal and a lost reply lands once, in order', async () => {
  const { lan, phone, app, sessions, goTo, record, rows, reconnect } = await dayWithNoSignal([
    '09:00',
    '10:30',
  ]);
  const [first, second] = sessions;
  goTo('09:02');
  await app.start(first);
  goTo('09:50');
  await app.complete(first, { babyWeightG: 3200 }, await jpeg());

  const restarted = await phone.open(lan);
  expect(restarted.session(first)).toMatchObject({ status: 'completed', sync: 'pending' });
  goTo('10:40');
  await restarted.miss(second);

  goTo('12:00');
  phone.network = networks.captivePortal;
  expect(await restarted.sync()).toMatchObject({ kind: 'try_later' });
  phone.network = (deliver, { path }) =>
    path.endsWith('/complete') ? networks.lostReply(deliver) : deliver();
  expect(await restarted.sync()).toMatchObject({ kind: 'offline' });
  expect(await reconnect(restarted)).toBeNull();

  expect(phone.writes).toEqual([
    `POST /sessions/${first.id}/start`,
    `POST /sessions/${first.id}/start`,
    `POST /sessions/${first.id}/complete`,
    `POST /sessions/${first.id}/complete`,
    `POST /sessions/${second.id}/missed`,
    `POST /photos?sessionId=${first.id}`,
    `PUT /sessions/${first.id}/photo`,
  ]);
  expect(await record(first)).toMatchObject({
    startedAt: at('09:02'),
    completedAt: at('09:50'),
    babyWeightG: 3200,
    photoUrl: expect.any(String),
  });
  expect(await record(second)).toMatchObject({ status: 'missed', missedAt: at('10:40') });
  const actions = (await rows('history')).filter(({ action }) => action.startsWith('session_'));
  expect(actions).toHaveLength(4);
  expect(restarted.lines().map(({ state }) => state)).toEqual(['sent', 'sent']);
});

test.each(Object.keys(networks).filter((name) => !['good', 'duplicate'].includes(name)))(
  'a report that meets "%s" waits, and is never sent for review',
  async (name) => {
    const { phone, app, sessions, goTo, record, rows, reconnect } = await dayWithNoSignal();
    goTo('09:10');
    await app.miss(sessions[0]);
    phone.network = (deliver, { init }) =>
      init.method === 'GET' ? deliver() : networks[name](deliver);
    expect(await app.sync()).not.toBeNull();
    expect(app.session(sessions[0]).sync).toBe('pending');

    await reconnect();
    expect((await record(sessions[0])).status).toBe('missed');
    expect(await rows('heldReports')).toEqual([]);
  },
);

test('of 100 visits with photos, one refused photo costs only that photo', async () => {
  const day = await dayWithNoSignal([]);
  const { app, lan, rows, work, reconnect } = day;
  const wanted = Array.from({ length: 100 }, (_, index) =>
    newSession('09:00', { startAt: toIso(Date.parse(at('09:00')) + index * HOUR) }),
  );
  const { sessions } = await day.addCustomer({ nurse: lan, sessions: wanted });
  await reconnect();
  const photo = await jpeg();
  for (const [index, session] of sessions.entries())
    await work(session, undefined, index === 2 ? 'not a picture' : photo);
  await reconnect();

  const records = await rows('sessions');
  expect(records.filter(({ status }) => status === 'completed')).toHaveLength(100);
  expect(records.filter(({ photoId }) => photoId)).toHaveLength(99);
  expect(app.lines().filter(({ group }) => group !== 'done')).toMatchObject([
    { sessionId: sessions[2].id, state: 'photo_refused', group: 'attention' },
  ]);
});

test('a photo that a proxy always drops holds up no other, and in the end waits for the nurse', async () => {
  const { phone, app, sessions, work, record } = await dayWithNoSignal(['09:00', '10:30']);
  await work(sessions[0], undefined, await jpeg());
  await work(sessions[1], undefined, await jpeg());
  let uploads = 0;
  phone.network = (deliver, { path }) => {
    if (!path.startsWith('/photos') || !path.includes(sessions[0].id)) return deliver();
    uploads++;
    return networks.none();
  };

  expect(await app.sync()).toMatchObject({ kind: 'cut_off' });
  expect(await record(sessions[1])).toMatchObject({ photoUrl: expect.any(String) });
  for (let round = 0; round < 10; round++) await app.sync();
  expect(uploads).toBe(5);
  expect(app.lines().filter(({ group }) => group !== 'done')).toMatchObject([
    { sessionId: sessions[0].id, state: 'photo_refused' },
  ]);
});

test('a report saved during a slow upload does not wait for it', async () => {
  const { phone, app, sessions, work, record } = await dayWithNoSignal(['09:00', '10:30']);
  await work(sessions[0], undefined, await jpeg());
  let finishUpload;
  const uploading = new Promise((begin) => {
    phone.network = (deliver, { path }) => {
      if (!path.startsWith('/photos')) return deliver();
      begin();
      return new Promise((resolve) => (finishUpload = resolve)).then(deliver);
    };
  });
  const firstSync = app.sync();
  await uploading;

  await work(sessions[1]);
  await app.replica.sync();
  expect((await record(sessions[1])).status).toBe('completed');
  expect(app.session(sessions[0])).toMatchObject({ sync: null, photoPending: true });
  finishUpload();
  await firstSync;
  expect((await record(sessions[0])).photoUrl).not.toBeNull();
});

test('a visit that the server keeps choking on is overtaken by the others, and kept', async () => {
  const { phone, app, sessions, work, record, reconnect } = await dayWithNoSignal([
    '09:00',
    '10:30',
  ]);
  for (const session of sessions) await work(session);
  phone.network = (deliver, { path }) =>
    path.includes(sessions[0].id) ? networks.serverError() : deliver();
  const statuses = [];
  for (let attempt = 0; attempt < 3; attempt++) {
    await app.sync();
    statuses.push((await record(sessions[1])).status);
  }
  expect(statuses).toEqual(['scheduled', 'scheduled', 'completed']);

  await reconnect();
  expect((await record(sessions[0])).status).toBe('completed');
});

test('a visit stays done on screen between the server’s answer and the next agenda', async () => {
  const { phone, app, sessions, work } = await dayWithNoSignal();
  await work(sessions[0]);
  phone.network = (deliver, { init }) => (init.method === 'GET' ? networks.none() : deliver());
  await app.sync();
  expect(app.view().customers).toMatchObject([{ status: 'finished', visitsDone: 1 }]);
  expect(app.session(sessions[0])).toMatchObject({ status: 'completed', sync: null });
});

test('a second tap saves nothing more', async () => {
  const { app, sessions, goTo } = await dayWithNoSignal();
  goTo('09:00');
  await Promise.all([app.start(sessions[0]), app.start(sessions[0])]);
  await app.complete(sessions[0]);
  await app.complete(sessions[0]);
  expect(app.replica.state.entries.map(({ kind }) => kind)).toEqual(['start', 'complete']);
});
