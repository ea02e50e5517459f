/** Give tasks to workers: first cover the most weight, then spend the least. */
export interface Problem<Task, Worker> {
  tasks: readonly Task[];
  /** A positive whole number. */
  weightOf(task: Task): number;
  candidatesOf(task: Task): readonly Worker[];
  /** Whether no worker can have both. */
  conflict(a: Task, b: Task): boolean;
  /** A limit that only several tasks together can pass, such as on shifts in a row. */
  crowding?: {
    appliesTo(task: Task): boolean;
    /** Those of `others`, which conflict with nothing, that the worker must give up for the task. */
    crowdedOut(task: Task, worker: Worker, others: readonly Task[]): Task[];
  };
  /** What the task adds to the cost of a worker who also has `others`, in any order. */
  addedCost(task: Task, worker: Worker, others: readonly Task[]): number;
}

export interface Budget {
  seed: number;
  /** How much of the allowed time has gone, from 0 up. The search ends at 1. */
  spent: () => number;
}

/** The stretch of a budget between two of its shares, as a budget of its own. */
export function partOf({ seed, spent }: Budget, from: number, to: number): Budget {
  return { seed, spent: () => (from < to ? (spent() - from) / (to - from) : 1) };
}
