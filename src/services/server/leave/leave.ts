import { type SelectQueryBuilder, sql } from 'kysely';
import type { Leave, LeaveWithSessions } from '#types/leave/leave';
import { daysTaken, joinLeave, leaveErrors } from '#lib/leave/days';
import { addDays, dayOf } from '#lib/time/vietnam-time';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { paginate } from '../core/paging';
import { found, invalid, Refusal, refuseIfInvalid } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables/index';
import { lockSchedule } from '../sessions/schedule';
import { affectedByLeave } from './affected';

export function selectLeave(db: Db): SelectQueryBuilder<Tables, 'leave', Leave> {
  return db
    .selectFrom('leave')
    .select(['leave.id', 'leave.nurseId', 'firstDay', 'lastDay', 'kind', 'note']);
}

/** A nurse's leave that lasts until `fromDay` or later, earliest first. */
export function loadLeave(db: Db, nurseId: string, fromDay: string): Promise<Leave[]> {
  return selectLeave(db)
    .where('nurseId', '=', nurseId)
    .where('lastDay', '>=', fromDay)
    .orderBy('firstDay')
    .orderBy('id')
    .execute();
}

function selectVisible(context: Context): SelectQueryBuilder<Tables, 'leave', LeaveWithSessions> {
  const { db, actor } = context;
  const leave = selectLeave(db).select(
    sql<number>`(select count(*) from sessions where ${affectedByLeave(context)})`.as(
      'affectedVisits',
    ),
  );
  return actor.role === 'nurse' ? leave.where('nurseId', '=', actor.id) : leave;
}

async function readLeave(context: Context, id: string): Promise<LeaveWithSessions> {
  return found(await selectVisible(context).where('id', '=', id).executeTakeFirst());
}

async function replaceLeave({ db, now }: Work, old: Leave[], leave: Leave | null): Promise<void> {
  const oldIds = old.map(({ id }) => id);
  await db.deleteFrom('leave').where('id', 'in', oldIds).execute();
  if (leave)
    await db
      .insertInto('leave')
      .values({ ...leave, createdAt: now })
      .execute();
}

export const listLeave = useCase('listLeave', (context, { query }) => {
  let leave = selectVisible(context).where('lastDay', '>=', dayOf(context.now));
  if (query.nurseId) leave = leave.where('nurseId', '=', query.nurseId);
  return paginate(leave, { by: 'firstDay', type: 'text', id: 'id' }, query);
});

export const addLeave = command('addLeave', {
  async run(context, { body: { firstDay, lastDay, kind, note = null, ...named } }) {
    const { db, actor, now } = context;
    const byNurse = actor.role === 'nurse';
    const nurseId = named.nurseId ?? (byNurse ? actor.id : null);
    if (!nurseId) throw invalid('nurseId', 'required');
    if (byNurse && nurseId !== actor.id) throw new Refusal('forbidden');
    refuseIfInvalid(leaveErrors({ firstDay, lastDay }, dayOf(now), byNurse));
    const { nurses } = await lockSchedule(context, { nurseIds: [nurseId] });
    if (!nurses.has(nurseId)) throw invalid('nurseId', 'unknown_nurse');

    const { joined, replaced } = joinLeave(
      { id: newId(), nurseId, firstDay, lastDay, kind, note },
      await loadLeave(db, nurseId, addDays(firstDay, -1)),
    );
    await replaceLeave(context, replaced, joined);
    await record(context, {
      action: 'leave_added',
      subjectId: nurseId,
      facts: { firstDay, lastDay },
    });
    return joined.id;
  },
  answer: readLeave,
});

export const removeLeave = command('removeLeave', {
  async run(context, { params: { id } }) {
    const { nurseId } = await readLeave(context, id);
    await lockSchedule(context, { nurseIds: [nurseId] });
    // Read again: it may have been joined with another while we waited for the lock.
    const { affectedVisits, ...leave } = await readLeave(context, id);
    const { firstDay, lastDay } = leave;
    const today = dayOf(context.now);
    if (lastDay < today) throw new Refusal('wrong_status');

    const taken = daysTaken(leave, today);
    await replaceLeave(context, [leave], taken && { ...leave, ...taken, id: newId() });
    await record(context, {
      action: 'leave_removed',
      subjectId: nurseId,
      facts: { firstDay, lastDay },
    });
    return id;
  },
});
