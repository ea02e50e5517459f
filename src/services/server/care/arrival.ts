import { findingsBeyond, stillSpeaksAt } from '#lib/care/alerts';
import type { Finding } from '#types/care/alert';
import { allReadings } from '#lib/care/outcome';
import { WEIGHT_MEMORY } from '#lib/care/weights';
import { DAY } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import type { ScheduledSession } from '../sessions/schedule';
import { type AlertSource, type CareHistory, findingsIn, raiseAlert } from './raise';
import { loadRecords, type StoredRecord } from './records';
import { rejudge } from './rejudge';

/** What a record that is about to be stored is judged against. Only a weight needs any of it. */
export async function historyAround(
  work: Work,
  record: StoredRecord,
  customer: CustomerRow | undefined,
  sessions: readonly ScheduledSession[],
): Promise<CareHistory> {
  if (allReadings(record.outcome).every((baby) => baby.babyWeightG === null))
    return { customer, records: [] };
  const since = record.time - WEIGHT_MEMORY - DAY;
  const begun = sessions.filter(
    ({ customerId, startedAt }) => customerId === customer?.id && (startedAt ?? 0) >= since,
  );
  return { customer, records: await loadRecords(work, begun) };
}

/** Raises a new record's alert. `history` is from before it was stored. */
export async function judgeArrival(
  work: Work,
  record: AlertSource,
  history: CareHistory,
): Promise<void> {
  const findings = await notYetTold(work, record, findingsIn(record, history));
  await raiseAlert(work, record, history.customer?.id, findings);

  // A weight that was sent late may show that a later one was a fall.
  if (!history.records.some(({ time }) => time > record.time)) return;
  const records = [...history.records, record].sort((a, b) => a.time - b.time);
  await rejudge(work, history, { ...history, records });
}

/** An outcome does not repeat what its session's observations have just raised, nor a correction its outcome. */
export async function notYetTold(
  { db }: Work,
  record: StoredRecord,
  findings: Finding[],
  isCorrection = false,
): Promise<Finding[]> {
  if (findings.length === 0 || record.observationId !== null) return findings;
  const alerts = await db
    .selectFrom('alerts')
    .select(['findings', 'acknowledgedAt'])
    .where('sessionId', '=', record.sessionId)
    .$if(!isCorrection, (query) => query.where('observationId', 'is not', null))
    .where('correctedAt', 'is', null)
    .execute();
  const told = alerts.filter(
    (alert) => isCorrection || stillSpeaksAt(record.time, alert.acknowledgedAt),
  );
  return findingsBeyond(
    findings,
    told.flatMap((alert) => fromJson(alert.findings)),
  );
}
