import type { Booking } from '#lib/booking/assessment';
import type { Stop } from '#lib/booking/route';
import { groupBy } from '#lib/core/collections';
import { busyStretches } from '#lib/planner/route';
import { type Nurse, type RosterEntry, toNurse } from '#lib/planner/staff';
import type { Span } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import { executeTogether } from '../database/together';
import { selectBlocksAt, selectLeaveAround, toRoster } from '../sessions/calendars';
import { LONGEST_SESSION } from '../sessions/conditions';
import { loadStops } from './stops';

/** Everyone, or those named, by given name, with the leave and blocks that bear on these bookings. */
export async function listNurses(
  db: Db,
  bookings: readonly Booking[],
  nurseIds?: readonly string[],
): Promise<RosterEntry[]> {
  const everyone = db
    .selectFrom('nurses')
    .select(['userId', 'fullName', 'active', 'districts', 'skills'])
    .select(['availableDays', 'availableHours'])
    .orderBy('sortName')
    .orderBy('userId');
  const [rows, leave, blocks] = await executeTogether(
    db,
    nurseIds ? everyone.where('userId', 'in', nurseIds) : everyone,
    selectLeaveAround(db, bookings),
    selectBlocksAt(db, bookings),
  );
  const nurses = rows.map((row) => ({
    userId: row.userId,
    fullName: row.fullName,
    active: row.active === 1,
    districts: fromJson(row.districts),
    skills: fromJson(row.skills),
    availableDays: fromJson(row.availableDays),
    availableHours: row.availableHours ? fromJson(row.availableHours) : null,
  }));
  return toRoster(nurses, leave, blocks);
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
