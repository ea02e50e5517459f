import type { DayRange } from '#types/leave/leave';
import type { ServiceType } from '#types/sessions/service';
import type { NewSession } from '#types/sessions/session';
import { isAdultCare } from '../customers/babies';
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

/** The closures that a service's packages step over. A patient cannot wait for the end of a holiday. */
export function closuresFor<Closure extends DayRange>(
  service: ServiceType,
  closures: readonly Closure[],
): readonly Closure[] {
  return isAdultCare(service) ? [] : closures;
}

/** A package's visits: one on each chosen weekday from the first day on, stepping over closures. */
export function expandPackage(
  plan: PackagePattern,
  closures: readonly DayRange[] = [],
): NewSession[] {
  const { service, durationMin } = plan;
  const sessions: NewSession[] = [];
  const closed = closuresFor(service, closures);
  if (plan.weekdays.length === 0) return sessions;
  for (let start = timeAt(plan.firstDay, plan.clock); sessions.length < plan.count; start += DAY) {
    const span = { start, end: start + durationMin * MINUTE };
    if (plan.weekdays.includes(weekdayOf(dayOf(start))) && !closureDuring(span, closed)) {
      sessions.push({ startAt: toIso(start), durationMin, service });
    }
  }
  return sessions;
}
