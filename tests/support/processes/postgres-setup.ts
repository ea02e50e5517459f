import { connect } from '#services/server/database/database';
import { migrate } from '#services/server/database/migrate';
import { createDatabase, startPostgres } from './postgres';

/** One PostgreSQL for the whole run, with a migrated database that each test copies. */
export default async function setUp(project) {
  const postgres = await startPostgres();
  const db = connect({
    postgresUrl: (await createDatabase(postgres.url, { name: 'migrated' })).url,
  });
  await migrate(db).finally(() => db.destroy());
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
