import { type Expression, sql } from 'kysely';
import { type Days, daysAround } from '#lib/agenda/window';
import { DAY, dayOf, MINUTE, spanOfDays, toIso } from '#lib/time/vietnam-time';
import type { Agenda, TakenSession } from '#types/agenda/agenda';
import { LONGEST_SESSION } from '../sessions/booking/calendars';
import type { Context } from '../core/context';
import { maySeeCustomer } from '../customers/access';
import type { Flag } from '../database/columns';
import { loadLeave } from '../people/leave/leave';
import { readProfile } from '../people/nurses/profiles';
import { loadReviews, type Reviews } from './reviews';

const TAKEN_DAYS = 3;

interface Family {
  id: string;
  revision: number;
  version: number;
  erasedAt: number | null;
  visible: Flag;
}

/**
 * The small parts of an agenda, and a revision for each family in place of the large ones. It
 * changes whenever the agenda would, and none of its queries reads further back than the window.
 */
export interface Outline extends Pick<Agenda, 'epoch' | 'profile' | 'leave' | 'taken'>, Reviews {
  days: Days;
  families: Family[];
}

export async function loadOutline(context: Context): Promise<Outline> {
  const { db, actor, now } = context;
  const days = daysAround(now);
  const { epoch } = await db.selectFrom('company').select('epoch').executeTakeFirstOrThrow();
  return {
    epoch,
    days,
    profile: await readProfile(context, actor.id),
    leave: await loadLeave(db, actor.id, days.firstDay),
    families: actor.active ? await loadFamilies(context, days) : [],
    taken: actor.active ? await loadTaken(context) : [],
    ...(await loadReviews(context)),
  };
}

/** The families that she visits on those days, and those still in her care. */
function familyIds(nurseId: string, { firstDay, lastDay }: Days): Expression<string> {
  const { start, end } = spanOfDays(firstDay, lastDay);
  return sql`(
    select "customerId" from sessions
    where "nurseId" = ${nurseId} and "startAt" > ${start - LONGEST_SESSION} and "startAt" < ${end}
    union
    select id from customers where "nurseId" = ${nurseId} and status in ('open', 'active')
  )`;
}

function loadFamilies(context: Context, days: Days): Promise<Family[]> {
  return context.db
    .selectFrom('customers')
    .select(['id', 'revision', 'version', 'erasedAt'])
    .select(sql<Flag>`case when ${maySeeCustomer(context)} then 1 else 0 end`.as('visible'))
    .where('id', 'in', familyIds(context.actor.id, days))
    .orderBy('id')
    .execute();
}

async function loadTaken({ db, actor, now }: Context): Promise<TakenSession[]> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'sessions.nurseId', 'sessions.service', 'district'])
    .select(['startAt', 'endAt', 'changedAt'])
    .where('previousNurseId', '=', actor.id)
    .where('changedAt', '>', spanOfDays(dayOf(now)).start - TAKEN_DAYS * DAY)
    .orderBy('startAt')
    .orderBy('sessions.id')
    .execute();
  return rows
    .filter((row) => row.nurseId !== actor.id)
    .map(({ id, service, district, startAt, endAt, changedAt }) => ({
      id,
      service,
      district,
      startAt: toIso(startAt),
      durationMin: (endAt - startAt) / MINUTE,
      takenAt: toIso(changedAt ?? now),
    }));
}
