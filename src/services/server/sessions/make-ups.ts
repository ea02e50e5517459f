import { toIso } from '#lib/time/vietnam-time';
import { lockAccount } from '../billing/entries';
import { rebalance } from '../billing/records';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { readSession } from './read';
import { lockSchedule, type ScheduledSession, sessionIn } from './schedule';

/** For missed visits of one locked customer, whose make-ups are owed. A forgiven one is not charged. */
export async function waive(
  work: Work,
  missed: readonly ScheduledSession[],
  { reason, forgive = false }: { reason?: string; forgive?: boolean } = {},
): Promise<void> {
  const [first] = missed;
  if (!first) return;
  const ids = missed.map((session) => session.id);
  await work.db
    .updateTable('sessions')
    .set({ makeUp: 'waived', forgiven: forgive ? 1 : null })
    .where('id', 'in', ids)
    .execute();
  if (forgive) await rebalance(work, [await lockAccount(work, first.customerId)]);

  await record(work, {
    action: 'make_up_waived',
    subjectId: first.customerId,
    sessions: missed.map(({ id, startAt, nurseId }) => ({ id, startAt: toIso(startAt), nurseId })),
    reason,
  });
}

export const waiveMakeUp = command('waiveMakeUp', {
  async run(context, { params: { id }, body }) {
    const session = sessionIn(await lockSchedule(context, { sessionIds: [id] }), id);
    if (session.makeUp !== 'owed') throw new Refusal('wrong_status');
    await waive(context, [session], { reason: body.reason ?? undefined, forgive: body.forgive });
    return id;
  },
  answer: readSession,
});
