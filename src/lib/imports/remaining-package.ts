import { everyWeekday } from '#types/core/fields';
import type { DayRange } from '#types/leave/leave';
import type { ServiceType } from '#types/sessions/service';
import { distinct } from '../core/collections';
import { closuresFor, expandPackage, type PackagePattern } from '../packages/expand';
import { clockOf, dayOf, MINUTE, type Span, spanOf, weekdayOf } from '../time/vietnam-time';

export interface Booked {
  service: ServiceType;
  startAt: number;
  endAt: number;
}

/** Many rows of a file have one schedule, which is worked out once for each list of closures. */
const expansions = new WeakMap<readonly DayRange[], Map<string, Span[]>>();
const MOST_EXPANSIONS = 200;

export function spansOf(plan: PackagePattern, closures: readonly DayRange[]): readonly Span[] {
  const { service, firstDay, clock, durationMin, count, weekdays } = plan;
  const key = `${service} ${firstDay} ${clock} ${durationMin} ${count} ${weekdays.join()}`;
  const known = expansions.get(closures) ?? new Map<string, Span[]>();
  if (known.size >= MOST_EXPANSIONS) known.clear();
  const spans = known.get(key) ?? expandPackage(plan, closures).map(spanOf);
  expansions.set(closures, known.set(key, spans));
  return spans;
}

/** The closures that make a row's package longer. */
export function closuresSkippedBy<Closure extends DayRange>(
  plan: PackagePattern,
  closures: readonly Closure[],
): Closure[] {
  const ahead = closuresFor(plan.service, closures).filter(
    ({ lastDay }) => lastDay >= plan.firstDay,
  );
  if (ahead.length === 0) return [];
  const lastDay = dayOf(spansOf(plan, closures).at(-1)?.start ?? 0);
  return ahead.filter(({ firstDay }) => firstDay < lastDay);
}

export function givesExactly(
  plan: PackagePattern,
  closures: readonly DayRange[],
  booked: readonly Booked[],
): boolean {
  if (booked.length !== plan.count) return false;
  return spansOf(plan, closures).every(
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
  return spansOf({ ...plan, count: 1 }, closures).some(({ start }) => start < now);
}

/** What is still to come of a package that has started. */
export function restOf(
  plan: PackagePattern,
  closures: readonly DayRange[],
  now: number,
): { firstDay: string; count: number } | undefined {
  const rest = spansOf(plan, closures).filter(({ start }) => start >= now);
  return rest[0] && { firstDay: dayOf(rest[0].start), count: rest.length };
}
