import type { Finding } from '#types/care/alert';
import type { Outcome } from '#types/care/outcome';
import { judgeOutcome, levelOf } from '#lib/care/alerts';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { notify } from '../core/notices';
import { babiesOf } from '../customers/present';
import { toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';

export interface JudgedOutcome {
  sessionId: string;
  nurseId: string;
  /** Absent when a held report names no known session. */
  customer: CustomerRow | undefined;
  heldReportId?: string;
  outcome: Outcome;
}

export function findingsIn({ outcome, customer }: JudgedOutcome): Finding[] {
  return judgeOutcome(outcome, customer ? babiesOf(customer) : []);
}

export async function raiseAlert(
  work: Work,
  judged: JudgedOutcome,
  findings = findingsIn(judged),
): Promise<void> {
  const { sessionId, nurseId, customer, heldReportId } = judged;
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
