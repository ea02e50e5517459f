import { groupBy } from '../../collections';
import { mismatches } from '../../offers/matching';
import type { Slot } from '../../sessions/fit';
import { type Budget, partOf } from './engine/problem';
import { solve } from './engine/solve';
import { type Proposal, toProposal, whyUnplaced } from './proposal';
import { type Family, type Job, type Nurse, toJob, withVisits } from './staff';
import { canTake, visitProblem } from './visit-problem';

/** Each round may spend this share of the time that is left. */
const ROUND_SHARE = 0.6;

/** As many of the family's visits as any one nurse can take: all of them, where possible. */
function largestPart(family: Family, nurses: readonly Nurse[]): Slot[] {
  const visits = family.slots.map((slot) => toJob(family, [slot]));
  let largest: Job[] = [];
  for (const nurse of nurses) {
    if (largest.length === visits.length) break;
    if (mismatches(nurse, family.need).length > 0) continue;
    const possible = visits.filter((visit) => canTake(nurse, visit));
    if (possible.length > largest.length) largest = possible;
  }
  return largest.flatMap((visit) => visit.slots);
}

/** The family's visits, grouped by why nobody takes them. */
function leftovers(family: Family, nurses: readonly Nurse[]): Job[] {
  const groups = groupBy(family.slots, (slot) => whyUnplaced(toJob(family, [slot]), nurses));
  return [...groups.values()].map((slots) => toJob(family, slots));
}

/**
 * Substitutes for one nurse's visits. Each round places the largest part of every family that
 * one nurse can take, so a family is split only as far as covering its visits demands.
 */
export function cover(
  families: readonly Family[],
  substitutes: readonly Nurse[],
  budget: Budget,
): Proposal {
  const nurseOf = new Map<Job, Nurse>();
  let [waiting, nurses] = [families, substitutes];
  for (;;) {
    const jobs = waiting
      .map((family) => toJob(family, largestPart(family, nurses)))
      .filter((job) => job.slots.length > 0);
    const spent = budget.spent();
    const share = partOf(budget, spent, spent + (1 - spent) * ROUND_SHARE);
    const placed = solve(visitProblem(jobs, nurses), share);
    if (placed.size === 0) break;

    for (const [job, nurse] of placed) nurseOf.set(job, nurse);
    const jobsOf = groupBy(placed.keys(), (job) => placed.get(job));
    nurses = nurses.map((nurse) => {
      const slots = jobsOf.get(nurse)?.flatMap((job) => job.slots);
      return slots ? withVisits(nurse, slots) : nurse;
    });
    const covered = new Set([...placed.keys()].flatMap((job) => job.slots));
    waiting = waiting.map((family) => ({
      ...family,
      slots: family.slots.filter((slot) => !covered.has(slot)),
    }));
  }
  const unplaced = waiting.flatMap((family) => leftovers(family, substitutes));
  return toProposal([...nurseOf.keys(), ...unplaced], nurseOf, substitutes);
}
