import type { SelectQueryBuilder } from 'kysely';
import type { Customer } from '#types/customers/customer';
import type { Context } from '../core/context';
import { mapPage, paginate } from '../core/paging';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import { searchIn } from '../database/columns';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import type { CustomerRow } from '../database/tables/customers';
import { customerIdsOf, maySeeCustomer } from './access';
import { toCustomer } from './present';
import { hasPhoneIn } from './same-phone';

/** Rows for `toCustomer`. The caller scopes them. */
export function selectCustomers(
  db: Db,
): SelectQueryBuilder<Tables, 'customers', CustomerRow & { nurseName: string | null }> {
  return db
    .selectFrom('customers')
    .selectAll('customers')
    .select((customer) =>
      customer
        .selectFrom('nurses')
        .select('fullName')
        .whereRef('userId', '=', 'customers.nurseId')
        .as('nurseName'),
    );
}

export async function readCustomer(context: Context, id: string): Promise<Customer> {
  const customer = selectCustomers(context.db).where('id', '=', id).where(maySeeCustomer(context));
  return toCustomer(found(await customer.executeTakeFirst()));
}

export const getCustomer = useCase('getCustomer', (context, { params }) =>
  readCustomer(context, params.id),
);

export const listCustomers = useCase('listCustomers', async (context, { query }) => {
  let customers = selectCustomers(context.db);
  if (context.actor.role === 'nurse')
    customers = customers
      .where('id', 'in', customerIdsOf(context.actor.id))
      .where(maySeeCustomer(context));
  if (query.q) customers = customers.where(searchIn('searchText', query.q));
  if (query.status) customers = customers.where('status', '=', query.status);
  if (query.phone) customers = customers.where(hasPhoneIn([query.phone]));
  if (query.nurseId) customers = customers.where('nurseId', '=', query.nurseId);
  const newestFirst = { by: 'createdAt', type: 'number', id: 'id', descending: true } as const;
  return mapPage(await paginate(customers, newestFirst, query), toCustomer);
});
