import type { Package } from '#types/packages/package';
import { priceOf } from '#lib/billing/account';
import { mapPage, paginate } from '../core/paging';
import { useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { fromJson } from '../database/columns';
import type { PackageRow } from '../database/tables/packages';

export function toPackage(row: PackageRow): Package {
  const { id, service, time, durationMin, count } = row;
  const price = priceOf(row, row.usedBefore + count);
  return { id, service, weekdays: fromJson(row.weekdays), time, durationMin, count, price };
}

export const listPackages = useCase('listPackages', async (context, { params, query }) => {
  await readCustomer(context, params.id);
  const packages = context.db
    .selectFrom('packages')
    .selectAll()
    .where('customerId', '=', params.id);
  const oldestFirst = { by: 'createdAt', type: 'number', id: 'id' } as const;
  return mapPage(await paginate(packages, oldestFirst, query), toPackage);
});
