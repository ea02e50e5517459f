import type { Finding } from '#types/care/alert';
import type { Outcome } from '#types/care/outcome';
import { findingsBeyond, levelOf } from '#lib/care/alerts';
import type { Work } from '../core/context';
import { fromJson, toJson } from '../database/columns';
import type { AlertRow } from '../database/tables/alerts';
import { findingsIn, type JudgedOutcome, raiseAlert } from './raise';

/** After a correction: what is new alerts as if just reported, and what is gone stops ringing. */
export async function rejudge(work: Work, judged: JudgedOutcome, before: Outcome): Promise<void> {
  const present = findingsIn(judged);
  const gone = findingsBeyond(findingsIn({ ...judged, outcome: before }), present);
  const alerts = await work.db
    .selectFrom('alerts')
    .selectAll()
    .where('sessionId', '=', judged.sessionId)
    .where('nurseId', '=', judged.nurseId)
    .where('correctedAt', 'is', null)
    .execute();
  for (const alert of alerts) await takeBack(work, alert, gone);

  const raised = alerts.flatMap((alert) => fromJson(alert.findings));
  await raiseAlert(work, judged, findingsBeyond(present, raised));
}

/** No correction closes an urgent alert: it waits quietly until a coordinator has seen it. */
async function takeBack({ db, now }: Work, alert: AlertRow, gone: Finding[]): Promise<void> {
  const findings = fromJson(alert.findings);
  const remaining = findingsBeyond(findings, gone);
  if (remaining.length === findings.length) return;

  const update = db.updateTable('alerts').where('id', '=', alert.id);
  if (levelOf(remaining) === alert.level)
    await update.set({ findings: toJson(remaining) }).execute();
  else if (alert.level === 'watch' && alert.acknowledgedAt === null)
    await db.deleteFrom('alerts').where('id', '=', alert.id).execute();
  else await update.set({ level: 'watch', correctedAt: now }).execute();
}
