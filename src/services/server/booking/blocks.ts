import type { SelectQueryBuilder } from 'kysely';
import type { Block } from '#types/booking/block';
import { chiefNurseOf } from '#lib/booking/main-nurse';
import { isUnfinished } from '#lib/sessions/status';
import { toIso } from '#lib/time/vietnam-time';
import { record } from '../core/history';
import { mapPage, paginate } from '../core/paging';
import { found, invalid, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables/index';
import { lockSchedule } from '../sessions/schedule';
import { settleCustomer } from '../sessions/settle';
import { noteMisfits } from './misfits';

type BlockRow = Omit<Block, 'createdAt'> & { createdAt: number };

export function selectBlocks(
  db: Db,
  customerId: string,
): SelectQueryBuilder<Tables, 'blocks' | 'nurses', BlockRow> {
  return db
    .selectFrom('blocks')
    .innerJoin('nurses', 'nurses.userId', 'blocks.nurseId')
    .select(['nurseId', 'fullName as nurseName', 'reason', 'createdAt'])
    .where('customerId', '=', customerId);
}

export function toBlock(row: BlockRow): Block {
  return { ...row, createdAt: toIso(row.createdAt) };
}

export const listBlocks = useCase('listBlocks', async (context, { params, query }) => {
  await readCustomer(context, params.id);
  const oldestFirst = { by: 'createdAt', type: 'number', id: 'nurseId' } as const;
  return mapPage(await paginate(selectBlocks(context.db, params.id), oldestFirst, query), toBlock);
});

export const addBlock = command('addBlock', {
  async run(context, { params: { id }, body: { nurseId, reason } }) {
    const schedule = await lockSchedule(context, { customerIds: [id], nurseIds: [nurseId] });
    const customer = found(schedule.customers.get(id));
    if (customer.erasedAt !== null) throw new Refusal('wrong_status');
    if (!schedule.nurses.has(nurseId)) throw invalid('nurseId', 'unknown_nurse');
    await context.db
      .insertInto('blocks')
      .values({ customerId: id, nurseId, reason, createdAt: context.now })
      .onConflict((conflict) => conflict.columns(['customerId', 'nurseId']).doUpdateSet({ reason }))
      .execute();
    await record(context, { action: 'nurse_blocked', subjectId: id, nurseId, reason });
    await noteMisfits(context, { customerId: id }, ({ calendar }) => ({
      calendar: { ...calendar, blockedAt: [] },
    }));

    if (customer.nurseId === nurseId) {
      const blockedIds = (await selectBlocks(context.db, id).execute()).map((row) => row.nurseId);
      const others = schedule.sessions.filter(
        (session) => isUnfinished(session) && !blockedIds.includes(session.nurseId ?? ''),
      );
      const isHandedOver = !schedule.sessions.some(
        (session) => session.nurseId === nurseId && session.status === 'scheduled',
      );
      // Otherwise whoever takes her sessions follows her.
      const successorId = isHandedOver ? chiefNurseOf(others) : null;
      await settleCustomer(context, customer, schedule.sessions, { nurseId: successorId });
    }
    return nurseId;
  },
  answer: async ({ db }, nurseId, { params }) =>
    toBlock(
      found(await selectBlocks(db, params.id).where('nurseId', '=', nurseId).executeTakeFirst()),
    ),
});

export const removeBlock = command('removeBlock', {
  async run(context, { params: { id, nurseId } }) {
    await lockSchedule(context, { customerIds: [id], nurseIds: [nurseId] });
    const removed = await context.db
      .deleteFrom('blocks')
      .where('customerId', '=', id)
      .where('nurseId', '=', nurseId)
      .returning('nurseId')
      .executeTakeFirst();
    found(removed);
    await record(context, { action: 'nurse_unblocked', subjectId: id, nurseId });
    return nurseId;
  },
});
