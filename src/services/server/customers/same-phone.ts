import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../database/tables';

/** For customers whose own or second number is one of these. */
export function hasPhoneIn(phones: readonly string[]): Expression<SqlBool> {
  const customer = expressionBuilder<Tables, 'customers'>();
  return customer('customers.phone', 'in', phones).or('contactPhone', 'in', phones);
}
