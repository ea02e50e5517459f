import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import { StorageFull } from '#services/device/outbox/storage-full';
import { dayWithNoSignal } from '#tests/support/phone/day';
import { diskFrom } from '#tests/support/phone/disk';
import { networks } from '#tests/support/phone/networks';
import { createPhone } from '#tests/support/phone/phone';
import { jpeg } from '#tests/support/photos';

describe('a shared phone', () => {
  test('after a 401 a colleague sees and sends nothing of hers, and her reports arrive later', async () => {
    const day = await dayWithNoSignal(['09:00', '10:30']);
    const { db, lan, mai, phone, sessions, work, record, reconnect } = day;
    for (const session of sessions) await work(session);
    await db.deleteFrom('tokens').where('userId', '=', lan.id).execute();
    expect(await reconnect()).toMatchObject({ code: 'unauthenticated' });
    phone.clearCache();
    expect(phone.disk.text()).not.toContain(sessions[0].customer.address);
    expect(phone.disk.text()).not.toContain(sessions[0].customer.phone);

    phone.writes.length = 0;
    const colleague = await phone.open(mai);
    await colleague.sync();
    expect([colleague.lines(), colleague.view().sessions, phone.writes]).toEqual([[], [], []]);

    await (await phone.open(await day.as(lan.id))).sync();
    for (const session of sessions)
      expect(await record(session)).toMatchObject({ status: 'completed', nurseId: lan.id });
  });

  test('an agenda that arrives after she has signed out is not kept', async () => {
    const { phone, app, clock } = await dayWithNoSignal();
    clock.advance(DAY);
    phone.network = (deliver) => {
      app.replica.close();
      phone.clearCache();
      return deliver();
    };
    await app.sync();
    expect(phone.disk.text()).toBe('');
  });

  test('two tabs each save a visit, send at the same moment, and each visit lands once', async () => {
    const { lan, phone, app, sessions, work, rows } = await dayWithNoSignal(['09:00', '10:30']);
    const otherTab = await phone.open(lan);
    await work(sessions[0], undefined, await jpeg());
    await work(sessions[1], undefined, null, otherTab);
    phone.network = networks.good;
    await Promise.all([app.sync(), otherTab.sync()]);

    const completions = (await rows('history')).filter((row) => row.action === 'session_completed');
    expect([completions.length, await rows('heldReports')]).toEqual([2, []]);
    expect((await phone.open(lan)).lines().map(({ state }) => state)).toEqual(['sent', 'sent']);
  });
});

test('a different report of the same visit, from a second tab, is kept for review', async () => {
  const { lan, phone, app, sessions, work, rows, reconnect } = await dayWithNoSignal();
  await work(sessions[0], { babyTempC: 36.8 });
  const otherTab = await phone.open(lan);
  await otherTab.complete(sessions[0], { babyTempC: 38.5 });
  await reconnect(app);
  expect([(await rows('heldReports')).length, (await rows('alerts')).length]).toEqual([1, 1]);
});

describe('a full phone', () => {
  test('gives up the photos that it has sent, to keep a new one', async () => {
    const { phone, sessions, work, record, reconnect } = await dayWithNoSignal(['09:00', '10:30']);
    phone.disk.room.files = 1;
    for (const session of sessions) {
      await work(session, undefined, await jpeg());
      await reconnect();
      expect((await record(session)).photoUrl).not.toBeNull();
    }
  });

  test('gives up its copy of the agenda, to keep a report', async () => {
    const { lan, phone, app, sessions, work, record, reconnect } = await dayWithNoSignal();
    phone.disk.room.characters = phone.disk.characters();
    await work(sessions[0]);
    expect(app.session(sessions[0]).status).toBe('completed');
    await reconnect(await phone.open(lan));
    expect((await record(sessions[0])).status).toBe('completed');
  });

  test('says so when nothing helps, and keeps all that was waiting and the agenda', async () => {
    const { lan, phone, app, sessions, work } = await dayWithNoSignal(['09:00', '10:30']);
    phone.disk.room.files = 1;
    await work(sessions[0], undefined, await jpeg());
    await expect(work(sessions[1], undefined, await jpeg())).rejects.toThrow(StorageFull);
    expect(app.session(sessions[1]).status).toBe('in_progress');

    const restarted = await phone.open(lan);
    expect(restarted.session(sessions[0])).toMatchObject({ sync: 'pending', photoPending: true });
  });
});

