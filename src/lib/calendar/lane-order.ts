import type { AttentionItem } from '#types/attention/attention';
import { MOST_LANES_FIRST } from '#types/calendar/calendar';
import type { DayRange } from '#types/leave/leave';
import { distinct } from '../core/collections';
import { holdsDay } from '../leave/days';
import { dayOf } from '../time/vietnam-time';

/** The nurses whose sessions on some days need the desk, in the order of the attention list. */
export function nursesNeedingAttention(items: readonly AttentionItem[], days: DayRange): string[] {
  const ids = items
    .filter((item) => item.sessionId !== null && holdsDay(days, dayOf(Date.parse(item.at))))
    .map((item) =>
      'visit' in item ? item.visit.nurse?.id : 'nurse' in item ? item.nurse.id : null,
    );
  return distinct(ids).slice(0, MOST_LANES_FIRST);
}

/** Those of `first` that are among the ids, and then the rest in their own order. */
export function putFirst(ids: readonly string[], first: readonly string[]): string[] {
  return distinct([...first.filter((id) => ids.includes(id)), ...ids]);
}
