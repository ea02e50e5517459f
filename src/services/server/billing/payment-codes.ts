import { paymentCodeOf } from '#lib/billing/payment-code';
import { groupBy } from '#lib/core/collections';
import type { Work } from '../core/context';

/** For a merge: the family may still quote the code of the record that goes. */
export async function keepPaymentCode(
  { db }: Work,
  formerId: string,
  customerId: string,
): Promise<void> {
  await db
    .insertInto('formerPaymentCodes')
    .values({ code: paymentCodeOf(formerId), customerId })
    .execute();
}

/** Every payment code, with the customers that it stands for: one, but for the rarest of chances. */
export async function loadPaymentCodes({
  db,
}: Work): Promise<Map<string, { customerId: string }[]>> {
  const customers = await db.selectFrom('customers').select('id').execute();
  const former = await db.selectFrom('formerPaymentCodes').selectAll().execute();
  const present = customers.map(({ id }) => ({ code: paymentCodeOf(id), customerId: id }));
  return groupBy([...present, ...former], ({ code }) => code);
}
