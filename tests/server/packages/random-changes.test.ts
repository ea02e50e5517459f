import fc from 'fast-check';
import { expect, test } from 'vitest';
import { officeChanges } from '#lib/agenda/office-changes';
import { cancelling, updating } from '#lib/booking/requests';
import { changesAnything, rowsOf } from '#lib/booking/rows';
import { sessionsInScope } from '#lib/booking/scope';
import { adding, patternsOf, startOf } from '#lib/packages/typed-package';
import { addDays, MINUTE, weekdayOf } from '#lib/time/vietnam-time';
import { companyWithCustomer } from '../booking/customer';

const PACKAGES = [
  { service: 'newborn_bath', clock: '09:00', durationMin: 45 },
  { service: 'postpartum_care', clock: '11:00', durationMin: 90 },
  { service: 'duct_clearing', clock: '15:00', durationMin: 60 },
];
const anyPackage = fc.record({
  weekdays: fc.constantFrom([0, 1, 2, 3, 4, 5, 6], [1, 2, 3, 4, 5, 6], [1, 3, 5], [2, 6]),
  day: fc.nat(8).map((days) => addDays('2027-01-28', days)),
  count: fc.integer({ min: 2, max: 6 }),
});
const anyStep = fc.record({
  kind: fc.constantFrom('move', 'move', 'reassign', 'reassign', 'cancel'),
  anchor: fc.nat(),
  scope: fc.constantFrom('one', 'remaining', 'package'),
  days: fc.integer({ min: -2, max: 9 }),
  clock: fc.option(fc.constantFrom('07:30', '09:00', '13:00')),
  nurse: fc.nat(2),
  fetching: fc.subarray([0, 1, 2]),
});

/** A phone whose nurse reads and dismisses her notice at each fetch. */
function phoneOf(nurse, clock) {
  let [held, seenAt] = [null, null];
  return async function expectExactNotice() {
    clock.advance(MINUTE);
    const { sessions, taken, former } = await nurse.call('getAgenda');
    const hers = sessions.filter(({ nurseId }) => nurseId === nurse.id);
    const now = new Map(
      hers.filter(({ status }) => status === 'scheduled').map((one) => [one.id, one.startAt]),
    );
    const moment = { seenAt, now: clock.now() };
    const told = [
      ...hers.flatMap((one) => officeChanges([one], [], moment, former)),
      ...taken.flatMap((one) => officeChanges([], [one], moment)),
    ].map(({ kind, startAt, previousStartAt }) =>
      kind === 'assigned'
        ? `+${startAt}`
        : kind === 'moved'
          ? `${previousStartAt}>${startAt}`
          : `-${startAt}`,
    );
    if (held) {
      const difference = [...new Set([...held.keys(), ...now.keys()])].flatMap((id) => {
        const [was, is] = [held.get(id), now.get(id)];
        return was === is ? [] : !was ? `+${is}` : !is ? `-${was}` : `${was}>${is}`;
      });
      expect(told.sort()).toEqual(difference.sort());
    }
    [held, seenAt] = [now, clock.now()];
  };
}

async function play(plans, steps) {
  const world = await companyWithCustomer([]);
  const { coordinator, clock, apply, preview, sessionsNow } = world;
  const nurses = [world.nurse, await world.addNurse(), await world.addNurse()];
  const phones = nurses.map((nurse) => phoneOf(nurse, clock));
  const tet = { name: 'Tết', firstDay: '2027-02-05', lastDay: '2027-02-10' };
  await coordinator.call('addClosure', { body: tet });
  for (const [index, typed] of plans.entries()) {
    const plan = { ...PACKAGES[index], ...typed };
    await apply({
      visits: adding(plan, [tet], { nurseId: nurses[0].id }),
      patterns: patternsOf(plan),
    });
  }
  for (const fetch of phones) await fetch();

  for (const step of steps) {
    clock.advance(MINUTE);
    const [sessions, rhythms] = [await sessionsNow(), await world.rhythms()];
    const open = sessions.filter(({ status }) => status === 'scheduled');
    const anchor = open[step.anchor % open.length];
    if (!anchor) break;
    const reached = sessionsInScope(sessions, anchor, step.scope);
    const start = startOf(anchor);
    const typed =
      step.kind === 'move'
        ? { day: addDays(start.day, step.days), clock: step.clock ?? start.clock }
        : start;
    const nurse = step.kind === 'reassign' ? { nurseId: nurses[step.nurse].id } : null;
    const target = { ...typed, ...nurse, durationMin: anchor.durationMin, keepWeekdays: true };
    const { visits, patterns } =
      step.kind === 'cancel'
        ? { visits: cancelling([anchor]) }
        : updating(reached, anchor, target, rhythms);
    const rows = rowsOf({ changes: visits, sessions, nurse }, new Map()).filter(changesAnything);
    if (rows.length === 0) continue;

    const body = { visits: rows.map((row) => row.change), patterns };
    const clashes = (await preview(body)).some((check) => check.clash);
    expect((await apply(body)).status).toBe(clashes ? 409 : 200);
    const saved = new Map((await sessionsNow()).map((session) => [session.id, session]));
    if (clashes) expect([...saved.values()]).toEqual(sessions);
    else expectAsPreviewed({ rows, saved, anchor, typed, rhythms });
    for (const index of step.fetching) await phones[index]();
  }
  for (const fetch of phones) await fetch();
}

function expectAsPreviewed({ rows, saved, anchor, typed, rhythms }) {
  expect(startOf(saved.get(anchor.id))).toEqual(typed);
  for (const { before, startAt, durationMin, nurseId } of rows) {
    expect(saved.get(before.id)).toMatchObject({ startAt, durationMin, nurseId });
    const [was, is] = [startOf(before).day, startOf({ startAt }).day];
    if (was === is || was === startOf(anchor).day) continue;
    const { weekdays } = rhythms.packages.find(({ id }) => id === before.packageId);
    expect(weekdays).toContain(weekdayOf(is));
    expect(is < '2027-02-05' || is > '2027-02-10').toBe(true);
  }
}

test('whatever is changed: the day typed is saved, weekdays hold, the preview is the result, and notices are exact', async () => {
  const plans = fc.array(anyPackage, { minLength: 2, maxLength: 3 });
  const steps = fc.array(anyStep, { minLength: 6, maxLength: 10 });
  await fc.assert(fc.asyncProperty(plans, steps, play), { numRuns: 8 });
}, 60_000);
