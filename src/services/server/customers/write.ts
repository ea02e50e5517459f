import type { NewCustomer } from '#types/customers/customer';
import { wards } from '#shared/places/wards';
import { type CustomerDetails, detailsOf } from '#lib/customers/details';
import { customerSearchText } from '#lib/customers/search';
import { refuseIfNotServed } from '../company/service-area';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { invalid } from '../core/refusal';
import { command } from '../core/use-case';
import { toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { readCustomer } from './read';

export function customerColumns(
  details: CustomerDetails,
): Pick<CustomerRow, keyof CustomerDetails | 'searchText'> {
  return {
    ...details,
    otherBabies: toJson(details.otherBabies),
    searchText: customerSearchText(details),
  };
}

export function refuseIfMisplaced({ district, ward, lat, lng }: CustomerDetails): void {
  if (ward !== null && !wards.get(ward)?.districts.includes(district))
    throw invalid('ward', 'ward');
  if ((lat === null) !== (lng === null)) throw invalid(lat === null ? 'lat' : 'lng', 'coordinates');
}

export async function insertCustomer(context: Context, customer: NewCustomer): Promise<string> {
  const { db, actor, now } = context;
  const details = detailsOf(customer);
  await refuseIfNotServed(db, 'district', [details.district]);
  refuseIfMisplaced(details);

  const id = newId();
  const consentAt = customer.consent ? now : null;
  await db
    .insertInto('customers')
    .values({ ...customerColumns(details), id, consentAt, createdBy: actor.id, createdAt: now })
    .execute();
  await record(context, { action: 'customer_created', subjectId: id });
  return id;
}

export const createCustomer = command('createCustomer', {
  run: (context, { body }) => insertCustomer(context, body),
  answer: readCustomer,
});
