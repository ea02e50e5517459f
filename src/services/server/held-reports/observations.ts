import type { SalvagedReport } from '#types/held-reports/held-report';
import { measuredAt, outcomeFor } from '#lib/held-reports/acceptance';
import { storeObservation } from '../care/observations';
import type { Work } from '../core/context';
import type { HeldReportRow } from '../database/tables/held-reports';
import type { ScheduledSession } from '../sessions/schedule';

/** Adds a held observation to the visit that it was made in, and gives that session's id. */
export async function acceptObservation(
  work: Work,
  held: HeldReportRow,
  named: ScheduledSession,
  report: SalvagedReport,
): Promise<string> {
  // The visit's own report may have been accepted as an extra session.
  const accepted = await work.db
    .selectFrom('heldReports')
    .select('recordedSessionId')
    .where('sessionId', '=', held.sessionId)
    .where('nurseId', '=', held.nurseId)
    .where('kind', '=', 'outcome')
    .where('status', '=', 'accepted')
    .where('heldAt', '>=', held.heldAt)
    .orderBy('heldAt')
    .executeTakeFirst();
  const observed = {
    sessionId: accepted?.recordedSessionId ?? named.id,
    observationId: held.id,
    nurseId: held.nurseId,
    service: named.service,
    time: measuredAt(report, held.heldAt),
    outcome: outcomeFor(report),
  };
  await storeObservation(work, observed, held.reportKey);
  return observed.sessionId;
}
