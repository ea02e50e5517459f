import type { Readings } from '#types/care/outcome';
import type { Baby } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { dayOf, daysBetween } from '../time/vietnam-time';
import { allReadings } from './outcome';

/** One baby's readings at one visit. */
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

/** The visits at which the baby at `index` was measured, earliest first. */
export function measurementsOf(
  baby: Baby,
  index: number,
  sessions: readonly Session[],
): Measurement[] {
  return completedSessions(sessions).flatMap((session) => {
    const readings = allReadings(session)[index];
    if (!readings || (readings.babyWeightG === null && readings.babyTempC === null)) return [];
    const time = sessionTime(session);
    const ageDays = baby.babyBirthDate ? daysBetween(baby.babyBirthDate, dayOf(time)) : -1;
    return {
      ...readings,
      sessionId: session.id,
      time,
      ageDays: ageDays < 0 ? null : ageDays,
      fromBirthPercent: percentChange(baby.birthWeightG, readings.babyWeightG),
    };
  });
}

function percentChange(from: number | null, to: number | null): number | null {
  return from === null || to === null ? null : ((to - from) * 100) / from;
}
