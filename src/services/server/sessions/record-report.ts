import { isOnOffer } from '#lib/offers/matching';
import { toIso } from '#lib/time/vietnam-time';
import type { Outcome } from '#types/sessions/report';
import type { Schedule, ScheduledSession } from './booking/schedule';
import { saveSessions, settleCustomer } from './booking/settle';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { found } from '../core/refusal';
import { toJson } from '../database/columns';
import { prepared, type Slots } from '../database/prepared';
import type { SessionRow } from '../database/tables/sessions';
import { followWithOffer } from '../offers/lifecycle';

export type Report = {
  /** Who is credited with it. */
  nurseId: string | null;
  startedAt?: number;
  endedAt: number;
  photoId?: string | null;
  /** Why someone other than the nurse recorded it. */
  reason?: string;
} & ({ status: 'completed'; outcome: Outcome } | { status: 'missed'; missedReason: string });

const saveReport = prepared((db, { id, ...report }: Slots<Partial<SessionRow> & { id: string }>) =>
  db.updateTable('sessions').set(report).where('id', '=', id),
);

/**
 * Closes a session of a locked schedule: for its nurse, on her behalf, or from a held report.
 * The caller has decided that it may, and raises any alert.
 */
export async function recordReport(
  work: Work,
  schedule: Schedule,
  session: ScheduledSession,
  report: Report,
): Promise<void> {
  const { status, nurseId, startedAt, endedAt, photoId, reason } = report;
  const customer = found(schedule.customers.get(session.customerId));
  const wasOnOffer = isOnOffer(session, work.now);
  await saveReport(work.db, {
    id: session.id,
    status,
    nurseId,
    startedAt,
    endedAt,
    photoId,
    reportedAt: work.now,
    outcome: report.status === 'completed' ? toJson(report.outcome) : undefined,
    missedReason: report.status === 'missed' ? report.missedReason : undefined,
  }).execute();
  Object.assign(session, { status, nurseId, startedAt: startedAt ?? session.startedAt });

  // A cancelled visit that was done after all takes a number again.
  await saveSessions(work, schedule, []);
  const sessions = schedule.sessions.filter(({ customerId }) => customerId === customer.id);
  await followWithOffer(work, customer, sessions, wasOnOffer);
  await settleCustomer(work, customer, sessions);
  await record(work, {
    action: `session_${status}`,
    subjectId: customer.id,
    sessions: [{ id: session.id, startAt: toIso(session.startAt), nurseId }],
    reason,
  });
}
