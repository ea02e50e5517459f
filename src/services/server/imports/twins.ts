import { changesBetween } from '#lib/core/changes';
import type { BabyFacts } from '#lib/customers/combine';
import { detailsOf } from '#lib/customers/details';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { customerColumns } from '../customers/write';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';

/** Lists them after a locked customer's other babies, so that no reading changes hands. */
export async function addTwins(
  work: Work,
  customer: CustomerRow,
  twins: readonly BabyFacts[],
): Promise<void> {
  const before = detailsOf({ ...customer, otherBabies: fromJson(customer.otherBabies) });
  const after = detailsOf({ ...before, otherBabies: [...before.otherBabies, ...twins] });
  await work.db
    .updateTable('customers')
    .set({ ...customerColumns(after), version: customer.version + 1 })
    .where('id', '=', customer.id)
    .execute();
  const changes = changesBetween(before, after);
  await record(work, { action: 'customer_edited', subjectId: customer.id, changes });
}
