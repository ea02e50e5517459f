import { districts } from '#shared/places/districts';
import { invalid } from '../core/refusal';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';

/** Pass only newly chosen districts: a record keeps its own when a province is turned off. */
export async function refuseIfNotServed(
  db: Db,
  field: string,
  codes: readonly string[],
): Promise<void> {
  if (codes.length === 0) return;
  const served = await loadProvincesServed(db);
  for (const code of codes) {
    const district = districts.get(code);
    if (!district) throw invalid(field, 'district');
    if (!served.includes(district.province)) throw invalid(field, 'district_not_served');
  }
}

export async function loadProvincesServed(db: Db): Promise<string[]> {
  const company = await db.selectFrom('company').select('provinces').executeTakeFirstOrThrow();
  return fromJson(company.provinces);
}
