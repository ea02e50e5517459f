import { computed, inject, linkedSignal, type Signal } from '@angular/core';
import {
  type BriefSession,
  type CalendarQuery,
  type LanePage,
  NO_NURSE,
} from '#types/calendar/calendar';
import { listCalendarLanes, listCalendarVisits } from '#types/contract/calendar';
import { limits } from '#shared/limits';
import { nursesNeedingAttention } from '#lib/calendar/lane-order';
import { type Rows, rowsToFetch } from '#lib/calendar/window';
import { Api } from '#services/device/api/api';
import { Attention } from '#services/device/attention/attention';
import { injectLoader, type Loader } from '#interfaces/app/ui/loading/loader';
import { Desk, DESK_POLL } from '../desk';

/** Each answer keeps its question, so the last one is drawn truthfully while the next one loads. */
export interface LaneWindow extends LanePage {
  query: CalendarQuery;
  offset: number;
}

interface FirstNurses {
  /** The days that they were chosen for. */
  about: string | undefined;
  ids: string;
}

/** The nurses who need attention. While the lanes are `inUse`, no row changes its place. */
function injectFirstNurses(query: Signal<CalendarQuery>, inUse: Signal<boolean>): Signal<string> {
  const attention = inject(Attention);
  const first = linkedSignal({
    source: () => ({ days: query(), page: attention.value(), held: inUse() }),
    computation: ({ days, page, held }, previous?: { value: FirstNurses }): FirstNurses => {
      const about = page && `${days.firstDay} ${days.lastDay}`;
      if (held && about && about === previous?.value.about) return previous.value;
      return { about, ids: nursesNeedingAttention(page?.items ?? [], days).join() };
    },
  });
  return computed(() => first().ids);
}

/** The lanes around those in sight: a large company costs no more to show than a small one. */
export function injectLaneWindow(
  query: Signal<CalendarQuery>,
  inSight: Signal<Rows>,
  inUse: Signal<boolean>,
): Loader<LaneWindow> {
  const api = inject(Api);
  const desk = inject(Desk);
  const first = injectFirstNurses(query, inUse);
  const rows = computed(() => rowsToFetch(inSight()), {
    equal: (a, b) => a.offset === b.offset && a.limit === b.limit,
  });
  return injectLoader(async () => {
    desk.follow();
    const asked = { query: query(), offset: rows().offset };
    return {
      ...asked,
      ...(await api.call(listCalendarLanes, {
        query: { ...query(), ...rows(), first: first() || undefined },
      })),
    };
  }, DESK_POLL);
}

/** Null while the calendar shows one nurse only. */
export function injectUnassigned(query: Signal<CalendarQuery>): Loader<BriefSession[] | null> {
  const api = inject(Api);
  const desk = inject(Desk);
  return injectLoader(async () => {
    desk.follow();
    const { nurseId = NO_NURSE, ...rest } = query();
    if (nurseId !== NO_NURSE) return null;
    const request = { query: { ...rest, nurseId, limit: limits.pageSize.max } };
    return (await api.call(listCalendarVisits, request)).items;
  }, DESK_POLL);
}
