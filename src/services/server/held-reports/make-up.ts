import { lastInLine } from '#lib/sessions/make-up';
import { book } from '../booking/book';
import type { Work } from '../core/context';
import { type Schedule, type ScheduledSession, sessionIn } from '../sessions/schedule';

/**
 * A cancelled make-up that was done after all takes the place of the one booked since, so that a
 * missed visit is made up once. False if it makes up for nothing, and so must be an extra visit.
 */
export async function reinstateMakeUp(
  work: Work,
  schedule: Schedule,
  cancelled: ScheduledSession,
  missedId: string,
): Promise<boolean> {
  const last = lastInLine(sessionIn(schedule, missedId), schedule.sessions);
  if (last.status !== 'scheduled' && last.status !== 'missed') return false;
  if (last.status === 'scheduled')
    await book(work, schedule, [{ kind: 'cancel', sessionId: last.id }]);
  sessionIn(schedule, cancelled.id).makeUpFor = last.status === 'missed' ? last.id : last.makeUpFor;
  return true;
}
