import { everyWeekday } from '#types/core/fields';
import type { DayRange } from '#types/leave/leave';
import type { ServiceType } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';
import { distinct } from '../core/collections';
import { expandPackage, type PackagePattern } from '../packages/expand';
import { clockOf, dayOf, MINUTE, spanOf, timeAt, weekdayOf } from '../time/vietnam-time';

interface Booked {
  service: ServiceType;
  startAt: number;
  endAt: number;
}

function givesExactly(
  plan: PackagePattern,
  closures: readonly DayRange[],
  booked: readonly Booked[],
): boolean {
  if (booked.length !== plan.count) return false;
  return expandPackage(plan, closures)
    .map(spanOf)
    .every(
      ({ start, end }, index) => start === booked[index]?.startAt && end === booked[index].endAt,
    );
}

/** The package that gives exactly these visits, earliest first, if there is one. */
export function packageBehind(
  booked: readonly Booked[],
  service: ServiceType,
  closures: readonly DayRange[],
): PackagePattern | undefined {
  const [first] = booked;
  if (!first || booked.some((session) => session.service !== service)) return undefined;
  const start = {
    service,
    firstDay: dayOf(first.startAt),
    clock: clockOf(first.startAt),
    durationMin: (first.endAt - first.startAt) / MINUTE,
    count: booked.length,
  };
  const weekdaysSeen = distinct(booked.map((session) => weekdayOf(dayOf(session.startAt))));
  return [everyWeekday, weekdaysSeen]
    .map((weekdays) => ({ ...start, weekdays }))
    .find((plan) => givesExactly(plan, closures, booked));
}

/** By its start date or, on that day itself, by the time of its first visit. */
export function hasStarted(
  plan: PackagePattern,
  closures: readonly DayRange[],
  now: number,
): boolean {
  const today = dayOf(now);
  if (plan.firstDay !== today) return plan.firstDay < today;
  return expandPackage({ ...plan, count: 1 }, closures).some((first) => spanOf(first).start < now);
}

/** What is still to come of a package that has started. */
export function restOf(
  plan: PackagePattern,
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

/** True if the start dates match, or if the row is just the customer's remaining sessions, as in an export. */
export function hasPackage(
  { origin, sessions }: PackageHistory,
  plan: PackagePattern,
  closures: readonly DayRange[],
): boolean {
  const booked = sessions
    .filter(({ service }) => service === plan.service)
    .sort((a, b) => a.startAt - b.startAt);
  // An imported start date outlasts any change to the customer's visits.
  const imported = origin?.service === plan.service && origin.firstDay;
  const firstDay = imported || (booked[0] && dayOf(booked[0].startAt));
  if (firstDay === plan.firstDay) return true;

  const start = timeAt(plan.firstDay, plan.clock);
  const rest = booked.filter(({ startAt, status }) => startAt >= start && status !== 'cancelled');
  return givesExactly(plan, closures, rest);
}
