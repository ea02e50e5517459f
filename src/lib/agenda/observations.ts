import type { Observation } from '#types/care/observation';
import type { OwnHeldReport } from '#types/held-reports/held-report';
import type { OutboxEntry } from '#types/outbox/entry';
import type { Session } from '#types/sessions/session';
import { namedOutcomeOf } from '../care/outcome';
import { observationsOf } from '../care/records';

/** A session's observations with those that only this phone has, earliest first. */
export function observationsWith(
  session: Session,
  nurseId: string,
  entries: readonly OutboxEntry[],
  heldReports: readonly OwnHeldReport[],
): Observation[] {
  const arrived = observationsOf(session);
  const settled = new Set(
    [...arrived, ...heldReports.filter(({ status }) => status !== 'held')].map(
      ({ reportKey }) => reportKey,
    ),
  );
  const own = entries.flatMap((entry): Observation[] => {
    if (entry.kind !== 'observe' || settled.has(entry.key)) return [];
    const { key, occurredAt } = entry;
    const outcome = namedOutcomeOf(entry.outcome, session);
    return [{ id: key, reportKey: key, nurseId, occurredAt, reportedAt: null, ...outcome }];
  });
  return [...arrived, ...own].sort((a, b) => a.occurredAt.localeCompare(b.occurredAt));
}
