import * as z from 'zod/mini';
import { Day } from '../core/fields';
import { HolidayChoice, HolidayYear } from '../holidays/holiday';
import { operation } from './operation';

export const getHolidays = operation({
  summary: 'A year’s public holidays: those proposed, and the company’s own choices',
  method: 'GET',
  path: '/holidays',
  roles: ['coordinator'],
  query: z.object({ year: z.string().check(z.regex(/^(?:19|2[01])\d\d$/)) }),
  response: HolidayYear,
});

export const setHoliday = operation({
  summary: 'Say whether a day, past or coming, is a public holiday',
  method: 'PUT',
  path: '/holidays/:day',
  roles: ['coordinator'],
  ownersOnly: true,
  params: z.object({ day: Day }),
  body: HolidayChoice,
  response: HolidayYear,
});
