import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { searchIn } from '#services/server/database/columns';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { migrate, migrations } from '#services/server/database/migrate';
import { databaseEnv } from '#tests/support/fixture';
import { scratchFolder } from '#tests/support/processes/running-company';

test('a name that 1.0.0 stored with a look-alike letter is found after the upgrade', async () => {
  const env = { DATA_DIR: scratchFolder(), ...(await databaseEnv({ template: 'template1' })) };
  const db = connect(databaseLocationOf(env));
  onTestFinished(() => db.destroy());
  const provider = { getMigrations: async () => migrations };
  await new Migrator({ db, provider }).migrateTo('0001-first-release');
  await db.insertInto('users').values({ id: 'me', role: 'coordinator', createdAt: 0 }).execute();
  const words = { motherName: '\u00D0ào', searchText: '\u00F0ao', phone: '', address: '' };
  const rest = {
    id: 'đào',
    district: '770',
    service: 'newborn_bath',
    createdBy: 'me',
    createdAt: 0,
  };
  await db
    .insertInto('customers')
    .values({ ...words, ...rest })
    .execute();

  await migrate(db);
  const found = db.selectFrom('customers').select('id').where(searchIn('searchText', 'Đào'));
  expect(await found.execute()).toEqual([{ id: 'đào' }]);
});
