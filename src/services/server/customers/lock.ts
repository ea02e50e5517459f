import { type OperandExpression, sql, type UpdateQueryBuilder } from 'kysely';
import type { Db } from '../database/database';
import type { CustomerRow } from '../database/tables/customers';
import type { Tables } from '../database/tables/index';
/** Ids as a list or a subquery, which spares a round trip to find them first. */
export type Ids = readonly string[] | OperandExpression<string | null>;

/**
 * Locks customers in id order, and gives their rows. Every write to what a phone holds of a customer
 * needs this lock, so taking it is also what raises the revision that phones compare.
 */
export function lockingCustomers(
  db: Db,
  ids: Ids,
): UpdateQueryBuilder<Tables, 'customers', 'customers', CustomerRow> {
  const locked = db
    .selectFrom('customers')
    .select('id')
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate();
  return db
    .updateTable('customers')
    .set(sql`revision`, sql`revision + 1`)
    .where('id', 'in', locked)
    .returningAll();
}
