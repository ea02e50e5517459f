import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commandFor } from '#lib/agenda/commands';
import { retryDelay } from '#lib/agenda/retry';
import { applyCommands } from '#lib/agenda/visits';
import { isUnfinished } from '#lib/sessions/status';
import { HOUR } from '#lib/time/vietnam-time';

const store = JSON.parse(readFileSync('tests/fixtures/phone-store-1.json', 'utf8'));
const agenda = store.values[`cache.agenda.${store.nurseId}`].value;
const session = agenda.sessions[1];
const now = Date.parse(session.startAt);

const tap = (seen, action, earlier = []) =>
  commandFor(
    { session: seen, action, hasPhoto: false, key: `${earlier.length}`, time: now },
    earlier,
  );
const shown = (snapshot, commands, time = now) =>
  applyCommands(snapshot, commands, time).visits.find(({ id }) => id === session.id);
const changed = (fields) => ({
  ...agenda,
  sessions: agenda.sessions.map((one) => (one === session ? { ...one, ...fields } : one)),
});

test('each visit shows her last tap on it, and the snapshot is left as it was', () => {
  const before = structuredClone(agenda);
  const steps = fc.array(fc.tuple(fc.constantFrom(1, 2, 3), fc.boolean()));
  fc.assert(
    fc.property(steps, (taps) => {
      const commands = [];
      const expected = agenda.sessions.map(({ status }) => status);
      for (const [index, goesWell] of taps) {
        const visit = applyCommands(agenda, commands, now).visits[index];
        if (!isUnfinished(visit)) continue;
        const [kind, status] = !goesWell
          ? ['miss', 'missed']
          : { scheduled: ['start', 'in_progress'], in_progress: ['complete', 'completed'] }[
              visit.status
            ];
        commands.push(tap(visit, { kind, outcome: {}, missedReason: 'Vắng' }, commands));
        expected[index] = status;
      }
      expect(applyCommands(agenda, commands, now).visits.map(({ status }) => status)).toEqual(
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
    const { customers } = applyCommands(done, [{ ...report, stage }], now);
    expect(customers.find(({ id }) => id === session.customerId).visitsDone).toBe(1);
  }
  // Such as after a correction.
  expect(shown(done, [{ ...report, stage: 'applied' }]).babyWeightG).toBe(3250);
});

test('a refused Start stays open for half a day, then gives way to the office’s schedule', () => {
  const commands = [{ ...tap(session, { kind: 'start' }), stage: 'refused' }];
  const cancelled = changed({ status: 'cancelled' });
  expect(shown(cancelled, commands, now + 13 * HOUR).status).toBe('in_progress');
  expect(shown(cancelled, commands, now + 14 * HOUR).status).toBe('cancelled');
});

test('retries slow down to two minutes, and obey the server’s Retry-After', () => {
  expect([0, 1, 2, 6, 2000].map((failures) => retryDelay(failures, 1))).toEqual([
    2_000, 4_000, 8_000, 120_000, 120_000,
  ]);
  expect(retryDelay(0, 0)).toBe(1_000);
  expect(retryDelay(0, 0, 45)).toBe(45_000);
});
