import * as z from 'zod/mini';
import { CalendarFilter } from '#types/desk/calendar';
import { Day } from '#types/fields';
import type { DayRange } from '#types/people/leave';
import { addDays } from '../../time/vietnam-time';
import { mondayOf } from '../../time/week';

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
