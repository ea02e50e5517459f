import { assess } from '../booking/assessment';
import { hindrancesOf, isShiftTooMany, shiftDaysIn } from '../booking/route';
import { remembering } from '../core/remembering';
import type { Problem } from './engine/problem';
import { detourOf } from './route';
import { familiarityOf, type Job, type Nurse } from './staff';

// The aims as one cost in kilometres a visit, each far enough above the next to decide first.
const UNFAMILIARITY_KM = { main_nurse: 0, visited: 1_000, none: 2_000 };
const LOAD_KM = 0.01;

/** The planner overrules nothing that the assessment finds. */
export function canTake(nurse: Nurse, job: Job): boolean {
  // Most pairs end here, which spares millions of assessments.
  if (!nurse.districts.includes(job.need.district)) return false;
  return assess(nurse, [job]).next().done === true;
}

function conflict(a: Job, b: Job): boolean {
  const routes = [b.slots];
  return a.slots.some((slot) => hindrancesOf(slot, routes).length > 0);
}

/** The jobs that a nurse must give up for this one's shifts not to make too long a run. */
function crowdedOut(
  job: Job,
  nurse: Nurse,
  others: readonly Job[],
  shiftDaysOf: (holder: Job | Nurse) => number[],
): Job[] {
  const wanted = shiftDaysOf(job);
  let kept = wanted.concat(shiftDaysOf(nurse));
  const heaviestFirst = others.toSorted((a, b) => b.slots.length - a.slots.length);
  return heaviestFirst.filter((other) => {
    const days = kept.concat(shiftDaysOf(other));
    const isTooMuch = wanted.some((day) => isShiftTooMany(day, days));
    if (!isTooMuch) kept = days;
    return isTooMuch;
  });
}

/** Continuity first, then riding, then load. */
export function costOf(job: Job, nurse: Nurse, others: readonly Job[] = []): number {
  const routes = [nurse.slots, ...others.map((other) => other.slots)];
  const { km, load } = detourOf(job.slots, routes, nurse.base);
  return (
    UNFAMILIARITY_KM[familiarityOf(job, nurse.nurseId)] * job.slots.length + km + load * LOAD_KM
  );
}

export function sessionProblem(
  jobs: readonly Job[],
  nurses: readonly Nurse[],
): Problem<Job, Nurse> {
  const shiftDaysOf = remembering((holder: Job | Nurse) => shiftDaysIn(holder.slots));
  return {
    tasks: jobs,
    weightOf: (job) => job.slots.length,
    candidatesOf: (job) => nurses.filter((nurse) => canTake(nurse, job)),
    conflict,
    crowding: {
      appliesTo: (job) => shiftDaysOf(job).length > 0,
      crowdedOut: (job, nurse, others) => crowdedOut(job, nurse, others, shiftDaysOf),
    },
    addedCost: costOf,
  };
}
