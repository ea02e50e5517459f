import type { Customer } from '#types/customers/customer';
import { searchTextOf } from '../text/search';
import type { Babies } from './babies';

export function customerSearchText(
  customer: Pick<Customer, 'motherName' | 'phone' | 'contactName' | 'contactPhone'> & Babies,
): string {
  const { motherName, babyName, otherBabies, phone, contactName, contactPhone } = customer;
  const twins = otherBabies.map((baby) => baby.babyName);
  return searchTextOf(motherName, babyName, ...twins, phone, contactName, contactPhone);
}
