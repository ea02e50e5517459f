import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Board } from '#lib/planner/engine/board';
import { placeGreedily } from '#lib/planner/engine/greedy';
import { solve } from '#lib/planner/engine/solve';
import { sessionProblem } from '#lib/planner/session-problem';
import { toJob } from '#lib/planner/staff';
import { packedCity } from '#bench/planner/cities';
import { solveExactly } from '#bench/planner/exact';
import { unhurried } from './samples';

const anyProblem = fc
  .array(
    fc.record({
      weight: fc.integer({ min: 1, max: 30 }),
      workers: fc.subarray([0, 1, 2, 3]),
      needs: fc.subarray([...'abcdef'], { maxLength: 3 }),
      costs: fc.array(fc.nat(50), { minLength: 4, maxLength: 4 }),
    }),
    { maxLength: 18, size: 'max' },
  )
  .map((tasks) => ({
    tasks,
    weightOf: (task) => task.weight,
    candidatesOf: (task) => task.workers,
    conflict: (a, b) => a.needs.some((need) => b.needs.includes(need)),
    addedCost: (task, worker) => task.costs[worker],
  }));

const sum = (assignment, valueOf) =>
  [...assignment].reduce((total, pair) => total + valueOf(...pair), 0);

function greedy(problem) {
  const board = new Board(problem);
  placeGreedily(board);
  return board.assignment();
}

/** A budget that runs out after it has been consulted so many times. */
function lasting(readings) {
  let count = 0;
  return { seed: 1, spent: () => ++count / readings };
}

test('whenever time runs out, the answer is valid and no worse than greedy', () => {
  fc.assert(
    fc.property(anyProblem, fc.integer({ min: 1, max: 300 }), (problem, readings) => {
      const [ours, baseline] = [solve(problem, lasting(readings)), greedy(problem)];
      for (const [task, worker] of ours) {
        expect(task.workers).toContain(worker);
        const colleagues = [...ours.keys()].filter(
          (other) => other !== task && ours.get(other) === worker,
        );
        expect(colleagues.filter((other) => problem.conflict(task, other))).toEqual([]);
      }
      const gain = sum(ours, problem.weightOf) - sum(baseline, problem.weightOf);
      expect(gain).toBeGreaterThanOrEqual(0);
      if (gain === 0) {
        expect(sum(ours, problem.addedCost)).toBeLessThanOrEqual(sum(baseline, problem.addedCost));
      }
    }),
  );
});

test('on small problems it stops by itself, at the optimum that an exact solver proves', async () => {
  for (const problem of fc.sample(anyProblem, 25)) {
    const { bound } = await solveExactly(problem, 60);
    expect(sum(solve(problem, unhurried), problem.weightOf)).toBe(bound);
  }
});

test('full calendars cut into customers are put together again, the same way for one seed', () => {
  const { demands, nurses } = packedCity({ seed: 7, nurses: 4 });
  const problem = sessionProblem(
    demands.map((demand) => toJob(demand)),
    nurses,
  );
  const answer = solve(problem, lasting(3_000));
  expect(greedy(problem).size).toBeLessThan(demands.length);
  expect(answer.size).toBe(demands.length);
  expect([...solve(problem, lasting(3_000))]).toEqual([...answer]);
});
