import type { Board, Lane, Piece } from './board';

/**
 * The pieces that must change sides for a placed piece to move to another lane: its blockers
 * there, their blockers here, and so on (a Kempe chain). Null if one of them may not.
 */
export function exchangeFor<Task, Worker>(
  board: Board<Task, Worker>,
  first: Piece<Task, Worker>,
  target: Lane<Task, Worker>,
): Map<Piece<Task, Worker>, Lane<Task, Worker>> | null {
  const source = first.lane;
  if (!source || source === target) return null;
  const moves = new Map([[first, target]]);
  for (const [piece, lane] of moves) {
    const opposite = lane === target ? source : target;
    for (const other of lane.pieces) {
      if (!board.conflict(piece, other) || moves.has(other)) continue;
      if (!other.lanes.includes(opposite)) return null;
      moves.set(other, opposite);
    }
  }
  return moves;
}
