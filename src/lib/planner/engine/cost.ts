import type { Random } from '../../core/random';
import type { Board } from './board';
import { cheapestFreeLane } from './greedy';
import { tryAtRandom } from './moves';
import { type Budget, partOf } from './problem';
import { Thermostat } from './thermostat';

const STEPS_A_PIECE = 3_000;
/** The rest of the time settles each piece in its cheapest free lane. */
const ANNEALING_SHARE = 0.95;
const STEPS_BETWEEN_CLOCK_READS = 64;

/** Spends less by annealing over exchanges and ejection chains that never cover less. */
export function lowerCost<Task, Worker>(
  board: Board<Task, Worker>,
  random: Random,
  budget: Budget,
): void {
  if (!sortLanesByCost(board, budget)) return;
  anneal(board, random, partOf(budget, budget.spent(), ANNEALING_SHARE));
  for (const piece of board.pieces) {
    if (budget.spent() >= 1) return;
    board.move(piece, null);
    board.move(piece, cheapestFreeLane(board, piece));
  }
}

/** Cheapest first. False if nothing costs anything, or time has run out. */
function sortLanesByCost<Task, Worker>(board: Board<Task, Worker>, { spent }: Budget): boolean {
  let anyCost = false;
  for (const piece of board.pieces) {
    if (spent() >= 1) return false;
    const costs = new Map(piece.lanes.map((lane) => [lane, board.costIn(piece, lane)]));
    piece.lanes.sort((a, b) => (costs.get(a) ?? 0) - (costs.get(b) ?? 0));
    anyCost ||= [...costs.values()].some((cost) => cost !== 0);
  }
  return anyCost;
}

function anneal<Task, Worker>(board: Board<Task, Worker>, random: Random, { spent }: Budget): void {
  const start = { layout: board.layout(), covered: board.covered };
  const steps = STEPS_A_PIECE * board.pieces.length;
  const thermostat = new Thermostat(random);
  let [addedCost, progress] = [0, 0];

  for (let step = 0; progress < 1; step++) {
    if (step % STEPS_BETWEEN_CLOCK_READS === 0) progress = Math.max(step / steps, spent());
    const { covered } = board;
    const trial = tryAtRandom(board, random);
    if (!trial) continue;
    const cost = board.covered < covered ? null : trial.addedCost();
    if (cost !== null && (board.covered > covered || thermostat.accepts(cost, progress))) {
      addedCost += cost;
    } else {
      trial.undo();
    }
  }
  if (addedCost > 0 && board.covered === start.covered) board.restore(start.layout);
}
