import { everyWeekday } from '#types/fields';
import type { DayRange } from '#types/people/leave';
import type { ServiceType } from '#types/service';
import type { SessionStatus } from '#types/sessions/session';
import { distinct } from '../../collections';
import { expandPackage, type VisitPackage } from '../../sessions/package';
import { clockOf, dayOf, MINUTE, spanOf, timeAt, weekdayOf } from '../../time/vietnam-time';

interface Booked {
  service: ServiceType;
  startAt: number;
  endAt: number;
}

function givesExactly(
  plan: VisitPackage,
  closures: readonly DayRange[],
  visits: readonly Booked[],
): boolean {
  if (visits.length !== plan.count) return false;
  return expandPackage(plan, closures)
    .map(spanOf)
    .every(
      ({ start, end }, index) => start === visits[index]?.startAt && end === visits[index].endAt,
    );
}

/** The package that gives exactly these visits, earliest first, if there is one. */
export function packageBehind(
  visits: readonly Booked[],
  service: ServiceType,
  closures: readonly DayRange[],
): VisitPackage | undefined {
  const [first] = visits;
  if (!first || visits.some((visit) => visit.service !== service)) return undefined;
  const start = {
    service,
    firstDay: dayOf(first.startAt),
    clock: clockOf(first.startAt),
    durationMin: (first.endAt - first.startAt) / MINUTE,
    count: visits.length,
  };
  const weekdaysSeen = distinct(visits.map((visit) => weekdayOf(dayOf(visit.startAt))));
  return [everyWeekday, weekdaysSeen]
    .map((weekdays) => ({ ...start, weekdays }))
    .find((plan) => givesExactly(plan, closures, visits));
}

/** By its start date or, on that day itself, by the time of its first visit. */
export function hasStarted(
  plan: VisitPackage,
  closures: readonly DayRange[],
  now: number,
): boolean {
  const today = dayOf(now);
  if (plan.firstDay !== today) return plan.firstDay < today;
  return expandPackage({ ...plan, count: 1 }, closures).some((first) => spanOf(first).start < now);
}

/** What is still to come of a package that has started. */
export function restOf(
  plan: VisitPackage,
  closures: readonly DayRange[],
  now: number,
): { firstDay: string; count: number } | undefined {
  const rest = expandPackage(plan, closures)
    .map(spanOf)
    .filter(({ start }) => start >= now);
  return rest[0] && { firstDay: dayOf(rest[0].start), count: rest.length };
}

/** The row that a customer was imported from. */
export interface Origin {
  service?: unknown;
  firstDay?: unknown;
}

export type PastSession = Booked & { status: SessionStatus };

/** A customer's past, as far as it tells whether she has a row's package already. */
interface PackageHistory {
  origin: Origin | undefined;
  sessions: readonly PastSession[];
}

/** It has her start date or, as in an export, is just what is left of her visits. */
export function hasPackage(
  { origin, sessions }: PackageHistory,
  plan: VisitPackage,
  closures: readonly DayRange[],
): boolean {
  const visits = sessions
    .filter(({ service }) => service === plan.service)
    .sort((a, b) => a.startAt - b.startAt);
  // An imported start date outlasts any change to her visits.
  const imported = origin?.service === plan.service && origin.firstDay;
  const firstDay = imported || (visits[0] && dayOf(visits[0].startAt));
  if (firstDay === plan.firstDay) return true;

  const start = timeAt(plan.firstDay, plan.clock);
  const rest = visits.filter(({ startAt, status }) => startAt >= start && status !== 'cancelled');
  return givesExactly(plan, closures, rest);
}
