import { applyEntries } from '#lib/agenda/view';
import { syncList } from '#lib/outbox/sync-list';
import { ownRequests } from '#lib/requests/own';
import { readClock } from '#lib/time/phone-clock';
import { Replica } from '#services/device/agenda/replica';
import { ApiFailure } from '#services/device/api/api-failure';
import { apiOver } from '../api-client';
import { createDisk, mount } from './disk';
import { networks } from './networks';

export class Killed extends Error {}

const trueClock = (server) => ({ offset: 0, seenAt: server.clock.now(), fallen: 0 });

/** The app's real replica and outbox, on a phone whose disk, clock and network a test controls. */
export function createPhone(server, disk = createDisk()) {
  const phone = {
    disk,
    network: networks.good,
    clockError: 0,
    clock: trueClock(server),
    /** The writes that the app has tried, as "POST /sessions/…/start". */
    writes: [],
    /** Runs before each use of the disk or the network. */
    onUse: () => undefined,
    /** Starts the app, or another tab of it, as `nurse`. */
    open: (nurse) => openApp(server, phone, nurse),
    /** What the account's store does at a sign-out or a 401. */
    clearCache() {
      for (const key of disk.values.keys()) if (key.startsWith('cache.')) disk.values.delete(key);
      if (disk.written && !disk.isFull) disk.written = new Map(disk.values);
    },
  };
  return phone;
}

async function openApp(server, phone, nurse) {
  let killed = false;
  function guard() {
    phone.onUse();
    if (killed) throw new Killed();
  }

  async function fetch(url, init) {
    guard();
    const request = { path: url.replace('/api/v1', ''), init };
    if (init.method !== 'GET') phone.writes.push(`${init.method} ${request.path}`);
    return phone.network(() => server.fetch(url, init), request);
  }

  const now = () => {
    phone.clock = readClock(phone.clock, server.clock.now() + phone.clockError);
    return phone.clock.seenAt;
  };
  const clockWrong = () => phone.clock.fallen !== 0;
  const onAnswer = () => Object.assign(phone, { clockError: 0, clock: trueClock(server) });
  const api = apiOver(fetch, { onAnswer });
  const stores = phone.disk.mount?.(guard) ?? mount(phone.disk, guard);
  // No lock, as over plain HTTP: the idempotency keys alone must keep two tabs apart.
  const device = { api, now, clockWrong, ...stores, exclusively: (_name, task) => task() };
  const replica = new Replica(device, nurse, () => undefined);
  await replica.load();

  const view = () => applyEntries(replica.state.agenda, replica.state.entries, now());
  const shown = (session) => view().sessions.find(({ id }) => id === session.id);
  return {
    replica,
    view,
    session: shown,
    lines: () => syncList(replica.state.entries, replica.state.agenda?.reviews ?? []),
    start: (session) => replica.save(shown(session), { kind: 'start' }),
    observe: (session, outcome) => replica.save(shown(session), { kind: 'observe', outcome }),
    complete: (session, outcome = { motherNotes: 'Mẹ ổn' }, photo = null) =>
      replica.save(shown(session), { kind: 'complete', outcome }, photo && new Blob([photo])),
    miss: (session, missedReason = 'Không ai ở nhà') =>
      replica.save(shown(session), { kind: 'miss', missedReason }),
    ask: (session, request) => replica.save(shown(session), { kind: 'ask', request }),
    withdraw: (session, { ref }) => replica.save(session, { kind: 'withdraw', ref }),
    requests: () => ownRequests(replica.state.agenda?.requests ?? [], replica.state.entries),
    kill: () => void (killed = true),

    /** One whole attempt. Gives the failure that stopped it, or null. */
    async sync() {
      try {
        await replica.sync();
        await replica.sendPhotos();
        return null;
      } catch (error) {
        if (error instanceof ApiFailure || error instanceof Killed) return error;
        throw error;
      }
    },
  };
}
