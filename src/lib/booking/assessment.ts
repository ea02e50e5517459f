import type { DayOff } from '#types/booking/fit';
import type { Obstacle } from '#types/booking/obstacle';
import type { DayRange } from '#types/leave/leave';
import type { Hours, NurseProfile } from '#types/nurses/nurse';
import { holdsDay } from '../leave/days';
import { type Mismatch, mismatches, type Need } from '../offers/matching';
import { DAY, dayNumberOf, daysTouched, type Span, timeAt, weekdayOf } from '../time/vietnam-time';
import {
  byStart,
  type Hindrance,
  hindrancesAlong,
  type Route,
  type Slot,
  type Stop,
} from './route';

/** What a nurse has said of herself, and what the office knows. */
export interface Availability extends Pick<
  NurseProfile,
  'active' | 'districts' | 'skills' | 'availableDays' | 'availableHours'
> {
  nurseId: string;
  leave: readonly DayRange[];
  /** The customers to whom she is never to be sent. */
  blockedAt: readonly string[];
}

export interface Calendar<Booked extends Stop = Slot> extends Availability {
  /** What she already has, without cancelled and missed sessions. */
  slots: Route<Booked>;
}

/** Sessions of one customer that one nurse would take. */
export interface Booking {
  customerId: string;
  need: Need;
  slots: readonly Slot[];
}

type Absence = { code: DayOff['reason']; day: string } | { code: 'hours' };

export type Finding<Booked extends Stop = Slot> =
  /** It holds for every session of the booking. */
  | { code: Mismatch | 'blocked'; booking: Booking; slot?: undefined }
  | ((Absence | Hindrance<Booked | Slot>) & { slot: Slot });

/** The others only warn: a person may know better. The planner heeds them all. */
export function refusesBooking(obstacle: Obstacle): boolean {
  return obstacle === 'inactive' || obstacle === 'blocked' || obstacle === 'overlap';
}

/**
 * The one assessment: all that speaks against a nurse taking these sessions together. Every way of
 * booking asks it. Findings come one at a time, so that the planner can stop at the first.
 */
export function* assess<Booked extends Stop>(
  nurse: Calendar<Booked>,
  bookings: readonly Booking[],
): Generator<Finding<Booked>> {
  for (const booking of bookings) {
    for (const code of mismatches(nurse, booking.need)) yield { code, booking };
    if (nurse.blockedAt.includes(booking.customerId)) yield { code: 'blocked', booking };
  }
  const wanted = bookings.flatMap((booking) => booking.slots).sort(byStart);
  for (const slot of wanted) {
    const dayOff = dayOffIn(nurse, slot);
    if (dayOff) yield { ...dayOff, slot };
    if (nurse.availableHours && !isWithin(nurse.availableHours, slot))
      yield { code: 'hours', slot };
  }
  yield* hindrancesAlong(nurse.slots, wanted);
}

export function slotsOf(finding: Finding<Stop>): readonly Slot[] {
  return finding.slot ? [finding.slot] : finding.booking.slots;
}

export function whyDayOff(
  day: string,
  nurse: Pick<Availability, 'availableDays' | 'leave'>,
): DayOff['reason'] | null {
  if (nurse.leave.some((leave) => holdsDay(leave, day))) return 'leave';
  return nurse.availableDays.includes(weekdayOf(day)) ? null : 'not_available';
}

const FIRST_WEEKDAY = weekdayOf('1970-01-01');

/** On either day of a night shift; leave comes before a weekday off. */
function dayOffIn(nurse: Availability, slot: Span): Absence | undefined {
  const worksAt = (time: number): boolean =>
    nurse.availableDays.includes((dayNumberOf(time) + FIRST_WEEKDAY) % 7);
  // The planner asks this millions of times, and naming a day is slow.
  if (nurse.leave.length === 0 && worksAt(slot.start) && worksAt(slot.end - 1)) return undefined;
  const daysOff = daysTouched(slot).flatMap((day) => {
    const code = whyDayOff(day, nurse);
    return code ? { code, day } : [];
  });
  return daysOff.find(({ code }) => code === 'leave') ?? daysOff[0];
}

export function isWithin({ from, until }: Hours, { start, end }: Span): boolean {
  const opening = timeAt('1970-01-01', from);
  const sinceOpening = (time: number): number => (((time - opening) % DAY) + DAY) % DAY;
  return sinceOpening(start) + end - start <= sinceOpening(timeAt('1970-01-01', until));
}
