import { districtCentres } from '#shared/places/district-centres';
import type { NurseProfile } from '#types/nurse';
import type { Familiarity } from '#types/plan';
import type { Need } from '../offers/matching';
import type { Point } from '../places/ride';
import type { Calendar, Slot } from '../sessions/fit';
import { dayOf } from '../time/vietnam-time';
import { byStart } from './route';

export type RosterEntry = Calendar &
  Pick<NurseProfile, 'fullName' | 'active' | 'districts' | 'skills'>;

/** A nurse as the planner sees her. Her slots are in order. */
export interface Nurse extends RosterEntry {
  /** Her home is not on record, so her days begin and end in the middle of her districts. */
  base: Point;
}

export interface Family {
  customerId: string;
  need: Need;
  /** The visits that need a nurse. */
  slots: readonly Slot[];
  mainNurseId: string | null;
  /** The nurses who have visited the family, or are booked to. */
  knownBy: readonly string[];
}

/** Visits of one family that go to one nurse. Its slots are in order. */
export interface Job extends Family {
  days: readonly string[];
}

export function toNurse(entry: RosterEntry): Nurse {
  const centres = entry.districts.flatMap((district) => districtCentres.get(district) ?? []);
  const mean = (axis: keyof Point): number =>
    centres.reduce((sum, centre) => sum + centre[axis], 0) / centres.length;
  const base = { lat: mean('lat'), lng: mean('lng') };
  return { ...entry, slots: entry.slots.toSorted(byStart), base };
}

export function toJob(family: Family, slots = family.slots): Job {
  const inOrder = slots.toSorted(byStart);
  return { ...family, slots: inOrder, days: inOrder.map((slot) => dayOf(slot.start)) };
}

export function withVisits(nurse: Nurse, slots: readonly Slot[]): Nurse {
  return { ...nurse, slots: [...nurse.slots, ...slots].sort(byStart) };
}

export function familiarityOf(family: Family, nurseId: string): Familiarity {
  if (family.mainNurseId === nurseId) return 'main_nurse';
  return family.knownBy.includes(nurseId) ? 'visited' : 'none';
}
