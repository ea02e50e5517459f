import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { issueToken } from '#services/server/accounts/tokens';
import { readSettings } from '#services/server/core/settings';
import { openServices } from '#services/server/open-services';
import { clientFor } from '../client';
import { setUpCompany } from '../company';
import { databaseEnv } from '../fixture';
import { startProcess } from './process';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'nurse-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for real processes: a data folder of their own, and the project's database. */
export async function installation() {
  return { DATA_DIR: scratchFolder(), BACKUP_KEEP: '0', ...(await databaseEnv()) };
}

export async function withDatabase(env, work) {
  const services = await openServices(readSettings(env));
  return work(services).finally(() => services.db.destroy());
}

/** `serve`, killed when the test ends. */
export async function serve(env, options) {
  const server = await startProcess('serve', env, options);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Like `company()`, on the built server in a process of its own and on the real clock. */
export async function runningCompany(env, options) {
  let server = await serve(env, options);
  const fetch = (path, init) => server.fetch(path, init);
  const as = async (id) => ({
    id,
    ...clientFor(
      fetch,
      await withDatabase(env, ({ db }) => issueToken({ db, now: Date.now() }, id)),
    ),
  });
  const people = await withDatabase(env, ({ db }) =>
    setUpCompany({ as, work: () => ({ db, now: Date.now() }) }),
  );
  return {
    ...people,
    env,
    as,
    anonymous: clientFor(fetch),
    server: () => server,
    /** Clients follow to the new process. */
    restart: async (newOptions) => void (server = await serve(env, newOptions)),
  };
}

/** A visit some days from now, for tests on the real clock. */
export function sessionInDays(days) {
  return {
    startAt: new Date(Date.now() + days * 86_400_000).toISOString(),
    durationMin: 60,
    service: 'newborn_bath',
  };
}
