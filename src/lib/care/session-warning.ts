import type { Alert, Finding } from '#types/care/alert';
import type { AgendaSession } from '../agenda/view';
import { findingsBeyond, judgeOutcome } from './alerts';
import { babiesInCare, type CareSubjects } from './subjects';

/** What a nurse's own report found, set against what the office has made of it. */
export interface SessionWarning {
  /** Those that no coordinator has acknowledged. The phone judges them, so they show offline. */
  open: Finding[];
  acknowledged: Alert[];
}

export function sessionWarning(
  session: AgendaSession,
  customer: CareSubjects | undefined,
  alerts: readonly Alert[],
): SessionWarning {
  const acknowledged = alerts.filter(
    (alert) => alert.sessionId === session.id && alert.acknowledgedAt !== null,
  );
  const findings = judgeOutcome(session, babiesInCare(customer, session.service));
  const seen = acknowledged.flatMap((alert) => (alert.correctedAt ? [] : alert.findings));
  return { open: findingsBeyond(findings, seen), acknowledged };
}