describe('time passing', () => {
  test('the customers lock after 14 days with no server, whatever the clock says afterwards', async () => {
    const { lan, phone, sessions, work, clock, record, reconnect } = await dayWithNoSignal();
    const fetchedAt = clock.now();
    await work(sessions[0]);
    const locked = async () => (await phone.open(lan)).replica.state.locked;
    clock.set(fetchedAt + 14 * DAY);
    expect(await locked()).toBe(false);
    clock.advance(HOUR);
    expect(await locked()).toBe(true);
    phone.clockError = -10 * DAY;
    expect(await locked()).toBe(true);

    await reconnect(await phone.open(lan));
    expect(await locked()).toBe(false);
    expect((await record(sessions[0])).status).toBe('completed');
  });

  test('sent commands and their photos leave the phone after 7 days', async () => {
    const { phone, app, sessions, work, clock, reconnect } = await dayWithNoSignal();
    await work(sessions[0], undefined, await jpeg());
    await reconnect();
    const kept = () => [app.replica.state.entries.length, phone.disk.files.size];
    clock.advance(7 * DAY);
    await app.sync();
    expect(kept()).toEqual([2, 1]);
    clock.advance(HOUR);
    await app.sync();
    expect(kept()).toEqual([0, 0]);
  });

  test('a colleague’s sign-in clears her expired commands and stray photos, never her unsent work', async () => {
    const day = await dayWithNoSignal(['09:00', '10:30']);
    const { mai, phone, sessions, work, clock, reconnect } = day;
    await work(sessions[0], { motherNotes: 'Đã gửi' }, await jpeg());
    await reconnect();
    await work(sessions[1], { motherNotes: 'Chưa gửi' }, await jpeg());
    phone.disk.files.set('outbox.stray', new Blob());
    clock.advance(8 * DAY);

    phone.clearCache();
    await (await phone.open(mai)).sync();
    expect(phone.disk.text()).not.toContain('Đã gửi');
    expect(phone.disk.text()).toContain('Chưa gửi');
    expect(phone.disk.files.size).toBe(1);
  });

  test('an erased family leaves the phone at its next refresh', async () => {
    const { coordinator, phone, app, sessions, work, reconnect } = await dayWithNoSignal();
    await work(sessions[0], { motherNotes: 'Chị Hà khỏe' }, await jpeg());
    await reconnect();
    await coordinator.call('eraseFamily', { params: { id: sessions[0].customerId } });
    await app.sync();
    expect(phone.disk.text()).not.toMatch(/Thu Hà|Chị Hà/);
    expect(phone.disk.files.size).toBe(0);
  });
});

describe('an app update', () => {
  test('opens a store of format 1, and sends what was waiting in it', async () => {
    const { nurseId, values, files } = JSON.parse(
      readFileSync('tests/fixtures/phone-store-1.json', 'utf8'),
    );
    const disk = diskFrom({ values, files });
    const server = await dayWithNoSignal([]);
    server.goTo('14:00');
    const app = await createPhone(server, disk).open({ id: nurseId, token: server.lan.token });
    expect(app.view().sessions).toMatchObject([
      { status: 'completed', sync: null },
      { status: 'completed', sync: 'pending', photoPending: true, babyTempC: 38.5 },
      { status: 'missed', sync: 'pending' },
      { status: 'in_progress', sync: 'pending' },
    ]);

    // This server does not know those sessions, so each report is held.
    expect(await app.sync()).toBeNull();
    const held = await server.rows('heldReports');
    expect(held).toHaveLength(3);
    expect(held.filter(({ photoId }) => photoId)).toHaveLength(1);
  });

  test('an older app leaves a newer one’s commands untouched, and says that they are there', async () => {
    const { lan, phone, reconnect } = await dayWithNoSignal();
    const [key, future] = [`outbox.${lan.id}.future`, '{"format":2,"shape":"unknown"}'];
    phone.disk.values.set(key, future);
    const app = await phone.open(lan);
    await reconnect(app);
    expect([app.replica.state.unreadable, phone.disk.values.get(key)]).toEqual([1, future]);
  });
});
