import type { DayWork, NurseMonth, NurseWork, WorkSummary } from '#types/work/work-summary';
import { daysOfMonth, spanOfMonth } from '#lib/time/month';
import { dayOf, spanOfDays, toIso } from '#lib/time/vietnam-time';
import {
  bookedMinutes,
  countSession,
  isLateSynced,
  minutesLate,
  noWork,
  Tally,
  workedColumns,
} from '#lib/work/totals';
import { letOthersIn } from '../core/pacing';
import { found } from '../core/refusal';
import type { Db } from '../database/database';
import { loadHolidays } from '../holidays/holidays';
import { loadNurses } from '../nurses/directory';

async function listNurses(db: Db, tallies: Map<string | null, Tally>): Promise<NurseWork[]> {
  const nobody = { userId: null, fullName: null };
  return [...(await loadNurses(db)).values(), nobody].flatMap(({ userId, fullName }) => {
    const tally = tallies.get(userId);
    return tally
      ? { nurseId: userId, nurseName: fullName, ...tally.totals, services: tally.services() }
      : [];
  });
}

/** A day at a time, so that a large company's month never holds up other requests. */
export async function tallyMonth(db: Db, month: string): Promise<WorkSummary> {
  const isHoliday = await loadHolidays(db);
  const company = new Tally();
  const byNurse = new Map<string | null, Tally>();
  const days: DayWork[] = [];
  for (const day of daysOfMonth(month)) {
    const { start, end } = spanOfDays(day);
    const sessions = await db
      .selectFrom('sessions')
      .select(workedColumns)
      .where('startAt', '>=', start)
      .where('startAt', '<', end)
      .execute();
    const totals = { ...noWork(), day, isHoliday: isHoliday(day) };
    for (const session of sessions) {
      const hers = byNurse.get(session.nurseId) ?? new Tally();
      byNurse.set(session.nurseId, hers);
      hers.add(session, totals.isHoliday);
      company.add(session, totals.isHoliday);
      countSession(totals, session, totals.isHoliday);
    }
    days.push(totals);
    await letOthersIn();
  }
  const nurses = await listNurses(db, byNurse);
  return { month, totals: company.totals, services: company.services(), days, nurses };
}

/** With a null `nurseId`, the sessions that nobody had. */
export async function tallyNurse(
  db: Db,
  month: string,
  nurseId: string | null,
): Promise<NurseMonth> {
  const nurse = db.selectFrom('nurses').select('fullName').where('userId', '=', nurseId);
  const nurseName = nurseId === null ? null : found(await nurse.executeTakeFirst()).fullName;
  const { start, end } = spanOfMonth(month);
  const isHoliday = await loadHolidays(db);
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(workedColumns.map((column) => `sessions.${column}` as const))
    .select(['sessions.id', 'motherName'])
    .where('sessions.nurseId', nurseId === null ? 'is' : '=', nurseId)
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .orderBy('startAt')
    .execute();

  const tally = new Tally();
  const sessions = rows.map((row) => {
    const holiday = isHoliday(dayOf(row.startAt));
    tally.add(row, holiday);
    return {
      id: row.id,
      customerName: row.motherName,
      service: row.service,
      startAt: toIso(row.startAt),
      durationMin: bookedMinutes(row),
      status: row.status,
      lateMin: minutesLate(row),
      lateSynced: isLateSynced(row),
      holiday,
    };
  });
  return { month, nurseName, totals: tally.totals, services: tally.services(), sessions };
}
