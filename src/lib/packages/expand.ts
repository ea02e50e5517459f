import type { DayRange } from '#types/leave/leave';
import type { ServiceType } from '#types/sessions/service';
import type { NewSession } from '#types/sessions/session';
import { closureDuring, holdsDay } from '../leave/days';
import { DAY, dayOf, MINUTE, timeAt, toIso, weekdayOf } from '../time/vietnam-time';

export interface PackagePattern {
  service: ServiceType;
  firstDay: string;
  weekdays: readonly number[];
  /** `09:30`, in Vietnam. */
  clock: string;
  durationMin: number;
  count: number;
}

export function isClosed(day: string, closures: readonly DayRange[]): boolean {
  return closures.some((closure) => holdsDay(closure, day));
}

/** A package's visits: one on each chosen weekday from the first day on, none touching a closure. */
export function expandPackage(
  plan: PackagePattern,
  closures: readonly DayRange[] = [],
): NewSession[] {
  const { service, durationMin } = plan;
  const sessions: NewSession[] = [];
  if (plan.weekdays.length === 0) return sessions;
  for (let start = timeAt(plan.firstDay, plan.clock); sessions.length < plan.count; start += DAY) {
    const span = { start, end: start + durationMin * MINUTE };
    if (plan.weekdays.includes(weekdayOf(dayOf(start))) && !closureDuring(span, closures)) {
      sessions.push({ startAt: toIso(start), durationMin, service });
    }
  }
  return sessions;
}
