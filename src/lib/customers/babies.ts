import type { Baby, Customer } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';

const adultServices: readonly ServiceType[] = ['hospital_patient', 'elderly_care', 'cancer_care'];

/** Adult care has a patient and care notes, and no baby. */
export function isAdultCare(service: ServiceType): boolean {
  return adultServices.includes(service);
}

/** A whole baby record, with whatever was left out as unknown. */
export function babyOf(baby: Partial<Baby>): Baby {
  return {
    babyName: baby.babyName ?? null,
    babyBirthDate: baby.babyBirthDate ?? null,
    babySex: baby.babySex ?? null,
    birthWeightG: baby.birthWeightG ?? null,
  };
}

export function allBabies(customer: Baby & Pick<Customer, 'otherBabies'>): Baby[] {
  return [babyOf(customer), ...customer.otherBabies];
}
