import { effect, signal, type Signal, untracked } from '@angular/core';
import { ApiFailure, isRefusal } from '#services/device/api/api-failure';
import { poll, type PollOptions } from '#services/device/core/polling';
import { injectPageShown } from '../page/page-shown';

/** What `app-load-state` needs to know. */
export interface Loadable {
  readonly value: Signal<unknown>;
  readonly loading: Signal<boolean>;
  readonly failure: Signal<unknown>;
  reload(): Promise<void>;
}

export interface Loader<Value> extends Loadable {
  /** Undefined until the first answer. It stays on screen while the next one loads. */
  readonly value: Signal<Value | undefined>;
  /** Shows a save's answer without another request. */
  set(value: Value): void;
}

/**
 * Server data for a screen. It loads again when a signal that `load` read before its first `await`
 * changes, when the page is returned to, on resume and on reconnection. The latest request wins.
 */
export function injectLoader<Value>(
  load: () => Promise<Value>,
  options: PollOptions = {},
): Loader<Value> {
  const value = signal<Value | undefined>(undefined);
  const loading = signal(true);
  const failure = signal<unknown>(undefined);
  let latest = 0;
  /** The value on screen answers an earlier question, such as another search. */
  let outdated = false;

  function settle(answer: Value | undefined, error?: unknown): void {
    latest++;
    outdated = false;
    value.set(answer);
    failure.set(error);
    loading.set(false);
  }

  async function reload(): Promise<void> {
    const request = ++latest;
    loading.set(true);
    try {
      const answer = await load();
      if (request === latest) settle(answer);
    } catch (error) {
      if (!(error instanceof ApiFailure)) reportError(error);
      if (request === latest) settle(outdated || isRefusal(error) ? undefined : value(), error);
    }
  }

  effect(() => {
    outdated = true;
    void reload();
  });
  const shown = injectPageShown(() => void untracked(reload));
  poll(async () => shown() && untracked(reload), options);

  return { value, loading, failure, reload: () => untracked(reload), set: settle };
}
