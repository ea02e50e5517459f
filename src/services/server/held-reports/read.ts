import type { HeldReport } from '#types/held-reports/held-report';
import { babyNamesOf } from '#lib/care/subjects';
import { placementsFor } from '#lib/held-reports/acceptance';
import { customerNameIn, salvage } from '#lib/held-reports/salvage';
import { toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { fromJson } from '../database/columns';
import { photoUrlOf } from '../photos/attach';
import { toSession } from '../sessions/present';
import { selectSessions } from '../sessions/read';
import { candidatesFor } from './candidates';

export async function readHeldReport(context: Context, id: string): Promise<HeldReport> {
  const row = found(
    await context.db
      .selectFrom('heldReports')
      .innerJoin('nurses', 'nurses.userId', 'heldReports.nurseId')
      .leftJoin('users', 'users.id', 'heldReports.decidedBy')
      .selectAll('heldReports')
      .select(['nurses.fullName', 'nurses.phone', 'nurses.active'])
      .select('users.name as decidedByName')
      .where('heldReports.id', '=', id)
      .executeTakeFirst(),
  );
  const [session = null] = (
    await selectSessions(context).where('sessions.id', '=', row.sessionId).execute()
  ).map(toSession);
  const customer = row.customerId ? await readCustomer(context, row.customerId) : null;
  const acceptable = row.status === 'held' && !customer?.erasedAt;
  const report = salvage(
    fromJson(row.report),
    customer ? { id: customer.id, babyCount: customer.otherBabies.length + 1 } : undefined,
  );
  return {
    id,
    status: row.status,
    nurseId: row.nurseId,
    nurseName: row.fullName,
    nursePhone: row.phone,
    nurseActive: row.active === 1,
    report,
    photoUrl: photoUrlOf(row.photoId),
    heldAt: toIso(row.heldAt),
    kind: row.kind,
    cause: row.cause,
    customerName: customer?.motherName ?? customerNameIn(fromJson(row.report)),
    sessionId: row.sessionId,
    session,
    family: customer && { id: customer.id, motherName: customer.motherName },
    candidates: acceptable && !session ? await candidatesFor(context, row, report) : [],
    babyNames: babyNamesOf(customer, session?.service),
    placements: acceptable && session ? placementsFor(session, row.nurseId, row.kind) : [],
    recordedSessionId: row.recordedSessionId,
    decidedAt: toIso(row.decidedAt),
    decidedByName: row.decidedByName,
    declineReason: row.declineReason,
  };
}

export const getHeldReport = useCase('getHeldReport', (context, { params }) =>
  readHeldReport(context, params.id),
);
