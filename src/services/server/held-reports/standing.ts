import { limits } from '#shared/limits';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { fromJson } from '../database/columns';

/** Whether the session is the caller's, or was before it changed hands. */
export async function wasHers({ db, actor }: Context, sessionId: string): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .select(['customerId', 'nurseId', 'previousNurseId'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) return false;
  if ([session.nurseId, session.previousNurseId].includes(actor.id)) return true;

  // A session remembers one previous nurse, and the customer's history all of them.
  const events = await db
    .selectFrom('history')
    .select('details')
    .where('subjectId', '=', session.customerId)
    .execute();
  return events
    .flatMap(({ details }) => fromJson(details).sessions ?? [])
    .some((was) => was.id === sessionId && [was.nurseId, was.previousNurseId].includes(actor.id));
}

/** Her phone keeps a report that is refused here, and sends it again later. */
export async function refuseIfBacklogged({ db, actor }: Context): Promise<void> {
  const undecided = await db
    .selectFrom('heldReports')
    .select('id')
    .where('nurseId', '=', actor.id)
    .where('status', '=', 'held')
    .limit(limits.undecidedReports)
    .execute();
  if (undecided.length >= limits.undecidedReports)
    throw new Refusal('too_many_requests', {
      errors: [{ field: 'heldReports', code: 'too_many' }],
    });
}
