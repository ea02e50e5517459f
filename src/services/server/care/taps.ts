import type { Doubt } from '#types/doubts/doubt';
import { outcomeErrors } from '#lib/care/outcome';
import { hasWrongClock } from '#lib/doubts/rules';
import { found, Refusal, refuseIfInvalid } from '../core/refusal';
import { command } from '../core/use-case';
import { toFlag, toJson } from '../database/columns';
import { attachPhoto } from '../photos/attach';
import { earmarkPhoto } from '../photos/earmark';
import { reportIssue } from '../requests/reported-issues';
import { settleRequests } from '../requests/settle';
import { presentSession } from '../sessions/present';
import { readSession } from '../sessions/read';
import { historyAround, judgeArrival } from './arrival';
import { endSession } from './end-session';
import { outcomeFrom } from './records';
import { acceptTap, lockOwnSession, noteTap } from './tap';

export const startSession = command('startSession', {
  async run(context, { params: { id }, body }) {
    const { schedule, session, time } = await acceptTap(context, id, 'start', body);
    const doubts = hasWrongClock(body, context.now) ? toJson<Doubt[]>(['clock']) : null;
    await context.db
      .updateTable('sessions')
      .set({ status: 'in_progress', startedAt: time, doubts })
      .where('id', '=', id)
      .execute();
    session.status = 'in_progress';
    await settleRequests(context, schedule, 'lapsed');

    await noteTap(context, 'session_started', session, time);
    return id;
  },
  answer: readSession,
});

export const completeSession = command('completeSession', {
  async run(context, { params: { id }, body }) {
    const { schedule, session, time } = await acceptTap(context, id, 'complete', body);
    const customer = found(schedule.customers.get(session.customerId));
    const outcome = outcomeFrom(body, customer);
    refuseIfInvalid(outcomeErrors(outcome));

    const nurseId = context.actor.id;
    const photoId = body.photoUrl
      ? await attachPhoto(context, body.photoUrl, { kind: 'session', id })
      : null;
    const { service } = session;
    const completed = { sessionId: id, observationId: null, nurseId, service, time, outcome };
    const history = await historyAround(context, completed, customer, schedule.sessions);
    const kept = await endSession(context, schedule, session, {
      status: 'completed',
      nurseId,
      endedAt: time,
      outcome,
      photoId,
      clockWrong: hasWrongClock(body, context.now),
    });
    await judgeArrival(context, completed, history);
    await reportIssue(context, completed);
    // The commonest write of all answers from what it has, with no further read.
    const reported = {
      nurseName: found(schedule.nurses.get(nurseId)).fullName,
      endedAt: time,
      reportedAt: context.now,
      outcome: toJson(outcome),
      byOffice: toFlag(false),
      endUnknown: toFlag(false),
      missedReason: null,
      formerPlace: null,
      photoId,
    };
    return { id, answer: presentSession(Object.assign(reported, kept, session), customer) };
  },
  answer: readSession,
});

export const missSession = command('missSession', {
  async run(context, { params: { id }, body }) {
    const { schedule, session, time } = await acceptTap(context, id, 'miss', body);
    const { missedReason } = body;
    await endSession(context, schedule, session, {
      status: 'missed',
      nurseId: context.actor.id,
      endedAt: time,
      missedReason,
    });
    return id;
  },
  answer: readSession,
});

export const attachSessionPhoto = command('attachSessionPhoto', {
  prepare: (context, { params, body }) => earmarkPhoto(context, body.photoUrl, params.id),
  async run(context, { params: { id }, body }) {
    const { schedule, session } = await lockOwnSession(context, id);
    const erased = found(schedule.customers.get(session.customerId)).erasedAt !== null;
    const hasReport = session.status === 'completed' || session.status === 'missed';
    if (!hasReport || erased) throw new Refusal('wrong_status');

    const photoId = await attachPhoto(context, body.photoUrl, { kind: 'session', id });
    const attached = await context.db
      .updateTable('sessions')
      .set({ photoId })
      .where('id', '=', id)
      .where((row) => row.or([row('photoId', 'is', null), row('photoId', '=', photoId)]))
      .returning('id')
      .executeTakeFirst();
    // A late photo completes a report; it never replaces the one that the report has.
    if (!attached) throw new Refusal('duplicate');

    await noteTap(context, 'session_photo_attached', session);
    return id;
  },
  answer: readSession,
});
