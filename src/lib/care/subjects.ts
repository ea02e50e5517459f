import { babySigns, type DangerSign, motherSigns } from '#types/care/outcome';
import type { Baby, Customer } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { allBabies, babyOf, isAdultCare } from '../customers/babies';

export type CareSubjects = Baby & Pick<Customer, 'otherBabies' | 'service'>;

/** In the order of the readings. Empty for adult care. */
export type BabyNames = readonly (string | null)[];

/** The babies whom a visit may measure: none in adult care, and one if the family is unknown. */
export function babiesInCare(customer?: CareSubjects | null, service = customer?.service): Baby[] {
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

export interface SignGroup {
  subject: 'baby' | 'mother' | 'patient';
  signs: readonly DangerSign[];
}

/** The checklist for a service. A patient has those of the mother's signs that fit any adult. */
export function signGroupsFor(service: ServiceType): SignGroup[] {
  if (isAdultCare(service))
    return [
      { subject: 'patient', signs: motherSigns.filter((sign) => !afterBirthOnly.includes(sign)) },
    ];
  const groups: SignGroup[] = [
    { subject: 'baby', signs: babySigns },
    { subject: 'mother', signs: motherSigns },
  ];
  return isMotherCare(service) ? groups.reverse() : groups;
}
