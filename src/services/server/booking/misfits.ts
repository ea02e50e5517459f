import type { SelectQueryBuilder } from 'kysely';
import type { Obstacle } from '#types/booking/obstacle';
import {
  assess,
  type Booking,
  type Calendar,
  type Finding,
  slotsOf,
} from '#lib/booking/assessment';
import { bookingsOf, type SessionToStaff, vacating } from '#lib/booking/bookings';
import { chunked, distinct, groupBy } from '#lib/core/collections';
import type { Place } from '#lib/places/point';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import { command } from '../core/use-case';
import { ROWS_PER_INSERT } from '../database/columns';
import type { Tables } from '../database/tables/index';
import { toProfile } from '../nurses/profiles';
import { loadCalendars } from '../sessions/calendars';
import { stillToDo } from '../sessions/conditions';
import { lockSchedule, sessionIn } from '../sessions/schedule';

// A misfit is an obstacle that arose after the booking. One that a person overruled is not.

type Assigned = SessionToStaff & Place & { nurseId: string | null };

/** One nurse's sessions at one customer, in the terms of `assess`. */
export interface Engagement {
  sessions: Assigned[];
  calendar: Calendar;
  bookings: Booking[];
}

export function selectAssigned({
  db,
  now,
}: Work): SelectQueryBuilder<Tables, 'sessions' | 'customers', Assigned> {
  return db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'customerId', 'sessions.nurseId', 'sessions.service'])
    .select(['startAt', 'endAt', 'lat', 'lng', 'ward', 'district'])
    .where('sessions.nurseId', 'is not', null)
    .where(stillToDo(now));
}

export async function loadEngagements({ db }: Work, assigned: Assigned[]): Promise<Engagement[]> {
  if (assigned.length === 0) return [];
  const groups = [...groupBy(assigned, (row) => `${row.nurseId} ${row.customerId}`).values()].map(
    (sessions) => ({ sessions, bookings: bookingsOf(sessions, () => found(sessions[0])) }),
  );
  const nurses = await db
    .selectFrom('nurses')
    .selectAll()
    .where('userId', 'in', distinct(assigned.map((row) => row.nurseId)))
    .execute();
  const bookings = groups.flatMap((group) => group.bookings);
  const calendars = await loadCalendars(db, nurses.map(toProfile), bookings);
  return groups.map((group) => {
    const calendar = found(calendars.get(found(group.sessions[0]?.nurseId)));
    return { ...group, calendar: vacating(calendar, new Set(group.sessions.map(({ id }) => id))) };
  });
}

interface SessionFinding {
  sessionId: string;
  obstacle: Obstacle;
  finding: Finding;
}

export function findingsIn({ calendar, bookings }: Engagement): SessionFinding[] {
  return [...assess(calendar, bookings)].flatMap((finding) =>
    slotsOf(finding).map(({ sessionId }) => ({ sessionId, obstacle: finding.code, finding })),
  );
}

/** A ride that was tight before is news again when it has grown. */
function isNoWorse(now: SessionFinding, was: SessionFinding): boolean {
  if (now.sessionId !== was.sessionId || now.obstacle !== was.obstacle) return false;
  const shortfall = ({ finding }: SessionFinding): number =>
    finding.code === 'ride' ? finding.rideMin - finding.gapMin : 0;
  return shortfall(now) <= shortfall(was);
}

/** After a change to a customer or a nurse. `formerly` gives what was different before it. */
export async function noteMisfits(
  work: Work,
  changed: { customerId: string } | { nurseId: string },
  formerly: (engagement: Engagement) => Partial<Engagement>,
): Promise<void> {
  const sessions = selectAssigned(work);
  const assigned = await (
    'customerId' in changed
      ? sessions.where('customerId', '=', changed.customerId)
      : sessions.where('sessions.nurseId', '=', changed.nurseId)
  ).execute();
  const misfits = (await loadEngagements(work, assigned)).flatMap((engagement) => {
    const before = findingsIn({ ...engagement, ...formerly(engagement) });
    return findingsIn(engagement)
      .filter((now) => !before.some((was) => isNoWorse(now, was)))
      .map(({ sessionId, obstacle }) => ({ sessionId, obstacle }));
  });
  for (const rows of chunked(misfits, ROWS_PER_INSERT)) {
    await work.db
      .insertInto('misfits')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function forgetMisfits({ db }: Work, sessionIds: readonly string[]): Promise<void> {
  if (sessionIds.length > 0)
    await db.deleteFrom('misfits').where('sessionId', 'in', sessionIds).execute();
}

export const keepSessions = command('keepSessions', {
  async run(context, { params: { id } }) {
    const schedule = await lockSchedule(context, { sessionIds: [id] });
    const { nurseId } = sessionIn(schedule, id);
    const hers = schedule.sessions.flatMap((row) => (row.nurseId === nurseId ? row.id : []));
    await context.db
      .deleteFrom('misfits')
      .where('sessionId', 'in', hers)
      .where('obstacle', '<>', 'blocked')
      .execute();
    return id;
  },
});
