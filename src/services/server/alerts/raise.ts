import { judgeOutcome, levelOf } from '#lib/care/alerts';
import type { Finding } from '#types/sessions/alert';
import type { Outcome } from '#types/sessions/report';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { babiesOf } from '../customers/present';
import { toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { notify } from '../push/queue';

export interface JudgedReport {
  sessionId: string;
  nurseId: string;
  /** Absent when a held report names no known session. */
  customer: CustomerRow | undefined;
  heldReportId?: string;
  outcome: Outcome;
}

export function findingsIn({ outcome, customer }: JudgedReport): Finding[] {
  return judgeOutcome(outcome, customer ? babiesOf(customer) : []);
}

export async function raiseAlert(
  work: Work,
  report: JudgedReport,
  findings = findingsIn(report),
): Promise<void> {
  const { sessionId, nurseId, customer, heldReportId } = report;
  const level = levelOf(findings);
  if (!level) return;

  const id = newId();
  await work.db
    .insertInto('alerts')
    .values({
      id,
      level,
      findings: toJson(findings),
      sessionId,
      customerId: customer?.id,
      nurseId,
      heldReportId,
      raisedAt: work.now,
      pushedAt: level === 'urgent' ? work.now : null,
    })
    .execute();
  if (level === 'urgent') await notify(work, { kind: 'urgent_alert', alertId: id });
}
