import { inject, onTestFinished } from 'vitest';
import { setUpCompany } from './company';
import { createDatabase } from './processes/postgres';
import { startServer } from './server';

/** `DATABASE_URL` for a new database in the `postgres` project; nothing in the `sqlite` one. */
export async function databaseEnv({ template = 'migrated' } = {}) {
  const postgresUrl = inject('postgresUrl');
  if (!postgresUrl) return {};
  const database = await createDatabase(postgresUrl, { template });
  onTestFinished(database.drop);
  return { DATABASE_URL: database.url };
}

/** A server with no company yet, on the project's database, stopped when the test ends. */
export async function emptyServer(options = {}) {
  const server = await startServer({
    ...options,
    env: { ...(await databaseEnv()), ...options.env },
  });
  onTestFinished(server.stop);
  return server;
}

/** What most server tests start with: `const { coordinator, addNurse, clock } = await company()`. */
export async function company(options) {
  const server = await emptyServer(options);
  return { ...server, ...(await setUpCompany(server)) };
}
