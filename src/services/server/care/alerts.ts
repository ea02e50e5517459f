import type { SelectQueryBuilder } from 'kysely';
import type { Alert } from '#types/care/alert';
import { babyIdOf } from '#lib/customers/babies';
import { toIso } from '#lib/time/vietnam-time';
import { mapPage, paginate } from '../core/paging';
import { useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { AlertRow } from '../database/tables/alerts';
import type { Tables } from '../database/tables/index';

type AlertView = AlertRow & Pick<Alert, 'acknowledgedByName' | 'recordedByName'>;

/** Rows for `toAlert`. The caller scopes them. */
export function selectAlerts(db: Db): SelectQueryBuilder<Tables, 'alerts', AlertView> {
  return db
    .selectFrom('alerts')
    .selectAll('alerts')
    .select((alert) => [
      alert
        .selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'alerts.acknowledgedBy')
        .as('acknowledgedByName'),
      alert
        .selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'alerts.recordedBy')
        .as('recordedByName'),
    ]);
}

export function toAlert(row: AlertView): Alert {
  const { customerId } = row;
  return {
    id: row.id,
    level: row.level,
    findings: fromJson(row.findings).map((finding) =>
      customerId && finding.baby !== undefined
        ? { ...finding, babyId: babyIdOf(customerId, finding.baby) }
        : finding,
    ),
    sessionId: row.sessionId,
    customerId,
    nurseId: row.nurseId,
    raisedAt: toIso(row.raisedAt),
    receivedAt: toIso(row.receivedAt),
    recordedByName: row.recordedBy && (row.recordedByName ?? ''),
    correctedAt: toIso(row.correctedAt),
    acknowledgedAt: toIso(row.acknowledgedAt),
    acknowledgedByName: row.acknowledgedByName,
    acknowledgementNote: row.acknowledgementNote,
  };
}

export const listAlerts = useCase('listAlerts', async (context, { params, query }) => {
  const customer = await readCustomer(context, params.id);
  const alerts = selectAlerts(context.db).where('customerId', '=', customer.id);
  const newestFirst = { by: 'raisedAt', type: 'number', id: 'id', descending: true } as const;
  return mapPage(await paginate(alerts, newestFirst, query), toAlert);
});
