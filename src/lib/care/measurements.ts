import type { Readings } from '#types/care/outcome';
import type { Baby } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { dayOf, daysBetween, HOUR } from '../time/vietnam-time';
import { allReadings, isMeasured, temperatureOf } from './outcome';
import { recordsOf } from './records';

/** One baby's readings at one time. */
export interface Measurement extends Readings {
  sessionId: string;
  time: number;
  /** Null without a birth date, or before it. */
  ageDays: number | null;
  /** Percent above or below birth weight; null unless both weights are known. */
  fromBirthPercent: number | null;
}

/** When the work was done, which may be far from when it was planned. */
export function sessionTime(session: Pick<Session, 'startedAt' | 'startAt'>): number {
  return Date.parse(session.startedAt ?? session.startAt);
}

/** Earliest first. */
export function completedSessions(sessions: readonly Session[]): Session[] {
  return sessions
    .filter((session) => session.status === 'completed')
    .sort((a, b) => sessionTime(a) - sessionTime(b));
}

/** Each time that the baby at `index` was measured, in outcomes and observations, earliest first. */
export function measurementsOf(
  baby: Baby,
  index: number,
  sessions: readonly Session[],
): Measurement[] {
  const measurements = recordsOf(sessions).flatMap(({ sessionId, time, outcome }) => {
    const readings = allReadings(outcome)[index];
    if (!readings || !isMeasured(readings)) return [];
    const ageDays = baby.babyBirthDate ? daysBetween(baby.babyBirthDate, dayOf(time)) : -1;
    return {
      babyWeightG: readings.babyWeightG,
      babyTempC: temperatureOf(readings),
      sessionId,
      time,
      ageDays: ageDays < 0 ? null : ageDays,
      fromBirthPercent: percentChange(baby.birthWeightG, readings.babyWeightG),
    };
  });
  return measurements.filter((one, at) => !isRepeated(one, measurements[at + 1]));
}

/** What was sent with "Tell the office now" comes again in the session's outcome. */
function isRepeated(one: Measurement, next: Measurement | undefined): boolean {
  return (
    next?.sessionId === one.sessionId &&
    next.time - one.time < HOUR &&
    next.babyWeightG === one.babyWeightG &&
    next.babyTempC === one.babyTempC
  );
}

function percentChange(from: number | null, to: number | null): number | null {
  return from === null || to === null ? null : ((to - from) * 100) / from;
}
