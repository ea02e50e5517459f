import type { BabyRecord, Customer } from '#types/customers/customer';
import { allBabies, babyIdOf, babyOf } from '#lib/customers/babies';
import { toIso } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';

export function toCustomer(row: CustomerRow & { nurseName: string | null }): Customer {
  return {
    ...row,
    babyId: babyIdOf(row.id, 0),
    otherBabies: fromJson(row.otherBabies).map((baby, index) => ({
      babyId: babyIdOf(row.id, index + 1),
      ...babyOf(baby),
    })),
    consentAt: toIso(row.consentAt),
    erasedAt: toIso(row.erasedAt),
    createdAt: toIso(row.createdAt),
  };
}

export function babiesOf(row: CustomerRow): BabyRecord[] {
  return allBabies({ ...row, otherBabies: fromJson(row.otherBabies) });
}
