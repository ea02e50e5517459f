import type { Board, Lane, Piece } from './board';
import type { Move } from './exchange';

/** Moves that can be taken back. Most are, so their cost is worked out only when asked for. */
export class Trial<Task, Worker> {
  private readonly moves: Move<Task, Worker>[] = [];
  private readonly origins: Move<Task, Worker>[] = [];

  constructor(private readonly board: Board<Task, Worker>) {}

  move(piece: Piece<Task, Worker>, lane: Lane<Task, Worker> | null): void {
    this.moves.push([piece, lane]);
    this.origins.push([piece, piece.lane]);
    this.board.move(piece, lane);
  }

  /** Moves it there whatever is in the way, and gives what was ejected. */
  force(piece: Piece<Task, Worker>, lane: Lane<Task, Worker>): Piece<Task, Worker>[] {
    const blockers = this.board.blockers(piece, lane);
    for (const blocker of blockers) this.move(blocker, null);
    this.move(piece, lane);
    return blockers;
  }

  hasMoved(piece: Piece<Task, Worker>): boolean {
    return this.moves.some(([moved]) => moved === piece);
  }

  undo(): void {
    for (const [piece, lane] of this.origins.toReversed()) this.board.move(piece, lane);
  }

  addedCost(): number {
    this.undo();
    let cost = 0;
    for (const [piece, lane] of this.moves) {
      if (piece.lane) cost -= this.board.costIn(piece, piece.lane);
      if (lane) cost += this.board.costIn(piece, lane);
      this.board.move(piece, lane);
    }
    return cost;
  }
}
