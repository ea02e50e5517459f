import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { dropExpiredRecords } from '#services/server/core/housekeeping';
import { runIfDue } from '#services/server/core/job-runner';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { jpeg } from '#tests/support/photos';
import { contentsOf } from '#tests/support/processes/contents';
import { runCommand } from '#tests/support/processes/process';
import { installation } from '#tests/support/processes/running-company';
import { at } from '#tests/support/server';

/** A running server, and a second connection such as a newer release's command opens. */
async function besideNewerRelease() {
  const env = await installation();
  const server = await company({ env, services: { db: connect(databaseLocationOf(env)) } });
  const newer = connect(databaseLocationOf(env));
  onTestFinished(() => newer.destroy());
  const nurse = await server.addNurse();
  const customer = await server.addCustomer({
    nurse,
    sessions: [newSession('07:00'), newSession('08:00')],
  });
  return { ...server, env, newer, nurse, customer };
}

test('a column that another process adds changes no answer, and stops no write', async () => {
  const { newer, nurse, customer, clock } = await besideNewerRelease();
  const read = () => nurse.call('getCustomer', { params: customer });
  await nurse.call('startSession', { params: customer.sessions[0] });
  const before = await read();

  for (const table of ['customers', 'nurses', 'sessions'])
    await sql`alter table ${sql.id(table)} add column secret text default 'hidden'`.execute(newer);

  expect(await read()).toEqual(before);
  clock.set(at('08:00'));
  expect(await nurse.call('startSession', { params: customer.sessions[1] })).toMatchObject({
    status: 'in_progress',
  });
  expect(JSON.stringify(await nurse.call('getAgenda'))).not.toContain('hidden');
});

test('once a newer release has migrated the database, nothing writes to it, and all say why', async () => {
  const { env, newer, nurse, customer, coordinator, anonymous, services, clock, logLines } =
    await besideNewerRelease();
  await sql`insert into kysely_migration values ('9999-later', '2030-01-01T00:00:00.000Z')`.execute(
    newer,
  );
  const before = await contentsOf(newer);
  const why = expect.stringContaining('newer release');
  clock.set(at('08:30'));

  for (const refused of [
    await nurse.attempt('startSession', { params: customer.sessions[1] }),
    await nurse.attempt('uploadPhoto', { file: await jpeg() }),
    await coordinator.attempt('exportFamily', { params: customer }),
    await anonymous.attempt('signIn', { body: { phone: nurse.phone, password: 'any password' } }),
  ])
    expect(refused.body).toMatchObject({ status: 503, detail: why });
  expect((await nurse.attempt('getHealth')).status).toBe(503);
  await expect(runIfDue(services, dropExpiredRecords)).rejects.toThrow('newer release');
  expect(await runCommand(['coordinator', '0912345678'], env)).toMatchObject({
    exitCode: 1,
    stderr: why,
  });

  expect(logLines).toContainEqual(why);
  expect((await nurse.call('getAgenda')).sessions).toHaveLength(2);
  expect(await contentsOf(newer)).toEqual(before);
});
