import { sql } from 'kysely';
import type { Agenda, TakenSession } from '#types/agenda/agenda';
import { type Days, daysAround } from '#lib/agenda/window';
import { DAY, dayOf, MINUTE, spanOfDays, toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { maySeeCustomer } from '../customers/access';
import type { Flag } from '../database/columns';
import { loadLeave } from '../leave/leave';
import { readProfile } from '../nurses/profiles';
import { LONGEST_SESSION } from '../sessions/conditions';
import { loadOwnHeldReports, type OwnHeldReports } from './held-reports';

const TAKEN_DAYS = 3;

export interface CustomerRevision {
  id: string;
  revision: number;

  erasedAt: number | null;
  visible: Flag;
}

/**
 * The small parts of an agenda, and a revision for each family in place of the large ones. It
 * changes whenever the agenda would, and none of its queries reads further back than the window.
 */
export interface Outline
  extends Pick<Agenda, 'epoch' | 'profile' | 'leave' | 'taken'>, OwnHeldReports {
  days: Days;
  customers: CustomerRevision[];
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
    customers: actor.active ? await loadCustomers(context, days) : [],
    taken: actor.active ? await loadTaken(context) : [],
    ...(await loadOwnHeldReports(context)),
  };
}

/** The customers that she visits on those days, and those still in her care. */
function loadCustomers(context: Context, { firstDay, lastDay }: Days): Promise<CustomerRevision[]> {
  const { db, actor } = context;
  const { start, end } = spanOfDays(firstDay, lastDay);
  const ids = sql<string>`(
    select "customerId" from sessions
    where "nurseId" = ${actor.id} and "startAt" > ${start - LONGEST_SESSION} and "startAt" < ${end}
    union select id from customers where "nurseId" = ${actor.id} and status in ('open', 'active')
  )`;
  return db
    .selectFrom('customers')
    .select(['id', 'revision', 'erasedAt'])
    .select(sql<Flag>`case when ${maySeeCustomer(context)} then 1 else 0 end`.as('visible'))
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
}

async function loadTaken({ db, actor, now }: Context): Promise<TakenSession[]> {
  const since = spanOfDays(dayOf(now)).start - TAKEN_DAYS * DAY;
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'sessions.nurseId', 'sessions.service', 'district'])
    .select(['startAt', 'endAt', 'changedAt'])
    .where('previousNurseId', '=', actor.id)
    .where('changedAt', '>', since)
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
