import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { timeAt } from '#lib/time/vietnam-time';
import { issueToken } from '#services/server/accounts/tokens';
import { createLog } from '#services/server/core/log';
import { isOutage } from '#services/server/core/outage';
import { Refusal } from '#services/server/core/refusal';
import { readSettings } from '#services/server/core/settings';
import { connect } from '#services/server/database/database';
import { isUniqueViolation } from '#services/server/database/errors';
import { openServices } from '#services/server/open-services';
import { NotModified } from '#interfaces/http/problems';
import { createServer } from '#interfaces/http/server';
import { clientFor } from './client';

/** `at('2027-01-05 14:00')`: that time in Vietnam, in ISO 8601. A bare `14:00` is on the tests' first day. */
export function at(text) {
  const [clock, day = '2027-01-05'] = text.split(' ').reverse();
  return new Date(timeAt(day, clock)).toISOString();
}

/** Stands still until a test moves it. It starts on Tuesday 5 January 2027 at 07:00 in Vietnam. */
function settableClock(start) {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set: (time) => void (now = new Date(time).getTime()),
    advance: (ms) => void (now += ms),
  };
}

/** `fetch` straight into the server, with no socket. */
function injectedFetch(app) {
  return async (url, init) => {
    const request = new Request(new URL(url, 'http://127.0.0.1'), init);
    const { pathname, search } = new URL(request.url);
    const response = await app.inject({
      method: request.method,
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
      payload: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
    });
    const body =
      response.rawPayload.length > 0 && response.statusCode !== 304 ? response.rawPayload : null;
    return new Response(body, { status: response.statusCode, headers: response.headers });
  };
}

/** The real server on an empty database: in memory, unless `env.DATABASE_URL` or `services.db` names one. */
export async function startServer({
  now = at('07:00'),
  env = {},
  services: overrides = {},
  appFolder,
} = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'nurse-test-'));
  const clock = settableClock(now);
  const logLines = [];
  const services = await openServices(readSettings({ DATA_DIR: folder, ...env }), {
    clock: clock.now,
    // How full this machine's disk is must not decide what Today lists.
    diskSpace: async () => ({ freeBytes: 50e9, totalBytes: 100e9 }),
    log: createLog('info', { write: (line) => logLines.push(line) }),
    ...(!env.DATABASE_URL && !overrides.db && { db: connect({ sqliteFile: ':memory:' }) }),
    ...overrides,
  });
  const app = await createServer(services, appFolder);
  // The log leaves out errors' messages, which a failing test needs.
  app.addHook('onError', async (_request, _reply, error) => {
    const isExpected =
      error instanceof Refusal ||
      error instanceof NotModified ||
      isOutage(error) ||
      isUniqueViolation(error);
    if (!isExpected && !(error.statusCode < 500)) console.error(error);
  });
  const fetch = injectedFetch(app);
  const work = () => ({ db: services.db, now: clock.now() });

  return {
    app,
    services,
    db: services.db,
    clock,
    logLines,
    fetch,
    /** For calling server functions directly. */
    work,
    anonymous: clientFor(fetch),
    withToken: (token) => clientFor(fetch, token),
    /** A signed-in client for any account, without its password. */
    as: async (id) => ({ id, ...clientFor(fetch, await issueToken(work(), id)) }),
    /** Starts answering on loopback too, and gives the address. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    /** What is queued to be pushed. */
    notices: async () =>
      (await services.db.selectFrom('notices').select('notice').orderBy('createdAt').execute()).map(
        (row) => JSON.parse(row.notice),
      ),
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await services.db.destroy();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
