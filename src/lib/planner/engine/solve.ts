import { Random } from '../../core/random';
import { Board } from './board';
import { lowerCost } from './cost';
import { raiseCoverage } from './coverage';
import { placeGreedily } from './greedy';
import { type Budget, partOf, type Problem } from './problem';

/** The most of the budget that goes to the first aim. */
const COVERAGE_SHARE = 0.8;
/** Where tasks crowd, a search can settle short of the best, and more patience does not free it. */
const STARTS_WHEN_CROWDED = 5;

/** Never covers less than greedy. One seed gives one answer, unless the budget cuts it short. */
export function solve<Task, Worker>(
  problem: Problem<Task, Worker>,
  budget: Budget,
): Map<Task, Worker> {
  const board = new Board(problem);
  const random = new Random(budget.seed);
  placeGreedily(board);
  coverMost(board, random, partOf(budget, 0, COVERAGE_SHARE));
  lowerCost(board, random, budget);
  // Whatever still fits somewhere is placed, even after the deadline.
  placeGreedily(board);
  return board.assignment();
}

function coverMost<Task, Worker>(board: Board<Task, Worker>, random: Random, budget: Budget): void {
  const starts = board.pieces.some((piece) => piece.crowds) ? STARTS_WHEN_CROWDED : 1;
  raiseCoverage(board, random, budget);
  for (let start = 1; start < starts && board.unplaced.length > 0 && budget.spent() < 1; start++) {
    const best = { layout: board.layout(), covered: board.covered };
    board.restore([]);
    for (const piece of board.pieces) piece.price = piece.weight;
    raiseCoverage(board, random, budget);
    if (board.covered <= best.covered) board.restore(best.layout);
  }
}
