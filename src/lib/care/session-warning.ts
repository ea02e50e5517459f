import type { Alert, Finding } from '#types/care/alert';
import type { Outcome } from '#types/care/outcome';
import type { Session } from '#types/sessions/session';
import { findingsBeyond, judgeByItself, judgeOutcome, stillSpeaksAt } from './alerts';
import { type CareRecord, observationsOf, recordsOf } from './records';
import { babiesInCare, type BabyNames, type CareSubjects } from './subjects';

/** What a session's records found, set against what the office has made of it. */
export interface SessionWarning {
  /** Those that no coordinator has acknowledged. */
  open: Finding[];
  /** Some of them are in no alert that the phone knows of. */
  untold: boolean;
  acknowledged: Alert[];
}

/**
 * For what the server has, the nurse sees the office's own alerts. The phone judges only the rest,
 * so that it shows offline.
 */
export function sessionWarning(
  session: Session,
  customer: CareSubjects | undefined,
  alerts: readonly Alert[],
  customerSessions: readonly Session[] = [session],
): SessionWarning {
  const own = alerts.filter((alert) => alert.sessionId === session.id);
  const live = own.filter((alert) => alert.correctedAt === null);
  const babies = babiesInCare(customer, session.service);
  const untold = recordsOf([session])
    .filter((record) => !hasArrived(record, session))
    .flatMap(({ outcome, time, observationId }) => {
      const speaks = ({ raisedAt, acknowledgedAt }: Alert): boolean =>
        observationId
          ? Date.parse(raisedAt) >= time
          : stillSpeaksAt(time, acknowledgedAt ? Date.parse(acknowledgedAt) : null);
      const findings = judgeOutcome(outcome, babies, {
        time,
        records: recordsOf(customerSessions),
      });
      return findingsBeyond(findings, findingsOf(live.filter(speaks)));
    });
  const waiting = findingsOf(live.filter((alert) => alert.acknowledgedAt === null));
  return {
    open: [...waiting, ...untold].filter(
      (finding, index, all) => findingsBeyond([finding], all.slice(0, index)).length > 0,
    ),
    untold: untold.length > 0,
    acknowledged: own.filter((alert) => alert.acknowledgedAt !== null),
  };
}

/** Whether the office has been told of what is urgent in a form, and what it answered. */
export function tellingOf(
  outcome: Outcome,
  session: Session,
  names: BabyNames,
  alerts: readonly Alert[],
  now: number,
): { told: boolean; answer: Alert | undefined } {
  const urgent = judgeByItself(outcome, names).filter(({ level }) => level === 'urgent');
  const recent = observationsOf(session).filter(({ occurredAt }) =>
    stillSpeaksAt(now, Date.parse(occurredAt)),
  );
  const told =
    findingsBeyond(
      urgent,
      recent.flatMap((one) => judgeByItself(one, names)),
    ).length === 0;
  const lastTime = recent.at(-1)?.occurredAt ?? '';
  const answer = alerts.find(
    ({ sessionId, acknowledgedAt, findings }) =>
      sessionId === session.id &&
      acknowledgedAt !== null &&
      acknowledgedAt >= lastTime &&
      findingsBeyond(urgent, findings).length === 0,
  );
  return { told, answer };
}

function hasArrived({ observationId }: CareRecord, session: Session): boolean {
  const observation = observationsOf(session).find(({ id }) => id === observationId);
  return (observation ?? session).reportedAt !== null;
}

function findingsOf(alerts: readonly Alert[]): Finding[] {
  return alerts.flatMap((alert) => alert.findings);
}
