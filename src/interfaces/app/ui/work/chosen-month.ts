import { computed, inject, type Signal } from '@angular/core';
import { Month } from '#types/work/work-summary';
import { monthOf } from '#lib/time/month';
import { Clock } from '#services/device/core/clock';

/** The month that the address names, or this one. */
export function injectChosenMonth(inAddress: Signal<string | undefined>): Signal<string> {
  const clock = inject(Clock);
  return computed(() => Month.safeParse(inAddress()).data ?? monthOf(clock.today()));
}
