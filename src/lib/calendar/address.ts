import * as z from 'zod/mini';
import { CalendarFilter, type CalendarQuery } from '#types/calendar/calendar';
import { Day } from '#types/core/fields';
import type { DayRange } from '#types/leave/leave';
import { holdsDay } from '../leave/days';
import { addDays, dayOf, toIso } from '../time/vietnam-time';
import { mondayOf } from '../time/week';

export const calendarViews = ['day', 'week', 'list'] as const;
export type CalendarView = (typeof calendarViews)[number];

const Address = z.partial(z.extend(CalendarFilter, { day: Day, view: z.enum(calendarViews) }));

/** What the calendar keeps in its address, so that Back, reload and a pasted link all show the same. */
export type CalendarAddress = z.infer<typeof Address>;

/** A part that makes no sense is left out, and the rest still holds. */
export function readAddress(parameters: Record<string, unknown>): CalendarAddress {
  return Object.entries(parameters).reduce<CalendarAddress>(
    (address, [name, value]) => ({ ...address, ...Address.safeParse({ [name]: value }).data }),
    {},
  );
}

export function daysShown(day: string, view: CalendarView): DayRange {
  if (view !== 'week') return { firstDay: day, lastDay: day };
  const firstDay = mondayOf(day);
  return { firstDay, lastDay: addDays(firstDay, 6) };
}

export function isFiltered({ nurseId, district, service, state }: CalendarFilter): boolean {
  return Boolean(nurseId ?? district ?? service ?? state);
}

/** A list that holds the present opens there, unless one state is asked for, such as the missed. */
export function listStart(query: CalendarQuery, now: number): string | undefined {
  return !query.state && holdsDay(query, dayOf(now)) ? toIso(now) : undefined;
}
