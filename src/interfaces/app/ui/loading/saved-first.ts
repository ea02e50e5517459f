import { computed } from '@angular/core';
import { isRefusal } from '#services/device/api/api-failure';
import type { PollOptions } from '#services/device/core/polling';
import { injectLoader, type Loader } from './loader';

/** A loader that shows the phone's copy until the server answers, which may be never. */
export function injectSavedFirst<Value>(
  readCopy: () => Promise<Value | undefined> | Value | undefined,
  load: () => Promise<Value>,
  options?: PollOptions,
): Loader<Value> {
  const copy = injectLoader(async () => readCopy());
  const fresh = injectLoader(load, options);
  const isSettled = (): boolean => fresh.value() !== undefined || isRefusal(fresh.failure());
  return { ...fresh, value: computed(() => (isSettled() ? fresh.value() : copy.value())) };
}
