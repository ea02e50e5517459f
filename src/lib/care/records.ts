import type { Observation } from '#types/care/observation';
import type { Outcome } from '#types/care/outcome';
import type { Session } from '#types/sessions/session';
import { changesBetween } from '../core/changes';
import { outcomeOf } from './outcome';

/** One thing that was written down: an observation, or a completed session's outcome. */
export interface CareRecord {
  sessionId: string;
  /** Null for the session's outcome. */
  observationId: string | null;
  /** When it was measured. */
  time: number;
  outcome: Outcome;
}

/** An agenda that 1.0.0 left on a phone has no observations. */
export function observationsOf(session: Pick<Session, 'observations'>): Observation[] {
  return (session.observations as Observation[] | undefined) ?? [];
}

/** Whether the session's last observation says just this, as after "Tell the office now". */
export function wasJustSent(outcome: Outcome, session: Session): boolean {
  const last = observationsOf(session).at(-1);
  return !!last && Object.keys(changesBetween(outcomeOf(last), outcome)).length === 0;
}

/** Earliest first. */
export function recordsOf(sessions: readonly Session[]): CareRecord[] {
  return sessions.flatMap(recordsOfOne).sort((a, b) => a.time - b.time);
}

function recordsOfOne(session: Session): CareRecord[] {
  const records = observationsOf(session).map((observation): CareRecord => ({
    sessionId: session.id,
    observationId: observation.id,
    time: Date.parse(observation.occurredAt),
    outcome: outcomeOf(observation),
  }));
  if (session.status !== 'completed') return records;
  const time = Date.parse(session.completedAt ?? session.startAt);
  return [
    ...records,
    { sessionId: session.id, observationId: null, time, outcome: outcomeOf(session) },
  ];
}
