import type { Finding } from '#types/care/alert';
import { isWorthACall, judgeOutcome, levelOf } from '#lib/care/alerts';
import { babiesInCare } from '#lib/care/subjects';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { notify } from '../core/notices';
import { fromJson, toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import type { StoredRecord } from './records';

/** A customer and her records, as far as they bear on one another. */
export interface CareHistory {
  /** Absent when a held report names no known session. */
  customer: CustomerRow | undefined;
  records: readonly StoredRecord[];
}

export interface AlertSource extends StoredRecord {
  heldReportId?: string;
  /** The coordinator who recorded it, if the nurse did not. */
  recordedBy?: string;
}

export function findingsIn(record: StoredRecord, { customer, records }: CareHistory): Finding[] {
  const subjects = customer && { ...customer, otherBabies: fromJson(customer.otherBabies) };
  const babies = babiesInCare(subjects, record.service);
  return judgeOutcome(record.outcome, babies, { time: record.time, records });
}

export async function raiseAlert(
  work: Work,
  source: AlertSource,
  customerId: string | undefined,
  findings: Finding[],
): Promise<void> {
  const level = levelOf(findings);
  if (!level) return;

  const { sessionId, nurseId, heldReportId, observationId, recordedBy } = source;
  const id = newId();
  const pushed = isWorthACall(findings);
  await work.db
    .insertInto('alerts')
    .values({
      id,
      level,
      findings: toJson(findings),
      sessionId,
      customerId,
      nurseId,
      heldReportId,
      observationId,
      recordedBy,
      raisedAt: source.time,
      receivedAt: work.now,
      pushedAt: pushed ? work.now : null,
    })
    .execute();
  if (pushed)
    await notify(work, { kind: level === 'urgent' ? 'urgent_alert' : 'warm_alert', alertId: id });
}
