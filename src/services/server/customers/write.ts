import type { NewCustomer } from '#types/customers/customer';
import { wards } from '#shared/places/wards';
import { chunked } from '#lib/core/collections';
import { type CustomerDetails, detailsOf } from '#lib/customers/details';
import { dueDateOf } from '#lib/customers/due-date';
import { customerSearchText } from '#lib/customers/search';
import { dayOf } from '#lib/time/vietnam-time';
import { refuseIfNotServed } from '../company/service-area';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { invalid } from '../core/refusal';
import { command } from '../core/use-case';
import { ROWS_PER_INSERT, toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { readCustomer } from './read';

export function customerColumns(
  details: CustomerDetails,
): Pick<CustomerRow, keyof CustomerDetails | 'searchText'> {
  const searchText = customerSearchText(details);
  return { searchText, ...details, otherBabies: toJson(details.otherBabies) };
}

export function refuseIfMisplaced({ district, ward, lat, lng }: CustomerDetails): void {
  if (ward !== null && !wards.get(ward)?.districts.includes(district))
    throw invalid('ward', 'ward');
  if ((lat === null) !== (lng === null)) throw invalid(lat === null ? 'lat' : 'lng', 'coordinates');
}

/** Takes the new customers by the ids that they are to have. */
export async function insertCustomers(
  context: Context,
  customers: ReadonlyMap<string, NewCustomer>,
): Promise<void> {
  const { db, actor, now } = context;
  await refuseIfNotServed(
    db,
    'district',
    [...customers.values()].map(({ district }) => district),
  );
  const rows = [...customers].map(([id, customer]) => {
    const details = detailsOf(customer);
    refuseIfMisplaced(details);
    const consentAt = customer.consent ? now : null;
    return Object.assign(customerColumns(details), {
      id,
      consentAt,
      dueDate: dueDateOf(details.babyBirthDate, dayOf(now)),
      createdBy: actor.id,
      createdAt: now,
    });
  });
  for (const chunk of chunked(rows, ROWS_PER_INSERT))
    await db.insertInto('customers').values(chunk).execute();
  await record(
    context,
    ...rows.map(({ id }) => ({ action: 'customer_created' as const, subjectId: id })),
  );
}

export async function insertCustomer(context: Context, customer: NewCustomer): Promise<string> {
  const id = newId();
  await insertCustomers(context, new Map([[id, customer]]));
  return id;
}

export const createCustomer = command('createCustomer', {
  run: (context, { body }) => insertCustomer(context, body),
  answer: readCustomer,
});
