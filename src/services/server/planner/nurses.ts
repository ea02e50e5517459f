import { busyStretches } from '#lib/planner/route';
import { type Nurse, type RosterEntry, toNurse } from '#lib/planner/staff';
import type { Calendar, Slot } from '#lib/sessions/fit';
import type { Span } from '#lib/time/vietnam-time';
import { LONGEST_SESSION, loadCalendars } from '../booking/calendars';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { NurseRow } from '../database/tables/nurses';

const columns = ['userId', 'fullName', 'active', 'districts', 'skills', 'availableDays'] as const;

/** A nurse without her calendar. */
export type Listed = Pick<NurseRow, 'userId' | 'availableDays'> &
  Pick<RosterEntry, 'fullName' | 'active' | 'districts' | 'skills'>;

/** Everyone, or those named, in the order of their given names. */
export async function listNurses(db: Db, nurseIds?: readonly string[]): Promise<Listed[]> {
  const everyone = db.selectFrom('nurses').select(columns).orderBy('sortName').orderBy('userId');
  const rows = await (nurseIds ? everyone.where('userId', 'in', nurseIds) : everyone).execute();
  return rows.map((row) => ({
    ...row,
    active: row.active === 1,
    districts: fromJson(row.districts),
    skills: fromJson(row.skills),
  }));
}

/** Far enough apart that loading around two of them never finds one session twice. */
export function spansToLoad(slots: readonly Slot[]): Span[] {
  return busyStretches(slots, 2 * LONGEST_SESSION);
}

/** With what each has in those spans, apart from the sessions that are being given away. */
export async function withCalendars(
  db: Db,
  nurses: readonly Listed[],
  spans: readonly Span[],
  vacated: ReadonlySet<string> = new Set(),
): Promise<Nurse[]> {
  const loaded: Map<string, Calendar>[] = [];
  for (const span of spans) loaded.push(await loadCalendars(db, nurses, span));
  return nurses.map(({ userId, availableDays, ...profile }) => {
    const parts = loaded.flatMap((calendars) => calendars.get(userId) ?? []);
    return toNurse({
      ...profile,
      nurseId: userId,
      availableDays: fromJson(availableDays),
      leave: parts[0]?.leave ?? [],
      slots: parts.flatMap((part) => part.slots).filter((slot) => !vacated.has(slot.sessionId)),
    });
  });
}
