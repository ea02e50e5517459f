import type { Outcome } from '#types/care/outcome';
import { mainNurseAfterEnding } from '#lib/booking/main-nurse';
import { isOnOffer } from '#lib/offers/matching';
import { extraBabiesOf } from '#lib/pay/babies';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import { fromJson, toFlag, toJson } from '../database/columns';
import type { SessionRow } from '../database/tables/sessions';
import { addDoubts, judgeTimes } from '../doubts/raise';
import { followWithOffer } from '../offers/lifecycle';
import { settleRequests } from '../requests/settle';
import { markSessionPay } from '../sessions/pay-marks';
import type { Schedule, ScheduledSession } from '../sessions/schedule';
import { saveSessions, settleCustomer } from '../sessions/settle';
import { noteTap } from './tap';

export type Ending = {
  /** Who is credited with it. */
  nurseId: string | null;
  startedAt?: number;
  endedAt: number;
  /** Nobody said when it ended, so `endedAt` is a stand-in. */
  endUnknown?: boolean;
  /** The office's word stands for the nurse's, and is in no doubt. */
  byOffice?: boolean;
  clockWrong?: boolean;
  photoId?: string | null;
  /** Why someone other than the nurse recorded it. */
  reason?: string;
} & ({ status: 'completed'; outcome: Outcome } | { status: 'missed'; missedReason: string });

type Kept = Pick<SessionRow, 'observations' | 'doubts' | 'distances' | 'reopenedAt'>;

/**
 * Closes a session of a locked schedule: for its nurse, on her behalf, or from a held report.
 * The caller has decided that it may, and raises any alert.
 */
export async function endSession(
  work: Work,
  schedule: Schedule,
  session: ScheduledSession,
  ending: Ending,
): Promise<Kept> {
  const { status, nurseId, startedAt, endedAt, photoId, reason, byOffice = false } = ending;
  const customer = found(schedule.customers.get(session.customerId));
  const keepsCharge = session.status !== 'cancelled';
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
      byOffice: toFlag(byOffice),
      endUnknown: toFlag(ending.endUnknown ?? false),
      doubts: byOffice || status === 'missed' ? null : undefined,
      outcome: ending.status === 'completed' ? toJson(ending.outcome) : undefined,
      extraBabies: extraBabiesOf(customer, fromJson(customer.otherBabies)),
      missedReason: ending.status === 'missed' ? ending.missedReason : undefined,
    })
    .where('id', '=', session.id)
    .returning(['observations', 'doubts', 'distances', 'reopenedAt'])
    .executeTakeFirstOrThrow();
  await markSessionPay(work, session.startAt, nurseId, session.nurseId);
  Object.assign(session, { status, nurseId, startedAt: startedAt ?? session.startedAt });
  if (status === 'completed' && !byOffice)
    ended.doubts = await doubtCompleted(work, session, ended.doubts, ending);

  // A cancelled visit that was done after all takes a number again.
  await saveSessions(work, schedule, []);
  const sessions = schedule.sessions.filter(({ customerId }) => customerId === customer.id);
  await followWithOffer(work, customer, sessions, wasOnOffer);
  const isMain = nurseId !== null && nurseId === customer.nurseId;
  await settleCustomer(work, customer, sessions, {
    nurseId: isMain ? mainNurseAfterEnding(nurseId, sessions) : undefined,
    keepsCharge,
  });
  // A Start has settled them already, which spares the commonest write a query.
  if (!hadBegun) await settleRequests(work, schedule, 'lapsed');
  const time = work.actor?.id === nurseId ? endedAt : work.now;
  await noteTap(work, `session_${status}`, session, time, reason);
  return ended;
}

/** Judges the times that a nurse gave a session, and gives all its doubts. */
export async function doubtCompleted(
  work: Work,
  session: ScheduledSession,
  doubts: SessionRow['doubts'],
  { endedAt, clockWrong }: Pick<Ending, 'endedAt' | 'clockWrong'>,
): Promise<SessionRow['doubts']> {
  const run = { start: session.startedAt ?? endedAt, end: endedAt };
  const found = await judgeTimes(work, session, run);
  return addDoubts(work, { id: session.id, doubts }, clockWrong ? [...found, 'clock'] : found);
}
