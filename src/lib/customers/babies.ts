import type { BabyRecord } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { limits } from '#shared/limits';

const adultServices: readonly ServiceType[] = ['hospital_patient', 'elderly_care', 'cancer_care'];

/** Adult care has a patient and care notes, and no baby. */
export function isAdultCare(service: ServiceType): boolean {
  return adultServices.includes(service);
}

/** A customer's babies: the first one's fields, and the others in a list. */
export type Babies = BabyRecord & { otherBabies: BabyRecord[] };

/** A whole baby record, with whatever was left out as unknown. */
export function babyOf(baby: Partial<BabyRecord>): BabyRecord {
  return {
    babyName: baby.babyName ?? null,
    babyBirthDate: baby.babyBirthDate ?? null,
    babySex: baby.babySex ?? null,
    birthWeightG: baby.birthWeightG ?? null,
    babyAway: baby.babyAway ?? null,
  };
}

/** By position, those out of care included. */
export function allBabies(customer: Babies): BabyRecord[] {
  return [customer, ...customer.otherBabies].map(babyOf);
}

/** Families often give the name as "Bé Bông" already. */
export function bareName(babyName: string | null | undefined): string {
  return (babyName ?? '').trim().replace(/^(?:em bé|bé|baby)\s+/i, '');
}

/**
 * A baby keeps her position for good, so her id follows from it: her customer's id as a version 8
 * UUID that ends in the position. Records from before babies had ids need no rewriting that way.
 */
export function babyIdOf(customerId: string, position: number): string {
  return `${customerId.slice(0, 14)}8${customerId.slice(15, -1)}${position}`;
}

/** Undefined for an id that none of this customer's babies could have. */
export function positionOf(customerId: string, babyId: string): number | undefined {
  const position = Number(babyId.at(-1));
  const isHers = babyId.toLowerCase() === babyIdOf(customerId, position);
  return isHers && position <= limits.otherBabies ? position : undefined;
}

/** The path of a baby's field in a request, or in a form. */
export function babyField(position: number, field: string): string {
  return position === 0 ? field : `otherBabies.${position - 1}.${field}`;
}
