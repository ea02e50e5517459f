import type { Familiarity } from '#types/planner/plan';
import { districtCentres } from '#shared/places/district-centres';
import type { Availability, Booking, Calendar } from '../booking/assessment';
import { byStart, type Slot, type Stop } from '../booking/route';
import type { Point } from '../places/ride';

/** A nurse without her visits. */
export interface RosterEntry extends Availability {
  fullName: string;
}

/** A nurse as the planner sees her. Her slots are in order. */
export interface Nurse extends RosterEntry, Calendar<Stop> {
  /** The nurse's home is not on record, so her days begin and end in the middle of her districts. */
  base: Point;
}

/** A customer's visits that need a nurse. */
export interface Demand extends Booking {
  mainNurseId: string | null;
  /** The nurses who have visited the family, or are booked to. */
  knownBy: readonly string[];
}

/** Visits of one family that go to one nurse. Its slots are in order. */
export type Job = Demand;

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
  const { nurseId, fullName, active, districts, skills, availableDays, availableHours } = entry;
  // Spelled out, since a thousand spreads take milliseconds and give slower objects.
  return {
    nurseId,
    fullName,
    active,
    districts,
    skills,
    availableDays,
    availableHours,
    leave: entry.leave,
    blockedAt: entry.blockedAt,
    slots: slots.toSorted(byStart),
    base: middleOf(districts),
  };
}

export function toJob(demand: Demand, slots = demand.slots): Job {
  return { ...demand, slots: slots.toSorted(byStart) };
}

export function withSessions(nurse: Nurse, slots: readonly Slot[]): Nurse {
  return toNurse(nurse, [...nurse.slots, ...slots]);
}

export function familiarityOf(demand: Demand, nurseId: string): Familiarity {
  if (demand.mainNurseId === nurseId) return 'main_nurse';
  return demand.knownBy.includes(nurseId) ? 'visited' : 'none';
}
