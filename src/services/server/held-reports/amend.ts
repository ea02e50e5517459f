import type { SalvagedReport } from '#types/held-reports/held-report';
import { outcomeOf } from '#lib/care/outcome';
import { changesBetween } from '#lib/core/changes';
import { outcomeFor, timesFor } from '#lib/held-reports/acceptance';
import { joinOutcomes } from '#lib/held-reports/join';
import { toIso } from '#lib/time/vietnam-time';
import { doubtCompleted } from '../care/end-session';
import { loadRecords } from '../care/records';
import { rejudge } from '../care/rejudge';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { fromJson, toJson } from '../database/columns';
import type { HeldReportRow } from '../database/tables/held-reports';
import { forgetIssue, reportIssue } from '../requests/reported-issues';
import type { Schedule, ScheduledSession } from '../sessions/schedule';
import { passPhotoToSession } from './photo';

type Held = Pick<HeldReportRow, 'kind' | 'heldAt' | 'photoId'> & { clockWrong?: boolean };

/** Whether this is the nurse's own account of just what the office has recorded for her. */
export async function isOfficesResult(
  { db, actor }: Work,
  session: ScheduledSession,
  report: SalvagedReport,
): Promise<boolean> {
  const agrees =
    session.nurseId === actor?.id &&
    session.status === report.status &&
    (!report.startAt || Date.parse(report.startAt) === session.startAt);
  if (!agrees) return false;
  const row = db.selectFrom('sessions').select('byOffice').where('id', '=', session.id);
  return (await row.executeTakeFirstOrThrow()).byOffice === 1;
}

/** The session becomes hers, with the times of her taps. */
async function takeHerTimes(
  work: Work,
  session: ScheduledSession,
  report: SalvagedReport,
  held: Held,
): Promise<void> {
  const planned = { start: session.startAt, end: session.endAt };
  const { startedAt = null, endedAt, clockWrong } = timesFor(report, planned, held.heldAt);
  await work.db
    .updateTable('sessions')
    .set({ startedAt, endedAt, reportedAt: work.now, byOffice: 0, endUnknown: 0 })
    .where('id', '=', session.id)
    .execute();
  if (session.status !== 'completed') return;
  const ending = { endedAt, clockWrong: clockWrong || held.clockWrong };
  await doubtCompleted(work, { ...session, startedAt }, null, ending);
}

/**
 * Puts a held report into the result that its session has: a correction in its place, and a nurse's
 * own report over what the office recorded for her.
 */
export async function amendSession(
  work: Work,
  schedule: Schedule,
  session: ScheduledSession,
  report: SalvagedReport,
  held: Held,
): Promise<string> {
  const { db } = work;
  const { id, customerId, nurseId } = session;
  const isCorrection = held.kind === 'correction';
  const records = await loadRecords(work, schedule.sessions);
  const row = await db
    .selectFrom('sessions')
    .select(['outcome', 'missedReason'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const before = outcomeOf(row.outcome ? fromJson(row.outcome) : {});
  const outcome = isCorrection ? outcomeFor(report) : joinOutcomes(before, outcomeFor(report));
  const isMissed = session.status === 'missed';
  const missedReason = (isMissed && report.missedReason) || row.missedReason;

  const result = isMissed ? { missedReason } : { outcome: toJson(outcome) };
  await db.updateTable('sessions').set(result).where('id', '=', id).execute();
  if (!isCorrection) await takeHerTimes(work, session, report, held);
  if (held.photoId) await passPhotoToSession(work, held.photoId, id);
  if (!isMissed && outcome.issues !== before.issues) {
    await forgetIssue(work, id);
    await reportIssue(work, { sessionId: id, observationId: null, outcome });
  }

  const customer = schedule.customers.get(customerId);
  const amended = await loadRecords(work, schedule.sessions);
  await rejudge(work, { customer, records }, { customer, records: amended });
  await record(work, {
    action: isCorrection ? 'report_corrected' : 'report_joined',
    subjectId: customerId,
    sessions: [{ id, startAt: toIso(session.startAt), nurseId }],
    changes: changesBetween(
      { ...before, missedReason: row.missedReason },
      { ...(!isMissed && outcome), missedReason },
    ),
  });
  return id;
}
