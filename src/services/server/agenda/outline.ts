import { sql } from 'kysely';
import { type Days, daysAround } from '#lib/agenda/window';
import { DAY, dayOf, MINUTE, spanOfDays, toIso } from '#lib/time/vietnam-time';
import type { Agenda, TakenSession } from '#types/agenda/agenda';
import { LONGEST_SESSION } from '../sessions/booking/calendars';
import type { Context } from '../core/context';
import { isVisibleTo, type Viewer, viewerOf } from '../customers/access';
import type { Flag } from '../database/columns';
import { prepared, type Slots } from '../database/prepared';
import { loadLeave } from '../people/leave/leave';
import { readProfile } from '../people/nurses/profiles';
import { loadReviews, type Reviews } from './reviews';

const TAKEN_DAYS = 3;

export interface Family {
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

/** The families that she visits in a span, and those still in her care. */
const familiesOf = prepared(
  (db, { after, before, ...viewer }: Slots<Viewer & { after: number; before: number }>) =>
    db
      .selectFrom('customers')
      .select(['id', 'revision', 'version', 'erasedAt'])
      .select(sql<Flag>`case when ${isVisibleTo(viewer)} then 1 else 0 end`.as('visible'))
      .where(
        'id',
        'in',
        sql<string>`(
          select "customerId" from sessions
          where "nurseId" = ${viewer.viewerId} and "startAt" > ${after} and "startAt" < ${before}
          union
          select id from customers
          where "nurseId" = ${viewer.viewerId} and status in ('open', 'active')
        )`,
      )
      .orderBy('id'),
);

function loadFamilies(context: Context, { firstDay, lastDay }: Days): Promise<Family[]> {
  const { start, end } = spanOfDays(firstDay, lastDay);
  const wanted = { after: start - LONGEST_SESSION, before: end, ...viewerOf(context) };
  return familiesOf(context.db, wanted).execute();
}

const takenFrom = prepared((db, { nurseId, since }: Slots<{ nurseId: string; since: number }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'sessions.nurseId', 'sessions.service', 'district'])
    .select(['startAt', 'endAt', 'changedAt'])
    .where('previousNurseId', '=', nurseId)
    .where('changedAt', '>', since)
    .orderBy('startAt')
    .orderBy('sessions.id'),
);

async function loadTaken({ db, actor, now }: Context): Promise<TakenSession[]> {
  const since = spanOfDays(dayOf(now)).start - TAKEN_DAYS * DAY;
  const rows = await takenFrom(db, { nurseId: actor.id, since }).execute();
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
