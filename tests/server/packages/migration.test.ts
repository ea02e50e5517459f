import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { timeAt } from '#lib/time/vietnam-time';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { migrate, migrations } from '#services/server/database/migrate';
import { databaseEnv } from '#tests/support/fixture';
import { scratchFolder } from '#tests/support/processes/running-company';

const time = (dayAndClock) => timeAt(...`2027-01-${dayAndClock}`.split(' '));

function stored(start, fields = {}) {
  const [startAt, service] = [time(start), fields.service ?? 'newborn_bath'];
  const fixed = { customerId: 'hà', packageId: 'booking', number: 1, total: 1 };
  const own = { id: `${start} ${service}`, service, startAt, endAt: startAt + 45 * 60_000 };
  return { ...fixed, ...own, status: 'scheduled', ...fields };
}

async function migrated(sessions) {
  const env = { DATA_DIR: scratchFolder(), ...(await databaseEnv({ template: 'template1' })) };
  const db = connect(databaseLocationOf(env));
  onTestFinished(() => db.destroy());
  const provider = { getMigrations: async () => migrations };
  await new Migrator({ db, provider }).migrateTo('0001-first-release');
  await db.insertInto('users').values({ id: 'me', role: 'coordinator', createdAt: 0 }).execute();
  const words = { motherName: 'Hà', phone: '', address: '', searchText: '', district: '770' };
  await db
    .insertInto('customers')
    .values({ ...words, id: 'hà', service: 'newborn_bath', createdBy: 'me', createdAt: 0 })
    .execute();
  for (const session of sessions) await db.insertInto('sessions').values(session).execute();
  await migrate(db);
  return {
    packages: await db.selectFrom('packages').selectAll().orderBy('createdAt').execute(),
    sessions: await db.selectFrom('sessions').selectAll().execute(),
  };
}

test('a booking of 1.0.0 becomes a package of each service, whatever was moved or cancelled', async () => {
  const before = [
    ...['11', '12', '15', '16', '18'].map((day) => stored(`${day} 09:00`)),
    stored('13 09:00', { status: 'cancelled' }),
    stored('17 17:00', { previousStartAt: time('14 09:00') }),
    stored('24 15:00', { makeUpFor: '11 09:00 newborn_bath' }),
    ...['11', '13', '15'].map((day) => stored(`${day} 10:00`, { service: 'postpartum_care' })),
  ];
  const { packages, sessions } = await migrated(before);

  expect(packages).toMatchObject([
    { id: 'booking', weekdays: '[1,2,3,4,5,6]', time: '09:00', durationMin: 45, count: 7 },
    { service: 'postpartum_care', weekdays: '[1,3,5]', time: '10:00', count: 3 },
  ]);
  for (const session of before) {
    const { id: packageId } = packages.find(({ service }) => service === session.service);
    expect(sessions.find(({ id }) => id === session.id)).toMatchObject({ ...session, packageId });
  }
});
