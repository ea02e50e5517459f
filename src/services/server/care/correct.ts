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
import { forgetIssue, reportIssue } from '../requests/reported-issues';
import { fulfilRequests } from '../requests/settle';
import { readSession } from '../sessions/read';
import { lockSchedule, type Schedule } from '../sessions/schedule';
import { loadRecords, outcomeFrom } from './records';
import { rejudge } from './rejudge';

interface Corrected {
  session: Session;
  customer: CustomerRow;
  schedule: Schedule;
}

async function lockEndedSession(context: Context, id: string): Promise<Corrected> {
  const { actor, now } = context;
  const schedule = await lockSchedule(context, { sessionIds: [id] });
  const session = await readSession(context, id);
  const isHers = session.nurseId === actor.id && session.customer !== null;
  if (actor.role === 'nurse' && !isHers) throw new Refusal('not_found');

  const customer = found(schedule.customers.get(session.customerId));
  const standing = { status: customer.status, erasedAt: toIso(customer.erasedAt) };
  if (!mayCorrect(actor, session, standing, now)) throw new Refusal('wrong_status');
  return { session, customer, schedule };
}

async function correctOutcome(
  context: Context,
  { session, customer, schedule }: Corrected,
  correction: Correction,
): Promise<FieldChanges> {
  const before = outcomeOf(session);
  const outcome = outcomeFrom(correction, customer, before);
  refuseIfInvalid(outcomeErrors(outcome));
  const records = await loadRecords(context, schedule.sessions);
  await context.db
    .updateTable('sessions')
    .set({ outcome: toJson(outcome) })
    .where('id', '=', session.id)
    .execute();
  const { actor } = context;
  const recordedBy = actor.role === 'coordinator' ? actor.id : undefined;
  const corrected = records.map((record) =>
    record.sessionId === session.id && record.observationId === null
      ? { ...record, outcome, recordedBy }
      : record,
  );
  await rejudge(context, { customer, records }, { customer, records: corrected });
  if (outcome.issues !== before.issues) {
    await forgetIssue(context, session.id);
    if (actor.role === 'nurse')
      await reportIssue(context, { sessionId: session.id, observationId: null, outcome });
  }
  return changesBetween(before, outcome);
}

/** What the sender saw is still so if, taken as a correction, it would change nothing. */
function differsFrom(
  { session, customer }: Corrected,
  seen: NonNullable<Correction['seen']>,
): boolean {
  const present = outcomeOf(session);
  const asSeen = { ...outcomeFrom(seen, customer, present), missedReason: seen.missedReason };
  const { missedReason } = session;
  return Object.keys(changesBetween({ ...present, missedReason }, asSeen)).length > 0;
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
    const corrected = await lockEndedSession(context, id);
    const { session, customer } = corrected;
    if (body.seen && differsFrom(corrected, body.seen)) throw new Refusal('stale');

    const changes =
      session.status === 'missed'
        ? await correctMissedReason(context, session, body)
        : await correctOutcome(context, corrected, body);
    if (Object.keys(changes).length === 0) return id;

    await fulfilRequests(context, 'correction', { customerId: customer.id, sessionId: id });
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
