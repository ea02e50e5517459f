import * as z from 'zod/mini';
import {
  BriefSession,
  CalendarQuery,
  CalendarSummary,
  LanePage,
  MOST_LANES_FIRST,
} from '../calendar/calendar';
import { text, Time, within } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { operation } from './operation';

const ID_LENGTH = 36;

export const getCalendarSummary = operation({
  summary: 'How many visits some days hold, by state, and their closures',
  method: 'GET',
  path: '/calendar',
  roles: ['coordinator'],
  query: CalendarQuery,
  response: CalendarSummary,
});

export const listCalendarLanes = operation({
  summary: 'Nurses by given name with their visits and leave, for up to a week, from any position',
  method: 'GET',
  path: '/calendar/lanes',
  roles: ['coordinator'],
  query: z.extend(CalendarQuery, {
    offset: z.optional(z.coerce.number().check(z.int(), ...within({ min: 0, max: 1_000_000 }))),
    limit: pageFields.limit,
    /** Ids of nurses, joined by commas, whose lanes come before the others. */
    first: z.optional(text(MOST_LANES_FIRST * (ID_LENGTH + 1))),
  }),
  response: LanePage,
});

export const listCalendarVisits = operation({
  summary: 'The visits that touch some days, earliest first; with `from`, those not over by then',
  method: 'GET',
  path: '/calendar/visits',
  roles: ['coordinator'],
  query: z.extend(CalendarQuery, { from: z.optional(Time), ...pageFields }),
  response: pageOf(BriefSession),
});
