import type { Readings } from '#types/care/outcome';
import type { Baby } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { isUnfinished } from '../sessions/status';
import { completedSessions, measurementsOf, sessionTime } from './measurements';

/** What a nurse wants to know before she rings the bell, whoever did the earlier visits. */
export interface DoorSummary {
  /** Each baby's latest weight and latest temperature, which may be from different visits. */
  lastReadings: Readings[];
  /** The latest visit with notes or issues. */
  lastNoted: Session | undefined;
}

export function doorSummary(
  session: Session,
  babies: readonly Baby[],
  customerSessions: readonly Session[],
): DoorSummary {
  const before = isUnfinished(session) ? Infinity : sessionTime(session);
  const earlier = completedSessions(customerSessions).filter(
    (other) => sessionTime(other) < before,
  );
  return {
    lastReadings: babies.map((baby, index) => {
      const measurements = measurementsOf(baby, index, earlier);
      const last = (name: keyof Readings): number | null =>
        measurements.findLast((measurement) => measurement[name] !== null)?.[name] ?? null;
      return { babyWeightG: last('babyWeightG'), babyTempC: last('babyTempC') };
    }),
    lastNoted: earlier.findLast((other) => other.motherNotes ?? other.issues),
  };
}
