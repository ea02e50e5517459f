import type { Baby, Customer } from '#types/customers/customer';
import { allBabies } from '#lib/customers/babies';
import { toIso } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';

export function toCustomer(row: CustomerRow & { nurseName: string | null }): Customer {
  return {
    ...row,
    otherBabies: fromJson(row.otherBabies),
    consentAt: toIso(row.consentAt),
    erasedAt: toIso(row.erasedAt),
    createdAt: toIso(row.createdAt),
  };
}

export function babiesOf(row: CustomerRow): Baby[] {
  return allBabies({ ...row, otherBabies: fromJson(row.otherBabies) });
}
