import { mismatches } from '../offers/matching';
import { overlapEachOther } from '../sessions/overlap';
import type { Problem } from './engine/problem';
import { detourOf, obstacleIn } from './route';
import { familiarityOf, type Job, type Nurse, worksThroughout } from './staff';

// The aims as one cost in kilometres a visit, each far enough above the next to decide first.
const UNFAMILIARITY_KM = { main_nurse: 0, visited: 1_000, none: 2_000 };
const LOAD_KM = 0.01;

/** The hard rules, against what the nurse already has. */
export function canTake(nurse: Nurse, job: Job): boolean {
  return (
    mismatches(nurse, job.need).length === 0 &&
    worksThroughout(nurse, job) &&
    job.slots.every((slot) => !obstacleIn(nurse.slots, slot))
  );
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
  return {
    tasks: jobs,
    weightOf: (job) => job.slots.length,
    candidatesOf: (job) =>
      overlapEachOther(job.slots) ? [] : nurses.filter((nurse) => canTake(nurse, job)),
    conflict: (a, b) => a.slots.some((slot) => obstacleIn(b.slots, slot) !== null),
    addedCost: costOf,
  };
}
