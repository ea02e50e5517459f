import type { Readings, Vitals } from '#types/care/outcome';
import type { Baby } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { isUnfinished } from '../sessions/status';
import { measurementsOf, sessionTime } from './measurements';
import { observationsOf, recordsOf } from './records';

/** What a nurse wants to know before she rings the bell, whoever did the earlier visits. */
export interface DoorSummary {
  /** Each baby's latest weight and latest temperature, which may be from different visits. */
  lastReadings: Readings[];
  lastVitals: Vitals | undefined;
  /** The latest visit with notes or issues. */
  lastNoted: Session | undefined;
  /** The visit before this one, ended or not, if it has observations: the last shift's handover. */
  lastObserved: Session | undefined;
}

export function doorSummary(
  session: Session,
  babies: readonly Baby[],
  customerSessions: readonly Session[],
): DoorSummary {
  const before = isUnfinished(session) ? Infinity : sessionTime(session);
  const earlier = customerSessions
    .filter((other) => other.id !== session.id && sessionTime(other) < before)
    .filter((other) => other.status === 'completed' || observationsOf(other).length > 0)
    .sort((a, b) => sessionTime(a) - sessionTime(b));
  const previous = earlier.findLast((other) => other.service === session.service);
  return {
    lastReadings: babies.map((baby, index) => {
      const measurements = measurementsOf(baby, index, earlier);
      const last = (name: keyof Readings): number | null =>
        measurements.findLast((measurement) => measurement[name] !== null)?.[name] ?? null;
      return { babyWeightG: last('babyWeightG'), babyTempC: last('babyTempC') };
    }),
    lastVitals: recordsOf(earlier)
      .flatMap(({ outcome }) => outcome.vitals ?? [])
      .at(-1),
    lastNoted: earlier.findLast((other) => other.motherNotes ?? other.issues),
    lastObserved: previous && observationsOf(previous).length > 0 ? previous : undefined,
  };
}
