import type { Session } from '#types/sessions/session';
import { outcomeOf } from '#lib/care/outcome';
import { changesBetween } from '#lib/core/changes';
import { runOf } from '#lib/doubts/rules';
import { lastInLine } from '#lib/sessions/make-up';
import { isReopenable } from '#lib/sessions/status';
import { isFree } from '../booking/assess';
import { book } from '../booking/book';
import { noticesFor } from '../booking/news';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { notify } from '../core/notices';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { clearNeighbours } from '../doubts/raise';
import { followWithOffer } from '../offers/lifecycle';
import { waive } from '../sessions/make-ups';
import { markSessionPay } from '../sessions/pay-marks';
import { readSession } from '../sessions/read';
import { lockSchedule, type Schedule, sessionIn } from '../sessions/schedule';
import { saveSessions, settleCustomer } from '../sessions/settle';

const taps = ['startSession', 'addObservation', 'completeSession', 'missSession', 'holdReport'];

/** Her phone learns these keys from her agenda, and never shows or sends their entries again. */
async function withdrawTaps({ db, now }: Work, sessionId: string, nurseId: string): Promise<void> {
  const accepted = await db
    .updateTable('heldReports')
    .set({ recordedSessionId: null })
    .where('nurseId', '=', nurseId)
    .where('recordedSessionId', '=', sessionId)
    .returning('id')
    .execute();
  await db
    .updateTable('idempotencyKeys')
    .set({ withdrawnAt: now })
    .where('userId', '=', nurseId)
    .where('operation', 'in', taps)
    .where('resultId', 'in', [sessionId, ...accepted.map(({ id }) => id)])
    .execute();
}

/** A session that is to be done after all needs no make-up. One that has begun counts as bought. */
async function undoMakeUp(work: Work, schedule: Schedule, missedId: string): Promise<void> {
  const last = lastInLine(sessionIn(schedule, missedId), schedule.sessions);
  if (last.id === missedId) return;
  if (last.status === 'scheduled') {
    await book(work, schedule, [{ kind: 'cancel', sessionId: last.id }]);
    return undoMakeUp(work, schedule, missedId);
  }
  if (last.status === 'missed') return waive(work, last.makeUp === 'owed' ? [last] : []);
  const makeUps = schedule.sessions.filter(
    ({ makeUpFor, status }) => makeUpFor === missedId && status !== 'cancelled',
  );
  await saveSessions(
    work,
    schedule,
    makeUps.map((makeUp) => ({ ...makeUp, makeUpFor: null })),
  );
}

async function clearResult(work: Work, schedule: Schedule, id: string): Promise<void> {
  await work.db
    .updateTable('sessions')
    .set({
      endedAt: null,
      reportedAt: null,
      outcome: null,
      observations: null,
      missedReason: null,
      photoId: null,
      formerPlace: null,
      byOffice: 0,
      endUnknown: 0,
      doubts: null,
      distances: null,
      reopenedAt: work.now,
    })
    .where('id', '=', id)
    .execute();
  await work.db.deleteFrom('reportedIssues').where('sessionId', '=', id).execute();
  const session = sessionIn(schedule, id);
  const news = session.nurseId ? ({ changeKind: 'assigned', changedAt: work.now } as const) : {};
  await saveSessions(work, schedule, [
    { ...session, ...news, status: 'scheduled', startedAt: null },
  ]);
}

/** Her time may have been booked again since. The session then waits for another nurse or time. */
async function returnToNurse(work: Work, schedule: Schedule, sessionId: string): Promise<void> {
  const session = sessionIn(schedule, sessionId);
  if (await isFree(work, schedule, session))
    await notify(work, ...noticesFor([['assigned', session]], work.now));
  else await book(work, schedule, [{ kind: 'update', sessionId, nurseId: null }]);
}

function resultOf(session: Session): object {
  return { ...outcomeOf(session), missedReason: session.missedReason };
}

export const reopenSession = command('reopenSession', {
  async run(context, { params: { id }, body: { reason, seenStatus } }) {
    const schedule = await lockSchedule(context, { sessionIds: [id] });
    const was = await readSession(context, id);
    const customer = found(schedule.customers.get(was.customerId));
    if (!isReopenable(was) || customer.erasedAt !== null) throw new Refusal('wrong_status');
    if (seenStatus && seenStatus !== was.status) throw new Refusal('stale');

    const { status, nurseId, startAt, startedAt, photoUrl, observations } = was;
    const endedAt = was.completedAt ?? was.missedAt;
    await record(context, {
      action: 'session_reopened',
      subjectId: customer.id,
      sessions: [{ id, startAt, nurseId }],
      changes: changesBetween(resultOf(was), { ...outcomeOf({}), missedReason: null }),
      undone: { status, startedAt, endedAt, photoUrl, observations },
      reason,
    });

    const row = sessionIn(schedule, id);
    await markSessionPay(context, row.startAt, nurseId);
    await undoMakeUp(context, schedule, id);
    await clearResult(context, schedule, id);
    await followWithOffer(context, customer, schedule.sessions, nurseId === null);
    await settleCustomer(context, customer, schedule.sessions, { reopen: true });
    if (!nurseId) return id;

    await withdrawTaps(context, id, nurseId);
    if (row.startedAt !== null) {
      const end = endedAt ? Date.parse(endedAt) : null;
      const run = runOf({ ...row, startedAt: row.startedAt, endedAt: end });
      await clearNeighbours(context, row, run);
    }
    await returnToNurse(context, schedule, id);
    return id;
  },
  answer: readSession,
});
