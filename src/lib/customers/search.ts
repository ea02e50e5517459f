import type { Customer } from '#types/customers/customer';
import { searchTextOf } from '../text/search';
import type { Babies } from './babies';

export function customerSearchText(
  customer: Pick<Customer, 'motherName' | 'phone'> & Babies,
): string {
  const { motherName, babyName, otherBabies, phone } = customer;
  return searchTextOf(motherName, babyName, ...otherBabies.map((baby) => baby.babyName), phone);
}
