import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { babyNamesOf } from '#lib/care/subjects';
import { distinct } from '#lib/core/collections';
import { customerNameIn } from '#lib/held-reports/salvage';
import { toIso } from '#lib/time/vietnam-time';
import { selectAlerts, toAlert } from '../care/alerts';
import type { Work } from '../core/context';
import { fromJson } from '../database/columns';

export async function openAlerts({ db }: Work): Promise<AttentionItem[]> {
  const rows = await selectAlerts(db)
    .innerJoin('nurses', 'nurses.userId', 'alerts.nurseId')
    .select(['fullName', 'nurses.phone'])
    .where('acknowledgedAt', 'is', null)
    // Urgent before watch, and new before old, so that no backlog hides a sick baby.
    .orderBy('level')
    .orderBy('receivedAt', 'desc')
    .limit(MOST_ROWS)
    .execute();
  const customers = await db
    .selectFrom('customers')
    .selectAll()
    .where('id', 'in', distinct(rows.map((row) => row.customerId)))
    .execute();
  const contacts = new Map(
    customers.map((customer) => {
      const { id, motherName, phone } = customer;
      const babyNames = babyNamesOf({ ...customer, otherBabies: fromJson(customer.otherBabies) });
      return [id, { id, motherName, phone, babyNames }];
    }),
  );
  return rows.map((row) => ({
    kind: `${row.level}_alert`,
    id: `alert:${row.id}`,
    at: toIso(row.recordedBy ? row.receivedAt : row.raisedAt),
    sessionId: row.sessionId,
    alert: toAlert(row),
    nurse: { id: row.nurseId, fullName: row.fullName, phone: row.phone },
    customer: contacts.get(row.customerId ?? '') ?? null,
  }));
}

export async function heldReports({ db }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('heldReports')
    .innerJoin('nurses', 'nurses.userId', 'heldReports.nurseId')
    .leftJoin('customers', 'customers.id', 'heldReports.customerId')
    .leftJoin('sessions', 'sessions.id', 'heldReports.sessionId')
    .select(['heldReports.id as heldReportId', 'sessionId', 'heldAt', 'report as sent'])
    .select(['userId', 'fullName', 'nurses.phone'])
    .select(['motherName as customerName', 'sessions.status as sessionStatus'])
    .where('heldReports.status', '=', 'held')
    .orderBy('heldAt')
    .limit(MOST_ROWS)
    .execute();
  return rows.map(({ heldAt, userId, fullName, phone, sent, ...report }) => ({
    kind: 'held_report',
    id: `held_report:${report.heldReportId}`,
    at: toIso(heldAt),
    nurse: { id: userId, fullName, phone },
    ...report,
    customerName: report.customerName ?? customerNameIn(fromJson(sent)),
  }));
}
