import type { Tap } from '#types/care/outcome';
import type { HistoryAction } from '#types/core/history';
import { limits } from '#shared/limits';
import { decideAction, type SessionAction } from '#lib/sessions/status';
import { DAY, MINUTE, toIso } from '#lib/time/vietnam-time';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { found, invalid, Refusal } from '../core/refusal';
import { lockSchedule, type Schedule, type ScheduledSession } from '../sessions/schedule';

interface Locked {
  schedule: Schedule;
  session: ScheduledSession;
}

/** A nurse acts only on her own sessions. */
export async function lockOwnSession(context: Context, id: string): Promise<Locked> {
  const schedule = await lockSchedule(context, { sessionIds: [id] });
  const session = found(
    schedule.sessions.find((session) => session.id === id && session.nurseId === context.actor.id),
  );
  return { schedule, session };
}

/** Judges a tap at the time when the nurse made it, which may be hours before it arrives. */
export async function acceptTap(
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

/** Enters a nurse's tap in the history at the time when she made it. */
export function noteTap(
  work: Work,
  action: HistoryAction,
  { id, customerId, startAt, nurseId }: ScheduledSession,
  time = work.now,
  reason?: string,
): Promise<void> {
  const isLate = work.now - time >= MINUTE;
  return record(isLate ? { ...work, now: time } : work, {
    action,
    subjectId: customerId,
    sessions: [{ id, startAt: toIso(startAt), nurseId }],
    receivedAt: isLate ? toIso(work.now) : undefined,
    reason,
  });
}
