import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { newSession, setUpCompany } from '#tests/support/company';
import { createPhone } from '#tests/support/phone/phone';
import { jpeg } from '#tests/support/photos';
import { runCommand } from '#tests/support/processes/process';
import { installation, scratchFolder } from '#tests/support/processes/running-company';
import { at, startServer } from '#tests/support/server';

/** In process, for its clock, but on the files or database that the command works on. */
async function serverOn(env, now) {
  const server = await startServer({
    now,
    env,
    services: { db: connect(databaseLocationOf(env)) },
  });
  let stopping;
  const stop = () => (stopping ??= server.stop());
  onTestFinished(stop);
  return { ...server, stop };
}

test('after a restore her phone sends the lost day again, and she is credited once for each visit', async () => {
  const env = await installation();
  const archive = join(scratchFolder(), 'backup.tar.gz');
  const before = await serverOn(env, at('07:00'));
  const office = await setUpCompany(before);
  const lan = await office.addNurse();
  const sessions = [newSession('08:00'), newSession('09:00'), newSession('13:00')];
  const customer = await office.addCustomer({ nurse: lan, sessions });
  const [backedUp, lost, halfDone] = customer.sessions;
  const phone = createPhone(before);
  const app = await phone.open(lan);
  async function work(session, babyWeightG) {
    before.clock.set(session.startAt);
    await app.sync();
    await app.start(session);
    await app.complete(session, { babyWeightG }, await jpeg());
    expect(await app.sync()).toBeNull();
  }
  const book = async (coordinator) => {
    const body = { sessions: [newSession('11:00')], nurseId: lan.id };
    return (await coordinator.call('addSessions', { params: customer, body })).items[0];
  };

  await work(backedUp, 3000);
  expect((await runCommand(['backup', archive], env)).exitCode).toBe(0);
  await work(lost, 3010);
  await work(await book(office.coordinator), 3020);
  before.clock.set(halfDone.startAt);
  await app.start(halfDone);
  await app.sync();
  await app.complete(halfDone, { babyWeightG: 3030 });
  await before.stop();

  expect(await runCommand(['restore', archive, '--force'], env)).toMatchObject({ stderr: '' });
  const after = await serverOn(env, at('15:00'));
  const restarted = createPhone(after, phone.disk);
  expect(await (await restarted.open(lan)).sync()).toMatchObject({ code: 'unauthenticated' });
  restarted.clearCache();
  expect(await (await restarted.open(await after.as(lan.id))).sync()).toBeNull();

  const coordinator = await after.as(office.coordinator.id);
  const { items: attention } = await coordinator.call('listAttention');
  expect(attention).toMatchObject([
    { kind: 'held_report', customerName: customer.motherName },
    { kind: 'doubtful' },
  ]);
  const params = { id: attention[0].heldReportId };
  const { id: sessionId } = await book(coordinator);
  expect((await coordinator.call('getHeldReport', { params })).candidates).toMatchObject([
    { id: sessionId },
  ]);
  await coordinator.call('acceptHeldReport', { params, body: { sessionId } });

  const { items } = await coordinator.call('listSessions', { query: { customerId: customer.id } });
  expect(items.map((one) => [one.nurseId, one.babyWeightG, one.photoUrl !== null])).toEqual([
    [lan.id, 3000, true],
    [lan.id, 3010, true],
    [lan.id, 3020, true],
    [lan.id, 3030, false],
  ]);
  const history = await coordinator.call('listCustomerHistory', { params: customer });
  expect(history.items.filter(({ action }) => action === 'session_completed')).toHaveLength(4);
});
