import type { Board, Lane, Piece } from './board';

export function cheapestFreeLane<Task, Worker>(
  board: Board<Task, Worker>,
  piece: Piece<Task, Worker>,
): Lane<Task, Worker> | null {
  let cheapest = null;
  let lowestCost = Infinity;
  for (const lane of piece.lanes) {
    const cost = board.fits(piece, lane) ? board.costIn(piece, lane) : Infinity;
    if (cost < lowestCost) [cheapest, lowestCost] = [lane, cost];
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
