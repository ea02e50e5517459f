import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { MINUTE } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

const FEVER = { babyTempC: 39 };
const NOTES = { motherNotes: 'Mẹ ổn' };

async function withSession() {
  const server = await company();
  const lan = await server.addNurse();
  const customer = await server.addCustomer({ nurse: lan, sessions: [newSession('09:00')] });
  return {
    ...server,
    lan,
    customer,
    session: customer.sessions[0],
    hold: (id, body) => lan.attempt('holdReport', { params: { id }, body }),
    rows: (table) => server.db.selectFrom(table).selectAll().execute(),
    deactivate: () =>
      server.db.updateTable('nurses').set({ active: 0 }).where('userId', '=', lan.id).execute(),
  };
}

test('an inactive nurse alerts only for a session that was hers, however often it changed hands', async () => {
  const { coordinator, addNurse, addCustomer, session, hold, rows, deactivate } =
    await withSession();
  const [mai, thu] = [await addNurse(), await addNurse()];
  const other = await addCustomer({ nurse: mai, sessions: [newSession('14:00')] });
  for (const { id: nurseId } of [mai, thu])
    await coordinator.call('assignSession', { params: { id: session.id }, body: { nurseId } });
  await deactivate();

  for (const id of [randomUUID(), other.sessions[0].id, session.id])
    expect((await hold(id, FEVER)).status).toBe(202);
  expect(await rows('alerts')).toMatchObject([{ sessionId: session.id }]);
});

test('past her undecided reports, only an urgent finding on her own session is taken', async () => {
  const { coordinator, session, hold, rows } = await withSession();
  for (let count = 0; count < limits.undecidedReports; count++) await hold(randomUUID(), NOTES);

  expect((await hold(randomUUID(), FEVER)).status).toBe(429);
  expect((await hold(session.id, NOTES)).status).toBe(429);
  expect((await hold(session.id, FEVER)).status).toBe(202);

  for (const { id } of (await rows('heldReports')).slice(0, 2))
    await coordinator.call('declineHeldReport', { params: { id }, body: { reason: 'Trùng' } });
  expect((await hold(session.id, NOTES)).status).toBe(202);
});

test('a new urgent alert leads Today, ahead of any backlog', async () => {
  const { db, coordinator, clock, session, hold, rows } = await withSession();
  await hold(randomUUID(), FEVER);
  const [old] = await rows('alerts');
  const backlog = Array.from({ length: 1_000 }, () => ({ ...old, id: randomUUID() }));
  await db.insertInto('alerts').values(backlog).execute();
  clock.advance(MINUTE);
  await hold(session.id, { babyTempC: 40 });

  const { items } = await coordinator.call('listAttention', { query: { limit: 1 } });
  expect(items).toMatchObject([{ kind: 'urgent_alert', sessionId: session.id }]);
});

test('holding a report shows her no coordinator’s note', async () => {
  const { coordinator, lan, session, doSession, hold, rows, deactivate } = await withSession();
  await doSession(lan, session, FEVER);
  await deactivate();
  await hold(session.id, { babyTempC: 39.5 });
  for (const { id } of await rows('alerts'))
    await coordinator.call('acknowledgeAlert', { params: { id }, body: { note: 'Đã nhập viện' } });

  expect((await lan.call('getAgenda')).alerts).toMatchObject([
    { findings: [{ value: 39.5 }], acknowledgementNote: null },
  ]);
});

test('words typed after a family’s erasure are not kept', async () => {
  const { coordinator, lan, customer, session, doSession, hold, rows } = await withSession();
  await doSession(lan, session);
  await coordinator.call('eraseFamily', { params: { id: customer.id } });
  await hold(session.id, FEVER);
  const [[held], [alert]] = [await rows('heldReports'), await rows('alerts')];
  const words = 'Chị Hà đã chuyển nhà';
  await coordinator.call('declineHeldReport', { params: { id: held.id }, body: { reason: words } });
  await coordinator.call('acknowledgeAlert', { params: { id: alert.id }, body: { note: words } });

  for (const table of ['heldReports', 'alerts', 'history'])
    expect(JSON.stringify(await rows(table))).not.toContain(words);
});
