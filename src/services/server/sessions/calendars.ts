import type { SelectQueryBuilder } from 'kysely';
import type { DayRange } from '#types/leave/leave';
import type { NurseProfile } from '#types/nurses/nurse';
import type { Booking, Calendar } from '#lib/booking/assessment';
import { slotOf } from '#lib/booking/bookings';
import { byStart, reachOf } from '#lib/booking/route';
import { distinct, groupBy } from '#lib/core/collections';
import type { RosterEntry } from '#lib/planner/staff';
import { isBusy } from '#lib/sessions/status';
import { dayOf, type Span } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables/index';
import { executeTogether } from '../database/together';
import { LONGEST_SESSION } from './conditions';

export type Staff = Pick<
  NurseProfile,
  'userId' | 'fullName' | 'active' | 'districts' | 'skills' | 'availableDays' | 'availableHours'
>;
type Leave = DayRange & { nurseId: string };
type Block = { nurseId: string; customerId: string };

/** The time that bears on these bookings. With no session, none does. */
function spanAround(bookings: readonly Booking[]): Span {
  const [first = { start: 0, end: 0 }, ...rest] = bookings.flatMap(({ slots }) =>
    slots.map(reachOf),
  );
  return rest.reduce(
    (all, { start, end }) => ({ start: Math.min(all.start, start), end: Math.max(all.end, end) }),
    first,
  );
}

export function selectLeaveAround(
  db: Db,
  bookings: readonly Booking[],
): SelectQueryBuilder<Tables, 'leave', Leave> {
  const { start, end } = spanAround(bookings);
  return db
    .selectFrom('leave')
    .select(['nurseId', 'firstDay', 'lastDay'])
    .where('lastDay', '>=', dayOf(start))
    .where('firstDay', '<=', dayOf(end));
}

export function selectBlocksAt(
  db: Db,
  customers: readonly { customerId: string }[],
): SelectQueryBuilder<Tables, 'blocks', Block> {
  const customerIds = distinct(customers.map(({ customerId }) => customerId));
  return db
    .selectFrom('blocks')
    .select(['nurseId', 'customerId'])
    .where('customerId', 'in', customerIds);
}

export function toRoster(nurses: readonly Staff[], leave: Leave[], blocks: Block[]): RosterEntry[] {
  const leaveOf = groupBy(leave, (days) => days.nurseId);
  const blocksOf = groupBy(blocks, (block) => block.nurseId);
  return nurses.map((nurse) => ({
    nurseId: nurse.userId,
    fullName: nurse.fullName,
    active: nurse.active,
    districts: nurse.districts,
    skills: nurse.skills,
    availableDays: nurse.availableDays,
    availableHours: nurse.availableHours,
    leave: leaveOf.get(nurse.userId) ?? [],
    blockedAt: blocksOf.get(nurse.userId)?.map((block) => block.customerId) ?? [],
  }));
}

/** All that `assess` needs to know of each nurse for these bookings, by her id. */
export async function loadCalendars(
  db: Db,
  nurses: readonly Staff[],
  bookings: readonly Booking[],
): Promise<Map<string, Calendar>> {
  const nurseIds = nurses.map((nurse) => nurse.userId);
  const { start, end } = spanAround(bookings);
  const [sessions, leave, blocks] = await executeTogether(
    db,
    db
      .selectFrom('sessions')
      .innerJoin('customers', 'customers.id', 'sessions.customerId')
      .select(['sessions.id', 'customerId', 'sessions.nurseId', 'sessions.status'])
      .select(['startAt', 'endAt', 'lat', 'lng', 'ward', 'district', 'formerPlace'])
      .where('sessions.nurseId', 'in', nurseIds)
      .where('startAt', '>', start - LONGEST_SESSION)
      .where('startAt', '<', end),
    selectLeaveAround(db, bookings).where('nurseId', 'in', nurseIds),
    selectBlocksAt(db, bookings),
  );
  const sessionsOf = groupBy(sessions.filter(isBusy), (session) => session.nurseId);
  return new Map(
    toRoster(nurses, leave, blocks).map((nurse) => {
      const slots = (sessionsOf.get(nurse.nurseId) ?? []).map((row) =>
        slotOf(row, row.formerPlace ? fromJson(row.formerPlace) : row),
      );
      return [nurse.nurseId, { ...nurse, slots: slots.sort(byStart) }];
    }),
  );
}
