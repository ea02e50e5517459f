import type { NurseProfile } from '#types/nurses/nurse';
import type { Familiarity } from '#types/planner/plan';
import { districtCentres } from '#shared/places/district-centres';
import type { Calendar, Slot } from '../booking/fit';
import { distinct } from '../core/collections';
import { holdsDay } from '../leave/days';
import type { Need } from '../offers/matching';
import type { Point } from '../places/ride';
import { dayOf, weekdayOf } from '../time/vietnam-time';
import { byStart, type Stop } from './route';

/** A nurse without her visits. */
export type RosterEntry = Omit<Calendar, 'slots'> &
  Pick<NurseProfile, 'fullName' | 'active' | 'districts' | 'skills'>;

/** A nurse as the planner sees her. Her slots are in order. */
export interface Nurse extends RosterEntry {
  slots: readonly Stop[];
  /** The nurse's home is not on record, so her days begin and end in the middle of her districts. */
  base: Point;
}

export interface Demand {
  customerId: string;
  need: Need;
  /** The visits that need a nurse. */
  slots: readonly Slot[];
  mainNurseId: string | null;
  /** The nurses who have visited the family, or are booked to. */
  knownBy: readonly string[];
}

/** Visits of one family that go to one nurse. Its slots are in order. */
export interface Job extends Demand {
  /** Each slot's day. */
  days: readonly string[];
  weekdays: readonly number[];
}

function middleOf(districts: readonly string[]): Point {
  const middle = { lat: 0, lng: 0 };
  for (const district of districts) {
    const centre = districtCentres.get(district);
    middle.lat += (centre?.lat ?? 0) / districts.length;
    middle.lng += (centre?.lng ?? 0) / districts.length;
  }
  return middle;
}

export function toNurse(entry: RosterEntry, slots: readonly Stop[]): Nurse {
  const { nurseId, fullName, active, districts, skills, availableDays, leave } = entry;
  // Spelled out, since a thousand spreads take milliseconds and give slower objects.
  return {
    nurseId,
    fullName,
    active,
    districts,
    skills,
    availableDays,
    leave,
    slots: slots.toSorted(byStart),
    base: middleOf(districts),
  };
}

export function toJob(demand: Demand, slots = demand.slots): Job {
  const inOrder = slots.toSorted(byStart);
  const days = inOrder.map((slot) => dayOf(slot.start));
  return { ...demand, slots: inOrder, days, weekdays: distinct(days.map(weekdayOf)) };
}

export function worksThroughout({ availableDays, leave }: Nurse, { days, weekdays }: Job): boolean {
  return (
    weekdays.every((weekday) => availableDays.includes(weekday)) &&
    !leave.some((range) => days.some((day) => holdsDay(range, day)))
  );
}

export function withSessions(nurse: Nurse, slots: readonly Slot[]): Nurse {
  return toNurse(nurse, [...nurse.slots, ...slots]);
}

export function familiarityOf(demand: Demand, nurseId: string): Familiarity {
  if (demand.mainNurseId === nurseId) return 'main_nurse';
  return demand.knownBy.includes(nurseId) ? 'visited' : 'none';
}
