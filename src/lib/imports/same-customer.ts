import { isSameName, phonesOf } from '../customers/identity';
import type { CustomerEntry } from './customer-row';

/** Sisters share a phone, but no real number is shared by more than this many customers. */
const MOST_ON_ONE_PHONE = 50;

export type Rows = [CustomerEntry, ...CustomerEntry[]];

/** A file's rows by customer: the same phone and name are one, and sisters on one phone are two. */
export function groupByCustomer(entries: readonly CustomerEntry[]): Rows[] {
  const groups: Rows[] = [];
  const byPhone = new Map<string, Rows[]>();
  for (const entry of entries) {
    const phones = phonesOf(entry.customer);
    const sharing = phones.flatMap((phone) => byPhone.get(phone) ?? []);
    const hers = sharing.find(([first]) =>
      isSameName(first.customer.motherName, entry.customer.motherName),
    );
    if (!hers && sharing.length >= MOST_ON_ONE_PHONE) {
      entry.row.refuse('phone', 'shared_phone');
      continue;
    }
    const group = hers ?? [entry];
    if (hers) hers.push(entry);
    else groups.push(group);
    const [other] = hers ? [] : (sharing[0] ?? []);
    if (other) {
      const hints = { names: [other.customer.motherName], otherRow: other.row.number };
      entry.row.warn('phone', 'same_phone', hints);
    }
    for (const phone of phones) {
      const known = byPhone.get(phone) ?? [];
      if (!known.includes(group)) byPhone.set(phone, [...known, group]);
    }
  }
  return groups;
}
