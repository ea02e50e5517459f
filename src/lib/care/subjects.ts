import type { Baby, Customer } from '#types/customer';
import { babySigns, type DangerSign, motherSigns } from '#types/sessions/report';
import type { ServiceType } from '#types/service';
import { allBabies, babyOf, isAdultCare } from '../customers/babies';

export type Family = Baby & Pick<Customer, 'otherBabies' | 'service'>;

/** In the order of the readings. Empty for adult care. */
export type BabyNames = readonly (string | null)[];

/** The babies whom a visit may measure: none in adult care, and one if the family is unknown. */
export function babiesInCare(family?: Family | null, service = family?.service): Baby[] {
  if (service && isAdultCare(service)) return [];
  return family ? allBabies(family) : [babyOf({})];
}

export function babyNamesOf(family?: Family | null, service?: ServiceType): (string | null)[] {
  return babiesInCare(family, service).map((baby) => baby.babyName);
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
