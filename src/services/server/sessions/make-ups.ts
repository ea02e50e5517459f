import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { readSession } from './read';
import { lockSchedule, type ScheduledSession, sessionIn } from './schedule';

/** For missed visits of one locked customer, whose make-ups are owed. */
export async function waive(
  work: Work,
  missed: readonly ScheduledSession[],
  reason?: string,
): Promise<void> {
  const [first] = missed;
  if (!first) return;
  const ids = missed.map((session) => session.id);
  await work.db.updateTable('sessions').set({ makeUp: 'waived' }).where('id', 'in', ids).execute();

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
    await waive(context, [session], body.reason ?? undefined);
    return id;
  },
  answer: readSession,
});
