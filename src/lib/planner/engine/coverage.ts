import type { Random } from '../../core/random';
import type { Board, Piece } from './board';
import { tolerance } from './draws';
import { exchangeFor } from './exchange';
import type { Budget } from './problem';

/** Each try raises a left-out piece's price by this share of its weight. */
const PRICE_RISE = 0.005;
/** Steps for each piece until prices fall halfway back to the weights. */
const PRICE_MEMORY = 300;
/** As shares of the mean weight: the blur on a lane's price, and the usual loss put up with. */
const NOISE = 0.22;
const TEMPERATURE = 0.11;
const EXCHANGES_A_STEP = 3;
/** Steps for each piece without a better layout, after which none is expected. */
const PATIENCE = 3_000;
const STEPS_BETWEEN_CLOCK_READS = 64;

/**
 * Covers more by ejection chains. A left-out piece takes the lane whose blockers are cheapest,
 * and they look for lanes in turn. A piece that stays out grows dearer until it wins one, so the
 * hard ones end up placed and the easy ones make way. Exchanges keep opening new gaps.
 */
export function raiseCoverage<Task, Worker>(
  board: Board<Task, Worker>,
  random: Random,
  { spent }: Budget,
): void {
  const { pieces } = board;
  const meanWeight = pieces.reduce((sum, piece) => sum + piece.weight, 0) / pieces.length;
  let best = { covered: board.covered, layout: board.layout(), step: 0 };

  for (let step = 1; step <= 2 * best.step + PATIENCE * pieces.length; step++) {
    const piece = random.pick(board.unplaced);
    if (!piece || (step % STEPS_BETWEEN_CLOCK_READS === 1 && spent() >= 1)) break;
    for (let count = 0; count < EXCHANGES_A_STEP; count++) exchangeAtRandom(board, random);
    bid(board, piece, random, meanWeight);
    if (board.covered > best.covered)
      best = { covered: board.covered, layout: board.layout(), step };
    if (step % (PRICE_MEMORY * pieces.length) === 0) {
      for (const other of pieces) other.price = (other.price + other.weight) / 2;
    }
  }
  board.restore(best.layout);
}

function bid<Task, Worker>(
  board: Board<Task, Worker>,
  piece: Piece<Task, Worker>,
  random: Random,
  meanWeight: number,
): void {
  piece.price += PRICE_RISE * piece.weight;
  let cheapest = null;
  let lowestPrice = piece.price + (NOISE / 2 + tolerance(random, TEMPERATURE)) * meanWeight;
  for (const lane of piece.lanes) {
    let price = random.fraction() * NOISE * meanWeight;
    for (const other of lane.pieces) {
      if (board.conflict(piece, other)) price += other.price;
      if (price >= lowestPrice) break;
    }
    if (piece.crowds && price < lowestPrice) {
      for (const other of board.blockers(piece, lane))
        if (!board.conflict(piece, other)) price += other.price;
    }
    if (price < lowestPrice) [cheapest, lowestPrice] = [lane, price];
  }
  if (!cheapest) return;
  for (const blocker of board.blockers(piece, cheapest)) board.move(blocker, null);
  board.move(piece, cheapest);
}

function exchangeAtRandom<Task, Worker>(board: Board<Task, Worker>, random: Random): void {
  const piece = random.pick(board.pieces);
  const target = piece && random.pick(piece.lanes);
  const moves = target && exchangeFor(board, piece, target);
  if (moves) for (const [moved, lane] of moves) board.move(moved, lane);
}
