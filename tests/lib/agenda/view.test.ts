import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEntries } from '#lib/agenda/view';
import { entryFor } from '#lib/outbox/entries';
import { retryDelay } from '#lib/outbox/retry';
import { isUnfinished } from '#lib/sessions/status';
import { HOUR } from '#lib/time/vietnam-time';

const store = JSON.parse(readFileSync('tests/fixtures/phone-store-1.json', 'utf8'));
const agenda = store.values[`cache.agenda.${store.nurseId}`].value;
const session = agenda.sessions[1];
const now = Date.parse(session.startAt);

const tap = (seen, action, earlier = []) =>
  entryFor(
    { session: seen, action, hasPhoto: false, key: `${earlier.length}`, time: now },
    earlier,
  );
const sessions = (snapshot, entries, time = now) =>
  applyEntries(snapshot, entries, time).sessions.find(({ id }) => id === session.id);
const changed = (fields) => ({
  ...agenda,
  sessions: agenda.sessions.map((one) => (one === session ? { ...one, ...fields } : one)),
});

test('each visit shows her last tap on it, and the snapshot is left as it was', () => {
  const before = structuredClone(agenda);
  const steps = fc.array(fc.tuple(fc.constantFrom(1, 2, 3), fc.boolean()));
  fc.assert(
    fc.property(steps, (taps) => {
      const entries = [];
      const expected = agenda.sessions.map(({ status }) => status);
      for (const [index, goesWell] of taps) {
        const seen = applyEntries(agenda, entries, now).sessions[index];
        if (!isUnfinished(seen)) continue;
        const [kind, status] = !goesWell
          ? ['miss', 'missed']
          : { scheduled: ['start', 'in_progress'], in_progress: ['complete', 'completed'] }[
              seen.status
            ];
        entries.push(tap(seen, { kind, outcome: {}, missedReason: 'Vắng' }, entries));
        expected[index] = status;
      }
      expect(applyEntries(agenda, entries, now).sessions.map(({ status }) => status)).toEqual(
        expected,
      );
    }),
  );
  expect(agenda).toEqual(before);
});

test('a report that the snapshot already holds is not counted twice', () => {
  const report = tap(session, { kind: 'complete', outcome: { babyWeightG: 3200 } });
  const done = {
    ...changed({ status: 'completed', babyWeightG: 3250 }),
    customers: agenda.customers.map((customer) => ({ ...customer, visitsDone: 1 })),
  };
  for (const stage of ['waiting', 'applied']) {
    const { customers } = applyEntries(done, [{ ...report, stage }], now);
    expect(customers.find(({ id }) => id === session.customerId).visitsDone).toBe(1);
  }
  // Such as after a correction.
  expect(sessions(done, [{ ...report, stage: 'applied' }]).babyWeightG).toBe(3250);
});

test('a refused Start stays open for half a day, then gives way to the office’s schedule', () => {
  const entries = [{ ...tap(session, { kind: 'start' }), stage: 'refused' }];
  const cancelled = changed({ status: 'cancelled' });
  expect(sessions(cancelled, entries, now + 13 * HOUR).status).toBe('in_progress');
  expect(sessions(cancelled, entries, now + 14 * HOUR).status).toBe('cancelled');
});

test('retries slow down to two minutes, and obey the server’s Retry-After', () => {
  expect([0, 1, 2, 6, 2000].map((failures) => retryDelay(failures, 1))).toEqual([
    2_000, 4_000, 8_000, 120_000, 120_000,
  ]);
  expect(retryDelay(0, 0)).toBe(1_000);
  expect(retryDelay(0, 0, 45)).toBe(45_000);
});
