import type { Customer } from '#types/customers/customer';
import { searchTextOf } from '../text/search';

export function customerSearchText(
  customer: Pick<Customer, 'motherName' | 'babyName' | 'otherBabies' | 'phone'>,
): string {
  const { motherName, babyName, otherBabies, phone } = customer;
  return searchTextOf(motherName, babyName, ...otherBabies.map((baby) => baby.babyName), phone);
}
