import { computed, effect, ElementRef, inject, linkedSignal, type Signal } from '@angular/core';

/**
 * False until the calling component has been seen, and again for a moment when `showing` changes.
 * What lies folded away or below the first screenful waits for it, so that a slow phone answers a
 * tap with the top of the page.
 */
export function injectPainted(showing: () => unknown = () => undefined): Signal<boolean> {
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const painted = linkedSignal({ source: computed(showing), computation: () => false });
  effect((onCleanup) => {
    if (painted()) return;
    let seen = false;
    let frame = requestAnimationFrame(function look() {
      // Angular draws the rest after this frame, which shows what the last one revealed.
      if (seen) return painted.set(true);
      seen = !host.closest('.ion-page-invisible');
      frame = requestAnimationFrame(look);
    });
    onCleanup(() => cancelAnimationFrame(frame));
  });
  return painted.asReadonly();
}
