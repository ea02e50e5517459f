import type { Outcome } from '#types/care/outcome';
import { mainNurseAfterEnding } from '#lib/booking/main-nurse';
import { isOnOffer } from '#lib/offers/matching';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import { toJson } from '../database/columns';
import type { SessionRow } from '../database/tables/sessions';
import { followWithOffer } from '../offers/lifecycle';
import { settleRequests } from '../requests/settle';
import type { Schedule, ScheduledSession } from '../sessions/schedule';
import { saveSessions, settleCustomer } from '../sessions/settle';
import { noteTap } from './tap';

export type Ending = {
  /** Who is credited with it. */
  nurseId: string | null;
  startedAt?: number;
  endedAt: number;
  photoId?: string | null;
  /** Why someone other than the nurse recorded it. */
  reason?: string;
} & ({ status: 'completed'; outcome: Outcome } | { status: 'missed'; missedReason: string });

/**
 * Closes a session of a locked schedule: for its nurse, on her behalf, or from a held report.
 * The caller has decided that it may, and raises any alert.
 */
export async function endSession(
  work: Work,
  schedule: Schedule,
  session: ScheduledSession,
  ending: Ending,
): Promise<Pick<SessionRow, 'observations'>> {
  const { status, nurseId, startedAt, endedAt, photoId, reason } = ending;
  const customer = found(schedule.customers.get(session.customerId));
  const wasOnOffer = isOnOffer(session, work.now);
  const hadBegun = session.status === 'in_progress';
  const ended = await work.db
    .updateTable('sessions')
    .set({
      status,
      nurseId,
      startedAt,
      endedAt,
      photoId,
      reportedAt: work.now,
      outcome: ending.status === 'completed' ? toJson(ending.outcome) : undefined,
      missedReason: ending.status === 'missed' ? ending.missedReason : undefined,
    })
    .where('id', '=', session.id)
    .returning('observations')
    .executeTakeFirstOrThrow();
  Object.assign(session, { status, nurseId, startedAt: startedAt ?? session.startedAt });

  // A cancelled visit that was done after all takes a number again.
  await saveSessions(work, schedule, []);
  const sessions = schedule.sessions.filter(({ customerId }) => customerId === customer.id);
  await followWithOffer(work, customer, sessions, wasOnOffer);
  const isMain = nurseId !== null && nurseId === customer.nurseId;
  await settleCustomer(work, customer, sessions, {
    nurseId: isMain ? mainNurseAfterEnding(nurseId, sessions) : undefined,
  });
  // A Start has settled them already, which spares the commonest write a query.
  if (!hadBegun) await settleRequests(work, schedule, 'lapsed');
  const time = work.actor?.id === nurseId ? endedAt : work.now;
  await noteTap(work, `session_${status}`, session, time, reason);
  return ended;
}
