import type { UnplacedReason } from '#types/planner/plan';
import { mismatches } from '../offers/matching';
import { overlapEachOther } from '../sessions/overlap';
import { byStart, detourOf } from './route';
import { canTake } from './session-problem';
import { type Job, type Nurse, worksThroughout } from './staff';

export interface Proposal {
  /** In order of their first visit. Each one's kilometres come on top of those before it. */
  placed: { job: Job; nurseId: string; addedKm: number }[];
  unplaced: { job: Job; reason: UnplacedReason }[];
}

function byFirstSession(a: Job, b: Job): number {
  return a.slots[0] && b.slots[0] ? byStart(a.slots[0], b.slots[0]) : 0;
}

/** The first rule that leaves nobody. */
export function whyUnplaced(job: Job, nurses: readonly Nurse[]): UnplacedReason {
  if (overlapEachOther(job.slots)) return 'visits_overlap';
  const local = nurses.filter(
    (nurse) => nurse.active && nurse.districts.includes(job.need.district),
  );
  if (local.length === 0) return 'no_nurse_in_district';
  const skilled = local.filter((nurse) => mismatches(nurse, job.need).length === 0);
  if (skilled.length === 0) return 'no_nurse_with_skills';
  const working = skilled.filter((nurse) => worksThroughout(nurse, job));
  if (working.length === 0) return 'nurses_off';
  return working.some((nurse) => canTake(nurse, job)) ? 'nurses_given_to_others' : 'nurses_busy';
}

/** `nurses` have the calendars that they had before any of this was proposed. */
export function toProposal(
  jobs: readonly Job[],
  nurseOf: ReadonlyMap<Job, Nurse>,
  nurses: readonly Nurse[],
): Proposal {
  const proposal: Proposal = { placed: [], unplaced: [] };
  const routesOf = new Map(nurses.map((nurse) => [nurse.nurseId, [nurse.slots]]));
  for (const job of jobs.toSorted(byFirstSession)) {
    const nurse = nurseOf.get(job);
    const routes = nurse && routesOf.get(nurse.nurseId);
    if (routes) {
      const addedKm = detourOf(job.slots, routes, nurse.base).km;
      proposal.placed.push({ job, nurseId: nurse.nurseId, addedKm });
      routes.push(job.slots);
    } else {
      proposal.unplaced.push({ job, reason: whyUnplaced(job, nurses) });
    }
  }
  return proposal;
}
