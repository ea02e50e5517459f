import type { NewCustomer } from '#types/customers/customer';
import type { Difference } from '#types/imports/import';
import type { DayRange } from '#types/leave/leave';
import type { Pattern } from '#types/packages/package';
import type { ServiceType } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';
import type { PackagePattern } from '../packages/expand';
import { isUnfinished } from '../sessions/status';
import { clockOf, dayOf, timeAt } from '../time/vietnam-time';
import { differenceIn } from './differences';
import { type Booked, givesExactly } from './remaining-package';

/** How a row began when it was imported, which outlasts any change to its sessions. */
export interface Origin {
  service: ServiceType;
  /** Blank for a row without a package. */
  firstDay: string;
  /** The rest is missing from what 1.0.0 imported. */
  clock?: string;
  packageId?: string;
  nurseId?: string;
  /** Its price and what was paid, if it had any. */
  amounts?: string;
}

export interface KnownPackage extends Pattern {
  id: string;
  service: ServiceType;
  count: number;
  usedBefore: number;
  origin: Origin | undefined;
  /** Earliest first. They may be left out where each of her rows has its origin. */
  sessions: (Booked & { id: string; status: SessionStatus })[];
}

/** A customer in the company's records. */
export interface KnownCustomer {
  id: string;
  details: NewCustomer;
  nurseId: string | null;
  /** Whether she has a price or a payment. */
  hasAccount: boolean;
  /** The `amounts` of each row that brought money to her account. */
  importedAmounts: string[];
  packages: KnownPackage[];
}

/** Where a row says that it starts, or else where it does. */
function startsOf({ origin, sessions: [first], time }: KnownPackage): Origin[] {
  const booked = first && {
    ...first,
    firstDay: dayOf(first.startAt),
    clock: clockOf(first.startAt),
  };
  return [origin && { clock: time, ...origin }, booked].filter((start) => start !== undefined);
}

export function startsLike(known: KnownPackage, plan: PackagePattern): boolean {
  return startsOf(known).some(
    ({ service, firstDay, clock }) =>
      service === plan.service && firstDay === plan.firstDay && clock === plan.clock,
  );
}

export function startsOnSameDay(known: KnownPackage, plan: PackagePattern): boolean {
  return startsOf(known).some(
    ({ service, firstDay }) => service === plan.service && firstDay === plan.firstDay,
  );
}

/** Whether the row is just what is left of the package, as in an export. */
export function isRestOf(
  { service, sessions }: KnownPackage,
  plan: PackagePattern,
  closures: readonly DayRange[],
): boolean {
  const start = timeAt(plan.firstDay, plan.clock);
  const rest = sessions.filter(({ startAt, status }) => startAt >= start && status !== 'cancelled');
  return service === plan.service && givesExactly(plan, closures, rest);
}

export function hasSessionsToCome({ sessions }: KnownPackage, now: number): boolean {
  return sessions.some((session) => isUnfinished(session) && session.endAt > now);
}

export function packageDifferences(known: KnownPackage, plan: PackagePattern): Difference[] {
  const firstDay = startsOnSameDay(known, plan) ? plan.firstDay : startsOf(known).at(-1)?.firstDay;
  return [
    ...differenceIn('firstDay', firstDay, plan.firstDay),
    ...differenceIn('clock', known.time, plan.clock),
    ...differenceIn('count', known.count, plan.count),
    ...differenceIn('durationMin', known.durationMin, plan.durationMin),
    ...differenceIn('weekdays', known.weekdays, plan.weekdays),
  ];
}
