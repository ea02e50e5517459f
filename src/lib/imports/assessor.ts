import type { SessionCheck } from '#types/booking/change';
import type { Closure } from '#types/leave/leave';
import {
  assess,
  type Booking,
  type Calendar,
  type Finding,
  refusesBooking,
} from '../booking/assessment';
import { bookingsOf, type SessionToStaff } from '../booking/bookings';
import { allClear, checkOf } from '../booking/checks';
import { byStart, positionAt, type Slot } from '../booking/route';
import { assessTiming } from '../booking/timing';
import { distinct } from '../core/collections';
import { type CustomerDetails, detailsOf } from '../customers/details';
import { isBusy } from '../sessions/status';
import { toIso } from '../time/vietnam-time';
import { type Addition, type CustomerPlan, detailsFrom } from './customer-plan';
import { closuresSkippedBy, spansOf } from './remaining-package';

/** A row with the sessions that it asks for. */
export interface Request {
  addition: Addition;
  plan: CustomerPlan;
  /** Provisional, if she has no record yet. */
  customerId: string;
  details: CustomerDetails;
  sessions: SessionToStaff[];
  bookings: Booking[];
}

function sessionsOf(
  { row, packages }: Addition,
  customerId: string,
  closures: readonly Closure[],
): SessionToStaff[] {
  return packages.flatMap((plan) =>
    spansOf(plan, closures).map(({ start, end }) => ({
      id: `${row.number} ${start}`,
      customerId,
      service: plan.service,
      startAt: start,
      endAt: end,
    })),
  );
}

export function requestOf(
  { addition, plan, customerId }: Pick<Request, 'addition' | 'plan' | 'customerId'>,
  closures: readonly Closure[],
): Request {
  const details = detailsOf(plan.known?.details ?? detailsFrom(plan.additions));
  const sessions = sessionsOf(addition, customerId, closures);
  return {
    addition,
    plan,
    customerId,
    details,
    sessions,
    bookings: bookingsOf(sessions, () => details),
  };
}

/** One warning for a row: each thing that speaks against it, and the first session that any does. */
function warnOf({ addition: { row } }: Request, found: Partial<SessionCheck>, start: number): void {
  if (!Object.values(found).some(Boolean)) return;
  const facts = Object.entries(found).filter(([, value]) => value);
  const earlier = row.warnings.find(({ code }) => code === 'booking');
  const at = toIso(start);
  const check = { ...allClear, ...Object.fromEntries(facts) };
  if (!earlier?.check) return row.warn('firstDay', 'booking', { check, at });
  earlier.check = Object.fromEntries(
    Object.entries(earlier.check).map(([key, value]) => [
      key,
      value || check[key as keyof SessionCheck],
    ]),
  ) as SessionCheck;
  if (at < (earlier.at ?? at)) earlier.at = at;
}

/** What holds whoever the nurse is. */
export function assessTimes(request: Request, closures: readonly Closure[], now: number): void {
  const { addition, plan, customerId, details } = request;
  const others = plan.additions.filter((other) => other !== addition && other.row.isGood);
  const sessions = [
    ...request.sessions,
    ...others.flatMap((other) => sessionsOf(other, customerId, closures)),
    ...(plan.known?.packages ?? []).flatMap((known) => known.sessions.filter(isBusy)),
  ];
  const surroundings = { now, babyBirthDate: details.babyBirthDate, sessions, closures };
  for (const session of request.sessions)
    warnOf(request, assessTiming(session, surroundings), session.startAt);

  const names = addition.packages.flatMap((its) => closuresSkippedBy(its, closures));
  if (names.length > 0)
    addition.row.warn('firstDay', 'closure_skipped', {
      names: distinct(names.map(({ name }) => name)),
    });
}

/** Takes one nurse's rows in order. A good row joins her calendar before the next is assessed. */
export class NurseAssessor {
  private readonly slots: Slot[];
  private readonly calendar: Calendar;
  private readonly fromFile = new Map<Slot, Request>();

  constructor(calendar: Calendar) {
    this.slots = calendar.slots.toSorted(byStart);
    this.calendar = { ...calendar, slots: this.slots };
  }

  /** What refuses the row, if anything does. */
  take(request: Request): Finding | undefined {
    const findings = [...assess(this.calendar, request.bookings)];
    const refusal = findings.find(({ code }) => refusesBooking(code));
    if (refusal) return refusal;

    for (const finding of findings) {
      const start = (finding.slot ?? finding.booking.slots[0])?.start ?? 0;
      warnOf(
        request,
        checkOf(finding, () => ''),
        start,
      );
    }
    for (const slot of request.bookings.flatMap(({ slots }) => slots)) {
      this.slots.splice(positionAt(this.slots, slot.start), 0, slot);
      this.fromFile.set(slot, request);
    }
    return undefined;
  }

  /** The row that a slot comes from, unless it was booked before. */
  sourceOf(slot: Slot): Request | undefined {
    return this.fromFile.get(slot);
  }
}
