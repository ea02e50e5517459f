import { setUpCompany } from '../company';
import { jpeg } from '../photos';
import { startServer } from '../server';
import { audit } from './audit';
import { History } from './history';

const HISTORIES_PER_SERVER = 100;

function withoutKeys(fetch) {
  return (url, { headers: { 'idempotency-key': _key, ...headers }, ...init }) =>
    fetch(url, { ...init, headers });
}

/** Runs seeded histories of the real outbox against the real server, and counts what happened. */
export async function simulate({ firstSeed = 1, histories, idempotency = true }) {
  const photo = await jpeg();
  const counts = {};
  const count = (event) => void (counts[event] = (counts[event] ?? 0) + 1);
  const breaches = [];

  for (let done = 0; done < histories; done += HISTORIES_PER_SERVER) {
    const started = await startServer();
    const fetch = idempotency ? started.fetch : withoutKeys(started.fetch);
    const server = { ...started, ...(await setUpCompany(started)), fetch };
    const morning = server.clock.now();
    try {
      for (let index = done; index < Math.min(histories, done + HISTORIES_PER_SERVER); index++) {
        // Each history starts at the same time, so that a seed alone can repeat it.
        server.clock.set(morning);
        const history = new History(server, { seed: firstSeed + index, photo, count });
        await history.run();
        breaches.push(...(await audit(history)));
      }
    } finally {
      await server.stop();
    }
  }
  return { counts, breaches };
}
