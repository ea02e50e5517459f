import type { Budget } from './engine/problem';
import { solve } from './engine/solve';
import { type Proposal, toProposal } from './proposal';
import { type Family, type Nurse, toJob } from './staff';
import { visitProblem } from './visit-problem';

/** One nurse for all of a family's visits, or none. */
export function fill(
  families: readonly Family[],
  nurses: readonly Nurse[],
  budget: Budget,
): Proposal {
  const jobs = families.map((family) => toJob(family));
  return toProposal(jobs, solve(visitProblem(jobs, nurses), budget), nurses);
}
