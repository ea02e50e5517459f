import type { Customer } from '#types/customers/customer';
import { sortNameOf } from '../text/names';
import { matchesSearch } from '../text/search';
import { customerSearchText } from './search';

/** To a nurse, a cancelled customer is one more who has finished. */
export function isCurrent({ status }: Pick<Customer, 'status'>): boolean {
  return status !== 'finished' && status !== 'cancelled';
}

/** A nurse's customers who match what she typed, by given name. Folded names need no collator. */
export function searchCustomers(customers: readonly Customer[], query: string): Customer[] {
  return customers
    .filter((customer) => !query || matchesSearch(customerSearchText(customer), query))
    .map((customer) => ({ customer, name: sortNameOf(customer.motherName) }))
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ customer }) => customer);
}
