import { computed, effect, inject, type Signal } from '@angular/core';
import { alertMessages } from '#shared/messages/care/alerts';
import { MINUTE } from '#lib/time/vietnam-time';
import { Chime } from '#services/device/platform/chime';
import { Lifecycle } from '#services/device/platform/lifecycle';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const RING_AGAIN_MS = 2 * MINUTE;

/** Rings for each new urgent alert and while any is open, and counts them in a hidden tab's title. */
export function callForAttention(alertIds: Signal<string[]>): void {
  const chime = inject(Chime);
  const visible = inject(Lifecycle).visible;
  const t = injectMessages(alertMessages);
  const count = computed(() => alertIds().length);
  const heard = new Set<string>();

  effect(() => {
    if (alertIds().some((id) => !heard.has(id))) chime.ring();
    for (const id of alertIds()) heard.add(id);
  });

  effect((onCleanup) => {
    if (count() === 0) return;
    const timer = setInterval(() => chime.ring(), RING_AGAIN_MS);
    onCleanup(() => clearInterval(timer));
  });

  effect((onCleanup) => {
    if (visible() || count() === 0) return;
    const usual = document.title;
    const urgent = t().urgentCount(count());
    document.title = urgent;
    onCleanup(() => {
      if (document.title === urgent) document.title = usual;
    });
  });
}
