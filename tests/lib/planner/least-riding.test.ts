import { expect, test } from 'vitest';
import { groupBy } from '#lib/core/collections';
import { Random } from '#lib/core/random';
import { solve } from '#lib/planner/engine/solve';
import { sessionProblem } from '#lib/planner/session-problem';
import { toJob } from '#lib/planner/staff';
import { city } from '#bench/planner/cities';
import { leastKm } from '#bench/planner/least-riding';
import { bestRoster, optionsOf, rosterKm } from '#bench/planner/rosters';
import { unhurried } from './samples';

function smallCity(seed) {
  const { demands, nurses } = city({ seed, nurses: 30, customers: 40, booked: 1 });
  const jobs = demands.map((demand) => toJob(demand));
  return { nurses, problem: sessionProblem(jobs, nurses) };
}

function everyRoster(problem, [first, ...rest]) {
  if (!first) return [[]];
  const beside = rest.filter((job) => !problem.conflict(first, job));
  const withFirst = everyRoster(problem, beside).map((jobs) => [first, ...jobs]);
  return [...withFirst, ...everyRoster(problem, rest)];
}

test('the bound on riding misses no roster that trying them all would find', () => {
  const { nurses, problem } = smallCity(1);
  const random = new Random(1);
  for (const nurse of nurses) {
    const jobs = problem.tasks.filter((job) => problem.candidatesOf(job).includes(nurse));
    const worth = new Map(jobs.map((job) => [job, random.between(-1, 12) * job.slots.length]));
    const gainOf = (roster) =>
      roster.reduce((sum, job) => sum + worth.get(job), 0) - rosterKm(nurse, roster);
    const { gain } = bestRoster(nurse, optionsOf(problem, nurse, jobs), (job) => worth.get(job));
    expect(gain).toBeCloseTo(Math.max(...everyRoster(problem, jobs).map(gainOf)), 6);
  }
});

test.each([1, 2, 3])('in small city %i, it rides within 3% of the least possible', async (seed) => {
  const { problem } = smallCity(seed);
  const plan = solve(problem, unhurried);
  const rosters = [...groupBy(plan.keys(), (job) => plan.get(job))];
  const km = rosters.reduce((sum, [nurse, jobs]) => sum + rosterKm(nurse, jobs), 0);
  const least = await leastKm(problem, plan, [...plan.keys()].flatMap((job) => job.slots).length);
  expect(km / least).toBeGreaterThan(0.999_999);
  expect(km / least).toBeLessThan(1.03);
});
