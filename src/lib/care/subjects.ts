import { type DangerSign, motherSigns } from '#types/care/outcome';
import type { BabyRecord, Customer } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { allBabies, type Babies, babyOf, isAdultCare } from '../customers/babies';

export type CareSubjects = Babies & Pick<Customer, 'service'>;

/** In the order of the readings. Empty for adult care. */
export type BabyNames = readonly (string | null)[];

/** By position, those who are away included: none in adult care, and one if the family is unknown. */
export function babiesInCare(
  customer?: CareSubjects | null,
  service = customer?.service,
): BabyRecord[] {
  if (service && isAdultCare(service)) return [];
  return customer ? allBabies(customer) : [babyOf({})];
}

export function babyNamesOf(
  customer?: CareSubjects | null,
  service?: ServiceType,
): (string | null)[] {
  return babiesInCare(customer, service).map((baby) => baby.babyName);
}

/** These visits are the mother's, so her notes come before the baby's readings. */
export function isMotherCare(service: ServiceType): boolean {
  return service === 'postpartum_care' || service === 'duct_clearing';
}

const afterBirthOnly: readonly DangerSign[] = ['mother_breast', 'mother_discharge'];

/** A patient has those of the mother's signs that fit any adult. */
export function adultSignsFor(service: ServiceType): DangerSign[] {
  return motherSigns.filter((sign) => !isAdultCare(service) || !afterBirthOnly.includes(sign));
}
