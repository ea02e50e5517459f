import { computed, inject, type Signal } from '@angular/core';
import { syncMessages } from '#shared/messages/outbox/sync';
import { formatClock, formatNearDay } from '#lib/text/format/dates';
import { MINUTE } from '#lib/time/vietnam-time';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** When the server last confirmed the nurse's schedule, in words. */
export function injectFreshness(): Signal<string> {
  const { checkedAt } = inject(AgendaStore);
  const clock = inject(Clock);
  const language = injectLanguage();
  const t = injectMessages(syncMessages);
  return computed(() => {
    const words = t().freshness;
    const time = checkedAt();
    if (time === null) return words.never;
    const minutes = Math.floor((clock.now() - time) / MINUTE);
    if (Math.abs(minutes) <= 1) return words.justNow;
    if (minutes > 0 && minutes < 60) return words.minutesAgo(minutes);
    return words.at(formatNearDay(time, clock.today(), language()), formatClock(time));
  });
}
