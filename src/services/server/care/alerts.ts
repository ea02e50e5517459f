import type { SelectQueryBuilder } from 'kysely';
import type { Alert } from '#types/care/alert';
import { toIso } from '#lib/time/vietnam-time';
import { mapPage, paginate } from '../core/paging';
import { useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { AlertRow } from '../database/tables/alerts';
import type { Tables } from '../database/tables/index';

type AlertView = AlertRow & { acknowledgedByName: string | null };

/** Rows for `toAlert`. The caller scopes them. */
export function selectAlerts(db: Db): SelectQueryBuilder<Tables, 'alerts', AlertView> {
  return db
    .selectFrom('alerts')
    .selectAll('alerts')
    .select((alert) =>
      alert
        .selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'alerts.acknowledgedBy')
        .as('acknowledgedByName'),
    );
}

export function toAlert(row: AlertView): Alert {
  return {
    id: row.id,
    level: row.level,
    findings: fromJson(row.findings),
    sessionId: row.sessionId,
    customerId: row.customerId,
    nurseId: row.nurseId,
    raisedAt: toIso(row.raisedAt),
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
