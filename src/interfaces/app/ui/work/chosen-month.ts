import { computed, inject, type Signal } from '@angular/core';
import { monthOf } from '#lib/desk/reports/month';
import { Clock } from '#services/device/clock';
import { Month } from '#types/desk/work-report';

/** The month that the address names, or this one. */
export function injectChosenMonth(inAddress: Signal<string | undefined>): Signal<string> {
  const clock = inject(Clock);
  return computed(() => Month.safeParse(inAddress()).data ?? monthOf(clock.today()));
}
