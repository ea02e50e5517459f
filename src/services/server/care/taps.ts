import type { Tap } from '#types/care/outcome';
import { limits } from '#shared/limits';
import { outcomeErrors, outcomeOf } from '#lib/care/outcome';
import { decideAction, type SessionAction } from '#lib/sessions/status';
import { DAY, toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { found, invalid, Refusal, refuseIfInvalid } from '../core/refusal';
import { command } from '../core/use-case';
import { toJson } from '../database/columns';
import { attachPhoto } from '../photos/attach';
import { earmarkPhoto } from '../photos/earmark';
import { presentSession } from '../sessions/present';
import { readSession } from '../sessions/read';
import { lockSchedule, type Schedule, type ScheduledSession } from '../sessions/schedule';
import { endSession } from './end-session';
import { raiseAlert } from './raise';

interface Locked {
  schedule: Schedule;
  session: ScheduledSession;
}

/** A nurse acts only on her own sessions. */
async function lockOwnSession(context: Context, id: string): Promise<Locked> {
  const schedule = await lockSchedule(context, { sessionIds: [id] });
  const session = found(
    schedule.sessions.find((session) => session.id === id && session.nurseId === context.actor.id),
  );
  return { schedule, session };
}

/** Judges a tap at the time when the nurse made it, which may be hours before it arrives. */
async function acceptTap(
  context: Context,
  id: string,
  action: SessionAction,
  tap: Tap,
): Promise<Locked & { time: number }> {
  const { schedule, session } = await lockOwnSession(context, id);
  if (!schedule.nurses.get(context.actor.id)?.active) throw new Refusal('inactive');
  if (tap.startAt && Date.parse(tap.startAt) !== session.startAt) throw new Refusal('stale');

  const time = Math.min(tap.occurredAt ? Date.parse(tap.occurredAt) : Infinity, context.now);
  const { refusal } = decideAction(session, action, time);
  if (refusal) throw new Refusal(refusal);
  if (session.startedAt !== null && time < session.startedAt)
    throw invalid('occurredAt', 'before_start');
  // A phone whose clock has reset: its report goes to a coordinator rather than into a past year.
  if (time < Math.min(session.startAt, context.now) - limits.rangeDays * DAY)
    throw invalid('occurredAt', 'out_of_range');
  return { schedule, session, time };
}

function note(
  context: Context,
  action: 'session_started' | 'session_photo_attached',
  session: ScheduledSession,
): Promise<void> {
  const { id, customerId, startAt, nurseId } = session;
  return record(context, {
    action,
    subjectId: customerId,
    sessions: [{ id, startAt: toIso(startAt), nurseId }],
  });
}

export const startSession = command('startSession', {
  async run(context, { params: { id }, body }) {
    const { session, time } = await acceptTap(context, id, 'start', body);
    await context.db
      .updateTable('sessions')
      .set({ status: 'in_progress', startedAt: time })
      .where('id', '=', id)
      .execute();

    await note(context, 'session_started', session);
    return id;
  },
  answer: readSession,
});

export const completeSession = command('completeSession', {
  async run(context, { params: { id }, body }) {
    const { schedule, session, time } = await acceptTap(context, id, 'complete', body);
    const outcome = outcomeOf(body);
    refuseIfInvalid(outcomeErrors(outcome));

    const nurseId = context.actor.id;
    const photoId = body.photoUrl
      ? await attachPhoto(context, body.photoUrl, { kind: 'session', id })
      : null;
    const customer = found(schedule.customers.get(session.customerId));
    await endSession(context, schedule, session, {
      status: 'completed',
      nurseId,
      endedAt: time,
      outcome,
      photoId,
    });
    await raiseAlert(context, {
      sessionId: id,
      nurseId,
      customer,
      outcome,
    });
    // The commonest write of all answers from what it has, with no further read.
    const reported = {
      nurseName: found(schedule.nurses.get(nurseId)).fullName,
      endedAt: time,
      reportedAt: context.now,
      outcome: toJson(outcome),
      missedReason: null,
      photoId,
    };
    return { id, answer: presentSession(Object.assign(reported, session), customer) };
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
    if (session.status !== 'completed' || erased) throw new Refusal('wrong_status');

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

    await note(context, 'session_photo_attached', session);
    return id;
  },
  answer: readSession,
});
