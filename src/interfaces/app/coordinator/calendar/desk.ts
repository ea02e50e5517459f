import { BreakpointObserver } from '@angular/cdk/layout';
import { inject, Injectable, signal, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { map } from 'rxjs';
import { Attention } from '#services/device/attention/attention';

/** How often the visits on screen are fetched again. */
export const DESK_POLL = { everyMs: 10_000 };

/** Lets everything on the desk show a change at once, wherever on it the change was made. */
@Injectable({ providedIn: 'root' })
export class Desk {
  private readonly attention = inject(Attention);
  private readonly changes = signal(0);

  /** Called in a loader, it makes that load again after each change. */
  follow(): void {
    this.changes();
  }

  async refreshAfter(change: Promise<unknown>): Promise<void> {
    if (await change) await this.reload();
  }

  async reload(): Promise<void> {
    this.changes.update((count) => count + 1);
    await this.attention.reload();
  }
}

/** False where a timeline would be too cramped, and visits are listed instead. */
export function injectRoomForLanes(): Signal<boolean> {
  const widths = inject(BreakpointObserver).observe('(min-width: 992px)');
  return toSignal(widths.pipe(map(({ matches }) => matches)), { requireSync: true });
}
