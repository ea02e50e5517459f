import type { Obstacle } from '#types/booking/obstacle';
import type { UnplacedReason } from '#types/planner/plan';
import { assess } from '../booking/assessment';
import { byStart, hindrancesAlong } from '../booking/route';
import { detourOf } from './route';
import type { Job, Nurse } from './staff';

export interface Proposal {
  /** In order of their first visit. Each one's kilometres come on top of those before it. */
  placed: { job: Job; nurseId: string; addedKm: number }[];
  unplaced: { job: Job; reason: UnplacedReason }[];
}

function byFirstSession(a: Job, b: Job): number {
  return a.slots[0] && b.slots[0] ? byStart(a.slots[0], b.slots[0]) : 0;
}

const sieves: [UnplacedReason, Obstacle[]][] = [
  ['no_nurse_with_skills', ['skill']],
  ['nurses_blocked', ['blocked']],
  ['nurses_off', ['leave', 'not_available', 'hours']],
  ['nurses_busy', ['overlap', 'ride', 'rest']],
];

/** The first rule that leaves nobody. */
export function whyUnplaced(job: Job, nurses: readonly Nurse[]): UnplacedReason {
  const own = [...hindrancesAlong([], job.slots)];
  if (own.some(({ code }) => code === 'overlap')) return 'visits_overlap';
  if (own.length > 0) return 'shifts_need_two';
  const local = nurses.filter(
    (nurse) => nurse.active && nurse.districts.includes(job.need.district),
  );
  if (local.length === 0) return 'no_nurse_in_district';
  // Findings come in the order of the sieves, so a nurse's first says how far she gets.
  const furthest = local.reduce((most, nurse) => {
    const [first] = assess(nurse, [job]);
    const passed = sieves.findIndex(([, codes]) => first && codes.includes(first.code));
    return Math.max(most, first ? passed : sieves.length);
  }, 0);
  return sieves[furthest]?.[0] ?? 'nurses_given_to_others';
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
