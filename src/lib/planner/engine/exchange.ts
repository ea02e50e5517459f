import type { Board, Lane, Piece } from './board';

export type Move<Task, Worker> = [piece: Piece<Task, Worker>, lane: Lane<Task, Worker> | null];

/**
 * The pieces that must change sides for a placed piece to move to another lane: its blockers
 * there, their blockers here, and so on (a Kempe chain). Null if one of them may not.
 */
export function exchangeFor<Task, Worker>(
  board: Board<Task, Worker>,
  first: Piece<Task, Worker>,
  target: Lane<Task, Worker>,
): Move<Task, Worker>[] | null {
  const source = first.lane;
  if (!source || source === target) return null;
  const opposite = (piece: Piece<Task, Worker>): Lane<Task, Worker> =>
    piece.lane === source ? target : source;
  const chain = [first];
  for (const piece of chain) {
    for (const other of opposite(piece).pieces) {
      if (!board.conflict(piece, other) || chain.includes(other)) continue;
      if (!other.lanes.includes(opposite(other))) return null;
      chain.push(other);
    }
  }
  const isCrowded = (piece: Piece<Task, Worker>): boolean => {
    const lane = opposite(piece);
    const staying = lane.pieces.filter((other) => !chain.includes(other));
    const arriving = chain.filter((other) => other.lane === piece.lane);
    return board.crowdedOut(piece, lane.worker, [...staying, ...arriving]).length > 0;
  };
  if (chain.some((piece) => piece.crowds && isCrowded(piece))) return null;
  return chain.map((piece) => [piece, opposite(piece)]);
}
