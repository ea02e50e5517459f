import type { ServiceType } from '#types/service';
import type { NewSession } from '#types/sessions/session';
import { addDays, timeAt, toIso, weekdayOf } from '../time/vietnam-time';

export interface VisitPackage {
  service: ServiceType;
  firstDay: string;
  weekdays: readonly number[];
  /** `09:30`, in Vietnam. */
  clock: string;
  durationMin: number;
  count: number;
}

/** Days on which the company is closed; both ends are included. */
export interface ClosedDays {
  firstDay: string;
  lastDay: string;
}

export function isClosed(day: string, closures: readonly ClosedDays[]): boolean {
  return closures.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
}

/** A package's visits: one on each chosen weekday from the first day on, skipping closures. */
export function expandPackage(
  plan: VisitPackage,
  closures: readonly ClosedDays[] = [],
): NewSession[] {
  const { service, durationMin } = plan;
  const sessions: NewSession[] = [];
  if (plan.weekdays.length === 0) return sessions;
  for (let day = plan.firstDay; sessions.length < plan.count; day = addDays(day, 1)) {
    if (plan.weekdays.includes(weekdayOf(day)) && !isClosed(day, closures)) {
      sessions.push({ startAt: toIso(timeAt(day, plan.clock)), durationMin, service });
    }
  }
  return sessions;
}
