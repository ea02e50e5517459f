import type { Correction } from '#types/care/correction';
import type { Session } from '#types/sessions/session';
import { mayCorrect } from '#lib/care/correction';
import { outcomeErrors, outcomeOf } from '#lib/care/outcome';
import { changesBetween, type FieldChanges } from '#lib/core/changes';
import { toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { found, invalid, Refusal, refuseIfInvalid } from '../core/refusal';
import { command } from '../core/use-case';
import { toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { readSession } from '../sessions/read';
import { lockSchedule } from '../sessions/schedule';
import { rejudge } from './rejudge';

async function lockEndedSession(
  context: Context,
  id: string,
): Promise<{ session: Session; customer: CustomerRow }> {
  const { actor, now } = context;
  const schedule = await lockSchedule(context, { sessionIds: [id] });
  const session = await readSession(context, id);
  const isHers = session.nurseId === actor.id && session.customer !== null;
  if (actor.role === 'nurse' && !isHers) throw new Refusal('not_found');

  const customer = found(schedule.customers.get(session.customerId));
  const standing = { status: customer.status, erasedAt: toIso(customer.erasedAt) };
  if (!mayCorrect(actor, session, standing, now)) throw new Refusal('wrong_status');
  return { session, customer };
}

async function correctOutcome(
  context: Context,
  { session, customer }: { session: Session; customer: CustomerRow },
  correction: Correction,
): Promise<FieldChanges> {
  const before = outcomeOf(session);
  const outcome = outcomeOf({ ...before, ...correction });
  refuseIfInvalid(outcomeErrors(outcome));
  await context.db
    .updateTable('sessions')
    .set({ outcome: toJson(outcome) })
    .where('id', '=', session.id)
    .execute();
  // No visit is completed without its nurse, not even on her behalf.
  const nurseId = found(session.nurseId);
  await rejudge(context, { sessionId: session.id, nurseId, customer, outcome }, before);
  return changesBetween(before, outcome);
}

async function correctMissedReason(
  { db }: Context,
  session: Session,
  { missedReason }: Correction,
): Promise<FieldChanges> {
  if (missedReason === undefined) throw invalid('missedReason', 'required');
  await db.updateTable('sessions').set({ missedReason }).where('id', '=', session.id).execute();
  return changesBetween(session, { missedReason });
}

export const correctReport = command('correctReport', {
  async run(context, { params: { id }, body }) {
    const { session, customer } = await lockEndedSession(context, id);
    if (Object.keys(changesBetween(session, body.seen ?? {})).length > 0)
      throw new Refusal('stale');

    const changes =
      session.status === 'missed'
        ? await correctMissedReason(context, session, body)
        : await correctOutcome(context, { session, customer }, body);
    if (Object.keys(changes).length === 0) return id;

    await record(context, {
      action: 'report_corrected',
      subjectId: customer.id,
      sessions: [{ id, startAt: session.startAt, nurseId: session.nurseId }],
      changes,
      reason: body.reason,
    });
    return id;
  },
  answer: readSession,
});
