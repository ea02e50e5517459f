import { sql } from 'kysely';
import type { Alert } from '#types/care/alert';
import type { OwnHeldReport } from '#types/held-reports/held-report';
import { limits } from '#shared/limits';
import { DAY, toIso } from '#lib/time/vietnam-time';
import { selectAlerts, toAlert } from '../care/alerts';
import type { Context } from '../core/context';

const HELD_DAYS = 90;
const DECIDED_DAYS = 14;

export interface OwnHeldReports {
  /** Oldest first. */
  reviews: OwnHeldReport[];
  /** The urgent alerts that those reports raised, saying no more than the nurse wrote herself. */
  heldReportAlerts: Alert[];
  /** The sessions among them whose families have been erased. */
  erasedHeldSessionIds: string[];
}

export async function loadOwnHeldReports({ db, actor, now }: Context): Promise<OwnHeldReports> {
  const rows = await db
    .selectFrom('heldReports')
    .leftJoin('customers', 'customers.id', 'heldReports.customerId')
    .select(['reportKey', 'sessionId', 'heldReports.status', 'heldAt', 'decidedAt'])
    .select(['heldReports.id', 'kind', 'cause', 'declineReason', 'erasedAt'])
    .where('heldReports.nurseId', '=', actor.id)
    .where('heldAt', '>', now - HELD_DAYS * DAY)
    .where((held) => held('decidedAt', 'is', null).or('decidedAt', '>', now - DECIDED_DAYS * DAY))
    .orderBy('heldAt', 'desc')
    .orderBy('heldReports.id')
    .limit(sql.lit(limits.pageSize.max))
    .execute();
  if (rows.length === 0) return { reviews: [], heldReportAlerts: [], erasedHeldSessionIds: [] };

  const sessionIds = rows.map((row) => row.sessionId);
  const alerts = await selectAlerts(db)
    .where('sessionId', 'in', sessionIds)
    .where(
      'heldReportId',
      'in',
      rows.map((row) => row.id),
    )
    .where('level', '=', 'urgent')
    .orderBy('id')
    .execute();
  return {
    reviews: rows
      .map(({ id, erasedAt, ...row }) => ({
        ...row,
        heldAt: toIso(row.heldAt),
        decidedAt: toIso(row.decidedAt),
      }))
      .reverse(),
    heldReportAlerts: alerts.map(toAlert).map((alert) => ({
      ...alert,
      customerId: null,
      acknowledgementNote: null,
      // A weight-loss finding would reveal the birth weight to a nurse with no access.
      findings: alert.findings.flatMap(({ babyId, ...finding }) =>
        finding.level === 'urgent' ? finding : [],
      ),
    })),
    erasedHeldSessionIds: rows.filter((row) => row.erasedAt !== null).map((row) => row.sessionId),
  };
}
