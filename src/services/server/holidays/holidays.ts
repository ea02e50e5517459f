import type { HolidayYear } from '#types/holidays/holiday';
import { lunarHolidays } from '#shared/holidays/dates';
import {
  type HolidayChoices,
  holidaysOfYear,
  holidayTest,
  type IsHoliday,
} from '#lib/holidays/calendar';
import { monthOf } from '#lib/time/month';
import { addDays } from '#lib/time/vietnam-time';
import { record } from '../core/history';
import { command, useCase } from '../core/use-case';
import { toFlag } from '../database/columns';
import type { Db } from '../database/database';
import { executeTogether } from '../database/together';
import { markPay } from '../sessions/pay-marks';

export async function loadHolidayChoices(db: Db): Promise<HolidayChoices> {
  const [days, [proposals]] = await executeTogether(
    db,
    db.selectFrom('holidays').selectAll(),
    db.selectFrom('holidayProposals').selectAll(),
  );
  return {
    proposedFrom: proposals?.fromDay ?? null,
    days: days.map((row) => ({ ...row, counts: row.counts === 1 })),
  };
}

export async function loadHolidays(db: Db): Promise<IsHoliday> {
  return holidayTest(await loadHolidayChoices(db));
}

async function readYear(db: Db, year: number): Promise<HolidayYear> {
  const days = holidaysOfYear(year, await loadHolidayChoices(db));
  return { year, hasLunarDays: year in lunarHolidays, days };
}

export const getHolidays = useCase('getHolidays', ({ db }, { query }) =>
  readYear(db, Number(query.year)),
);

export const setHoliday = command('setHoliday', {
  async run(context, { params: { day }, body }) {
    const choice = { counts: toFlag(body.counts), name: body.name };
    await context.db
      .insertInto('holidays')
      .values({ day, ...choice })
      .onConflict((conflict) => conflict.column('day').doUpdateSet(choice))
      .execute();
    // A night shift from the day before reaches into it.
    await markPay(context, null, monthOf(addDays(day, -1)));
    const action = body.counts ? 'holiday_added' : 'holiday_removed';
    await record(context, { action, subjectId: 'company', facts: { day } });
    return day;
  },
  answer: ({ db }, day) => readYear(db, Number(day.slice(0, 4))),
});
