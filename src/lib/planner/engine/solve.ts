import { Random } from '../../core/random';
import { Board } from './board';
import { lowerCost } from './cost';
import { raiseCoverage } from './coverage';
import { placeGreedily } from './greedy';
import { type Budget, partOf, type Problem } from './problem';

/** The most of the budget that goes to the first aim. */
const COVERAGE_SHARE = 0.8;

/** Never covers less than greedy. One seed gives one answer, unless the budget cuts it short. */
export function solve<Task, Worker>(
  problem: Problem<Task, Worker>,
  budget: Budget,
): Map<Task, Worker> {
  const board = new Board(problem);
  const random = new Random(budget.seed);
  placeGreedily(board);
  raiseCoverage(board, random, partOf(budget, 0, COVERAGE_SHARE));
  lowerCost(board, random, budget);
  // Whatever still fits somewhere is placed, even after the deadline.
  placeGreedily(board);
  return board.assignment();
}
