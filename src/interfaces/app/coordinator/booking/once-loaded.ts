import { effect, signal, type Signal, untracked } from '@angular/core';

/** Fills a form from the first answer only, since a reload must keep what was typed. True once done. */
export function onceLoaded<Value>(
  loaded: () => Value | undefined,
  fill: (value: Value) => void,
): Signal<boolean> {
  const filled = signal(false);
  effect(() => {
    const value = loaded();
    if (value === undefined || untracked(filled)) return;
    untracked(() => fill(value));
    filled.set(true);
  });
  return filled;
}
