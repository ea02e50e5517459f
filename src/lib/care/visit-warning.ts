import type { Alert, Finding } from '#types/sessions/alert';
import type { Visit } from '../agenda/visits';
import { findingsBeyond, judgeOutcome } from './alerts';
import { babiesInCare, type Family } from './subjects';

/** What a nurse's own report found, set against what the office has made of it. */
export interface VisitWarning {
  /** Those that no coordinator has acknowledged. The phone judges them, so they show offline. */
  open: Finding[];
  acknowledged: Alert[];
}

export function visitWarning(
  visit: Visit,
  family: Family | undefined,
  alerts: readonly Alert[],
): VisitWarning {
  const acknowledged = alerts.filter(
    (alert) => alert.sessionId === visit.id && alert.acknowledgedAt !== null,
  );
  const findings = judgeOutcome(visit, babiesInCare(family, visit.service));
  const seen = acknowledged.flatMap((alert) => (alert.correctedAt ? [] : alert.findings));
  return { open: findingsBeyond(findings, seen), acknowledged };
}
