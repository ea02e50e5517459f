import { inject, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { exhaustMap, filter, interval, merge, NEVER } from 'rxjs';
import { ApiFailure } from '../api/api-failure';
import { Lifecycle } from '../platform/lifecycle';
import { Connectivity } from './connectivity';

export const USUAL_POLL_MS = 30_000;

export interface PollOptions {
  /** Without it, only a resume or a reconnection refreshes. */
  everyMs?: number;
  /** Goes on in a hidden tab. */
  whileHidden?: boolean;
}

/**
 * Refreshes on a timer, on resume and on reconnection, never twice at once, until the caller is
 * destroyed. The first load is the caller's own. Call it in an injection context.
 */
export function poll(refresh: () => Promise<unknown>, options: PollOptions = {}): void {
  const lifecycle = inject(Lifecycle);
  const timer = options.everyMs ? interval(options.everyMs) : NEVER;
  merge(timer, lifecycle.resumed, inject(Connectivity).reconnected)
    .pipe(
      filter(() => options.whileHidden || untracked(lifecycle.visible)),
      exhaustMap(() => quietly(refresh())),
      takeUntilDestroyed(),
    )
    .subscribe();
}

/** For a background request that will be tried again anyway. A bug is still reported. */
export async function quietly(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!(error instanceof ApiFailure)) reportError(error);
  }
}
