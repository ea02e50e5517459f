import { districts } from '#shared/places/districts';
import { isServed, type ServiceArea, serviceAreaOf } from '#lib/places/service-area';
import { invalid } from '../core/refusal';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';

/** Pass only newly chosen districts: a record keeps its own when the company stops serving it. */
export async function refuseIfNotServed(
  db: Db,
  field: string,
  codes: readonly string[],
): Promise<void> {
  if (codes.length === 0) return;
  const served = await loadServiceArea(db);
  for (const code of codes) {
    if (!districts.has(code)) throw invalid(field, 'district');
    if (!isServed(code, served)) throw invalid(field, 'district_not_served');
  }
}

export async function loadServiceArea(db: Db): Promise<ServiceArea> {
  const company = await db
    .selectFrom('company')
    .select(['provinces', 'districts'])
    .executeTakeFirstOrThrow();
  return serviceAreaOf({
    provinces: fromJson(company.provinces),
    districts: company.districts ? fromJson(company.districts) : [],
  });
}
