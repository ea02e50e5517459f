import type { Budget } from './engine/problem';
import { solve } from './engine/solve';
import { type Proposal, toProposal } from './proposal';
import { sessionProblem } from './session-problem';
import { type Demand, type Nurse, toJob } from './staff';

/** One nurse for all of a family's visits, or none. */
export function fill(
  demands: readonly Demand[],
  nurses: readonly Nurse[],
  budget: Budget,
): Proposal {
  const jobs = demands.map((demand) => toJob(demand));
  return toProposal(jobs, solve(sessionProblem(jobs, nurses), budget), nurses);
}
