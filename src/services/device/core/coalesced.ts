/**
 * Wraps a task so that it never runs twice at once. Callers that arrive during a run share the next
 * one, since the present run may have missed what they came for.
 */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  function begin(): Promise<void> {
    next = null;
    return task();
  }
  return () => (next ??= last = last.then(begin, begin));
}
