import { groupBy } from '#lib/core/collections';
import { busyStretches, type Stop } from '#lib/planner/route';
import { type Nurse, type RosterEntry, toNurse } from '#lib/planner/staff';
import { dayOf, type Span } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import { LONGEST_SESSION } from '../sessions/conditions';
import { loadStops } from './stops';

const columns = ['userId', 'fullName', 'active', 'districts', 'skills', 'availableDays'] as const;

/** Everyone, or those named, by given name, with the leave that could touch these visits. */
export async function listNurses(
  db: Db,
  slots: readonly Stop[],
  nurseIds?: readonly string[],
): Promise<RosterEntry[]> {
  const everyone = db.selectFrom('nurses').select(columns).orderBy('sortName').orderBy('userId');
  const rows = await (nurseIds ? everyone.where('userId', 'in', nurseIds) : everyone).execute();
  const leaveOf = groupBy(await leaveAround(db, slots), (days) => days.nurseId);
  return rows.map((row) => ({
    nurseId: row.userId,
    fullName: row.fullName,
    active: row.active === 1,
    districts: fromJson(row.districts),
    skills: fromJson(row.skills),
    availableDays: fromJson(row.availableDays),
    leave: leaveOf.get(row.userId) ?? [],
  }));
}

async function leaveAround(
  db: Db,
  slots: readonly Stop[],
): Promise<{ nurseId: string; firstDay: string; lastDay: string }[]> {
  if (slots.length === 0) return [];
  const firstStart = slots.reduce((first, slot) => Math.min(first, slot.start), Infinity);
  return db
    .selectFrom('leave')
    .select(['nurseId', 'firstDay', 'lastDay'])
    .where('lastDay', '>=', dayOf(firstStart))
    .execute();
}

/** Far enough apart that loading around two of them never finds one session twice. */
export function spansToLoad(slots: readonly Stop[]): Span[] {
  return busyStretches(slots, 2 * LONGEST_SESSION);
}

/** With what each has in those spans apart from the `vacated` sessions. */
export async function withCalendars(
  db: Db,
  nurses: readonly RosterEntry[],
  spans: readonly Span[],
  vacated: readonly string[] = [],
): Promise<Nurse[]> {
  const nurseIds = nurses.map((nurse) => nurse.nurseId);
  const loaded = [];
  for (const span of spans) loaded.push(await loadStops(db, { nurseIds, span, vacated }));
  const stopsOf = groupBy(loaded.flat(), (row) => row.nurseId);
  return nurses.map((nurse) =>
    toNurse(nurse, stopsOf.get(nurse.nurseId)?.flatMap((row) => row.stops) ?? []),
  );
}
