import type { Board, Lane, Piece } from './board';

/** Among the first `most` lanes where it fits. */
export function cheapestFreeLane<Task, Worker>(
  board: Board<Task, Worker>,
  piece: Piece<Task, Worker>,
  most = Infinity,
): Lane<Task, Worker> | null {
  let cheapest = null;
  let lowestCost = Infinity;
  let compared = 0;
  for (const lane of piece.lanes) {
    if (!board.fits(piece, lane)) continue;
    const cost = board.costIn(piece, lane);
    if (cost < lowestCost) [cheapest, lowestCost] = [lane, cost];
    if (++compared === most) break;
  }
  return cheapest;
}

/** Heaviest first, and among equals the one with the fewest candidates. */
export function placeGreedily<Task, Worker>(board: Board<Task, Worker>): void {
  const inOrder = board.unplaced.toSorted(
    (a, b) => b.weight - a.weight || a.lanes.length - b.lanes.length,
  );
  for (const piece of inOrder) board.move(piece, cheapestFreeLane(board, piece));
}
