import { Random } from '../../core/random';
import { CostMemo, newMark } from './cost-memo';
import type { Problem } from './problem';

/** A worker, with the pieces that she holds. No two of them conflict. */
export interface Lane<Task, Worker> {
  readonly worker: Worker;
  readonly pieces: Piece<Task, Worker>[];
  /** The worker's own random number plus her pieces’ marks, which tells one roster from another. */
  mark: number;
}

/** A task, with the search's notes on it. */
export interface Piece<Task, Worker> {
  readonly task: Task;
  readonly index: number;
  readonly weight: number;
  readonly mark: number;
  readonly lanes: Lane<Task, Worker>[];
  /** The problem's `crowding` applies to it. */
  readonly crowds: boolean;
  /** By the other piece's index, worked out when first needed. */
  readonly conflicts: Uint8Array;
  lane: Lane<Task, Worker> | null;
  /** What ejecting it costs the search. It grows while the piece proves hard to place. */
  price: number;
}

export type Layout<Task, Worker> = readonly (Lane<Task, Worker> | null)[];

const UNKNOWN = 0;
const COMPATIBLE = 1;
const CONFLICTING = 2;

/** Who has what at this point of the search. Tasks that nobody may take are left out. */
export class Board<Task, Worker> {
  readonly pieces: readonly Piece<Task, Worker>[];
  readonly unplaced: Piece<Task, Worker>[];
  covered = 0;
  private readonly costs: CostMemo;

  constructor(private readonly problem: Problem<Task, Worker>) {
    const random = new Random(0);
    const lanes = new Map<Worker, Lane<Task, Worker>>();
    const laneOf = (worker: Worker): Lane<Task, Worker> => {
      const lane = lanes.get(worker) ?? { worker, pieces: [], mark: newMark(random) };
      lanes.set(worker, lane);
      return lane;
    };
    this.pieces = problem.tasks
      .map((task) => ({ task, lanes: problem.candidatesOf(task).map(laneOf) }))
      .filter(({ lanes }) => lanes.length > 0)
      .map(({ task, lanes }, index, all) => ({
        task,
        index,
        weight: problem.weightOf(task),
        mark: newMark(random),
        lanes,
        crowds: problem.crowding?.appliesTo(task) ?? false,
        conflicts: new Uint8Array(all.length),
        lane: null,
        price: problem.weightOf(task),
      }));
    this.unplaced = [...this.pieces];
    this.costs = new CostMemo(this.pieces.length);
  }

  conflict(a: Piece<Task, Worker>, b: Piece<Task, Worker>): boolean {
    if (a.conflicts[b.index] === UNKNOWN) {
      const answer = this.problem.conflict(a.task, b.task) ? CONFLICTING : COMPATIBLE;
      a.conflicts[b.index] = b.conflicts[a.index] = answer;
    }
    return a.conflicts[b.index] === CONFLICTING;
  }

  fits(piece: Piece<Task, Worker>, lane: Lane<Task, Worker>): boolean {
    if (lane.pieces.some((other) => this.conflict(piece, other))) return false;
    return !piece.crowds || this.crowdedOut(piece, lane.worker, lane.pieces).length === 0;
  }

  blockers(piece: Piece<Task, Worker>, lane: Lane<Task, Worker>): Piece<Task, Worker>[] {
    const conflicting = lane.pieces.filter((other) => this.conflict(piece, other));
    if (!piece.crowds) return conflicting;
    const rest = lane.pieces.filter((other) => !conflicting.includes(other));
    return [...conflicting, ...this.crowdedOut(piece, lane.worker, rest)];
  }

  crowdedOut(
    piece: Piece<Task, Worker>,
    worker: Worker,
    others: readonly Piece<Task, Worker>[],
  ): Piece<Task, Worker>[] {
    const crowd = others.filter((other) => other.crowds && other !== piece);
    if (crowd.length === 0) return crowd;
    const tasks = crowd.map((other) => other.task);
    const out = this.problem.crowding?.crowdedOut(piece.task, worker, tasks) ?? [];
    return crowd.filter((other) => out.includes(other.task));
  }

  /** What the piece adds to the lane's cost, whether or not it is there now. */
  costIn(piece: Piece<Task, Worker>, lane: Lane<Task, Worker>): number {
    const key = lane.mark + (piece.lane === lane ? 1 : 2) * piece.mark;
    const known = this.costs.get(key);
    if (known !== undefined) return known;
    const others = lane.pieces.filter((other) => other !== piece).map((other) => other.task);
    return this.costs.set(key, this.problem.addedCost(piece.task, lane.worker, others));
  }

  /** To a lane where it fits, or off the board. */
  move(piece: Piece<Task, Worker>, lane: Lane<Task, Worker> | null): void {
    removeFrom(piece.lane?.pieces ?? this.unplaced, piece);
    (lane?.pieces ?? this.unplaced).push(piece);
    if (piece.lane) {
      this.covered -= piece.weight;
      piece.lane.mark -= piece.mark;
    }
    if (lane) {
      this.covered += piece.weight;
      lane.mark += piece.mark;
    }
    piece.lane = lane;
  }

  layout(): Layout<Task, Worker> {
    return this.pieces.map((piece) => piece.lane);
  }

  restore(layout: Layout<Task, Worker>): void {
    for (const piece of this.pieces) this.move(piece, layout[piece.index] ?? null);
  }

  assignment(): Map<Task, Worker> {
    return new Map(this.pieces.flatMap(({ task, lane }) => (lane ? [[task, lane.worker]] : [])));
  }
}

function removeFrom<Item>(items: Item[], item: Item): void {
  const index = items.lastIndexOf(item);
  const last = items.pop();
  if (last !== undefined && last !== item) items[index] = last;
}
