import type { Customer } from '#types/customers/customer';
import type { OutboxEntry } from '#types/outbox/entry';
import { isUnsent } from '../outbox/entries';

/** A customer with the landmark that waits on this phone. */
export function withDoor(customer: Customer, entries: readonly OutboxEntry[]): Customer {
  return entries.reduce((shown, entry) => {
    if (entry.kind !== 'door' || entry.visit.customerId !== customer.id) return shown;
    const { landmark } = entry.door;
    return isUnsent(entry) && landmark !== undefined ? { ...shown, landmark } : shown;
  }, customer);
}
