import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { migrate, migrations } from '#services/server/database/migrate';
import { databaseEnv } from '#tests/support/fixture';
import { scratchFolder } from '#tests/support/processes/running-company';

test('a twin whom 1.0.0 removed from under her readings gets her position back, out of care', async () => {
  const env = { DATA_DIR: scratchFolder(), ...(await databaseEnv({ template: 'template1' })) };
  const db = connect(databaseLocationOf(env));
  onTestFinished(() => db.destroy());
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(
    '0001-first-release',
  );
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  const service = 'newborn_bath';
  await insert('users', { id: 'u', role: 'coordinator', phone: '0900000001', createdAt: 0 });
  await insert('customers', {
    id: 'c',
    motherName: 'Hà',
    phone: '',
    address: '',
    district: '770',
    service,
    searchText: '',
    createdBy: 'u',
    createdAt: 0,
  });
  await insert('sessions', {
    id: 's',
    customerId: 'c',
    service,
    startAt: 0,
    endAt: 3_600_000,
    status: 'completed',
    number: 1,
    total: 1,
    packageId: 'p',
    outcome: JSON.stringify({ otherBabies: [{ babyWeightG: 3050, babyTempC: null }] }),
  });

  await migrate(db);

  const { otherBabies } = await db.selectFrom('customers').selectAll().executeTakeFirst();
  expect(JSON.parse(otherBabies)).toMatchObject([{ babyName: null, babyAway: 'other' }]);
});
