import type { Finding } from '#types/care/alert';
import { findingsBeyond, levelOf, stillSpeaksAt } from '#lib/care/alerts';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { fromJson, toJson } from '../database/columns';
import type { AlertRow } from '../database/tables/alerts';
import { type AlertSource, type CareHistory, findingsIn, raiseAlert } from './raise';

/**
 * After a correction, a new birth weight or a late weight: in each record that it bears on, what is
 * new alerts as if just reported, and what is gone stops ringing.
 */
export async function rejudge(work: Work, before: CareHistory, after: CareHistory): Promise<void> {
  for (const record of after.records) {
    const was = before.records.find(
      ({ sessionId, observationId }) =>
        sessionId === record.sessionId && observationId === record.observationId,
    );
    if (!was) continue;
    const [past, present] = [findingsIn(was, before), findingsIn(record, after)];
    const [gone, added] = [findingsBeyond(past, present), findingsBeyond(present, past)];
    if (gone.length + added.length === 0) continue;

    const alerts = await alertsOf(work, record);
    for (const alert of alerts) await takeBack(work, alert, gone);
    const raised = alerts.flatMap((alert) => fromJson(alert.findings));
    await raiseAlert(work, record, after.customer?.id, findingsBeyond(added, raised));
  }
}

/** The record's own alerts and, for an outcome, those of the observations that spoke for it. */
async function alertsOf({ db }: Work, record: AlertSource): Promise<AlertRow[]> {
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where('sessionId', '=', record.sessionId)
    .where('nurseId', '=', record.nurseId)
    .where('correctedAt', 'is', null)
    .execute();
  return alerts.filter(
    ({ observationId, acknowledgedAt }) =>
      observationId === record.observationId ||
      (record.observationId === null && stillSpeaksAt(record.time, acknowledgedAt)),
  );
}

/** No correction closes an urgent alert: it waits quietly until a coordinator has seen it. */
async function takeBack({ db, now }: Work, alert: AlertRow, gone: Finding[]): Promise<void> {
  const findings = fromJson(alert.findings);
  const remaining = findingsBeyond(findings, gone);
  if (remaining.length === findings.length) return;

  const update = db.updateTable('alerts').where('id', '=', alert.id);
  const level = levelOf(remaining);
  if (level === alert.level) {
    await update.set({ findings: toJson(remaining) }).execute();
  } else if (alert.level === 'watch' && alert.acknowledgedAt === null) {
    await db.deleteFrom('alerts').where('id', '=', alert.id).execute();
  } else {
    const corrected = toJson(findingsBeyond(findings, remaining));
    await update.set({ level: 'watch', findings: corrected, correctedAt: now }).execute();
    // What was not corrected lives on, as an alert of its own.
    if (level)
      await db
        .insertInto('alerts')
        .values({ ...alert, id: newId(), level, findings: toJson(remaining) })
        .execute();
  }
}
