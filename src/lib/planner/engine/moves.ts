import type { Random } from '../../core/random';
import type { Board, Lane, Piece } from './board';
import { pickEarly } from './draws';
import { exchangeFor } from './exchange';
import { cheapestFreeLane } from './greedy';
import { Trial } from './trial';

/** The most pieces that one chain may place. */
const CHAIN_LENGTH = 6;
/** How many lanes an ejected piece compares: free ones or, if there is none, taken ones. */
const FREE_LANES_COMPARED = 4;
const TAKEN_LANES_COMPARED = 3;

/** Sends one piece to another lane, by an exchange or an ejection chain. Lanes come cheapest first. */
export function tryAtRandom<Task, Worker>(
  board: Board<Task, Worker>,
  random: Random,
): Trial<Task, Worker> | null {
  const piece = random.pick(board.pieces);
  const target = piece && pickEarly(random, piece.lanes);
  if (!target || target === piece.lane) return null;
  const trial = new Trial(board);
  const exchange = random.chance(0.5) && exchangeFor(board, piece, target);
  if (exchange) {
    for (const [moved] of exchange) trial.move(moved, null);
    for (const [moved, lane] of exchange) trial.move(moved, lane);
    return trial;
  }

  const ejected = trial.force(piece, target);
  for (let length = 1; length < CHAIN_LENGTH; length++) {
    const next = ejected.shift();
    if (!next) break;
    const lane =
      cheapestFreeLane(board, next, FREE_LANES_COMPARED) ??
      lightlyTakenLane(board, trial, next, random);
    if (!lane) break;
    ejected.push(...trial.force(next, lane));
  }
  return trial;
}

/** Of a few lanes, the one that ejects the least weight and nothing that the chain has placed. */
function lightlyTakenLane<Task, Worker>(
  board: Board<Task, Worker>,
  trial: Trial<Task, Worker>,
  piece: Piece<Task, Worker>,
  random: Random,
): Lane<Task, Worker> | null {
  let lightest = null;
  let lowestWeight = Infinity;
  for (let draw = 0; draw < TAKEN_LANES_COMPARED; draw++) {
    const lane = pickEarly(random, piece.lanes);
    if (!lane) break;
    const weight = board
      .blockers(piece, lane)
      .reduce((sum, blocker) => sum + (trial.hasMoved(blocker) ? Infinity : blocker.weight), 0);
    if (weight < lowestWeight) [lightest, lowestWeight] = [lane, weight];
  }
  return lightest;
}
