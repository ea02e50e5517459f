import { inject, type Signal } from '@angular/core';
import type { CalendarQuery, CalendarSummary } from '#types/calendar/calendar';
import { getCalendarSummary } from '#types/contract/calendar';
import { Api } from '#services/device/api/api';
import { injectLoader, type Loader } from '#interfaces/app/ui/loading/loader';
import { Desk, DESK_POLL } from './desk';

export function injectSummary(query: Signal<CalendarQuery>): Loader<CalendarSummary> {
  const api = inject(Api);
  const desk = inject(Desk);
  return injectLoader(() => {
    desk.follow();
    return api.call(getCalendarSummary, { query: query() });
  }, DESK_POLL);
}
