/** Runs `task` for each call, each run after the one before, so that the last state wins. */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(task, task));
}
