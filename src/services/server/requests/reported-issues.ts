import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { found } from '../core/refusal';
import { command } from '../core/use-case';

interface Written {
  sessionId: string;
  observationId: string | null;
  outcome: { issues: string | null };
}

/** Puts what a nurse has just written under Issues, if anything, before the office. */
export async function reportIssue(
  { db, now }: Work,
  { sessionId, observationId, outcome }: Written,
): Promise<void> {
  if (!outcome.issues) return;
  await db
    .insertInto('reportedIssues')
    .values({ id: newId(), sessionId, observationId, receivedAt: now })
    .execute();
}

/** For an outcome whose Issues were corrected: having read the old text is not having read the new. */
export async function forgetIssue({ db }: Work, sessionId: string): Promise<void> {
  await db
    .deleteFrom('reportedIssues')
    .where('sessionId', '=', sessionId)
    .where('observationId', 'is', null)
    .execute();
}

export const markIssueRead = command('markIssueRead', {
  async run(context, { params: { id } }) {
    const { db } = context;
    const issue = db.deleteFrom('reportedIssues').where('id', '=', id).returning('sessionId');
    const { sessionId } = found(await issue.executeTakeFirst());
    const { customerId, startAt, nurseId } = await db
      .selectFrom('sessions')
      .select(['customerId', 'startAt', 'nurseId'])
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow();
    await record(context, {
      action: 'issue_read',
      subjectId: customerId,
      sessions: [{ id: sessionId, startAt: toIso(startAt), nurseId }],
    });
    return id;
  },
});
