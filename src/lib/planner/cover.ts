import type { Slot } from '../booking/route';
import { groupBy } from '../core/collections';
import { type Budget, partOf } from './engine/problem';
import { solve } from './engine/solve';
import { type Proposal, toProposal, whyUnplaced } from './proposal';
import { canTake, sessionProblem } from './session-problem';
import { type Demand, type Job, type Nurse, toJob, withSessions } from './staff';

/** Each round may spend this share of the time that is left. */
const ROUND_SHARE = 0.6;

/** As many of the family's visits as any one nurse can take: all of them, where possible. */
function largestPart(demand: Demand, nurses: readonly Nurse[]): Slot[] {
  const { slots } = toJob(demand);
  let largest: Slot[] = [];
  for (const nurse of nurses) {
    if (largest.length === slots.length) break;
    const takes = (part: Slot[]): boolean => canTake(nurse, { ...demand, slots: part });
    if (!takes([])) continue;
    let part = slots.filter((slot) => takes([slot]));
    if (part.length <= largest.length) continue;
    // Shifts that suit her one by one may be too many together.
    if (!takes(part))
      part = part.reduce<Slot[]>(
        (kept, slot) => (takes([...kept, slot]) ? [...kept, slot] : kept),
        [],
      );
    if (part.length > largest.length) largest = part;
  }
  return largest;
}

/** The family's visits, grouped by why nobody takes them. */
function leftovers(demand: Demand, nurses: readonly Nurse[]): Job[] {
  const groups = groupBy(demand.slots, (slot) => whyUnplaced(toJob(demand, [slot]), nurses));
  return [...groups.values()].map((slots) => toJob(demand, slots));
}

/**
 * Substitutes for one nurse's visits. Each round places the largest part of every family that
 * one nurse can take, so a family is split only as far as covering its visits demands.
 */
export function cover(
  demands: readonly Demand[],
  substitutes: readonly Nurse[],
  budget: Budget,
): Proposal {
  const nurseOf = new Map<Job, Nurse>();
  let [waiting, nurses] = [demands, substitutes];
  for (;;) {
    const jobs = waiting
      .map((demand) => toJob(demand, largestPart(demand, nurses)))
      .filter((job) => job.slots.length > 0);
    const spent = budget.spent();
    const share = partOf(budget, spent, spent + (1 - spent) * ROUND_SHARE);
    const placed = solve(sessionProblem(jobs, nurses), share);
    if (placed.size === 0) break;

    for (const [job, nurse] of placed) nurseOf.set(job, nurse);
    const jobsOf = groupBy(placed.keys(), (job) => placed.get(job));
    nurses = nurses.map((nurse) => {
      const slots = jobsOf.get(nurse)?.flatMap((job) => job.slots);
      return slots ? withSessions(nurse, slots) : nurse;
    });
    const covered = new Set([...placed.keys()].flatMap((job) => job.slots));
    waiting = waiting.map((demand) => ({
      ...demand,
      slots: demand.slots.filter((slot) => !covered.has(slot)),
    }));
  }
  const unplaced = waiting.flatMap((demand) => leftovers(demand, substitutes));
  return toProposal([...nurseOf.keys(), ...unplaced], nurseOf, substitutes);
}
