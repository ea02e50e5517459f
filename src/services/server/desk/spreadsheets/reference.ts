import type { RosterNurse } from '#lib/desk/spreadsheets/cells/roster';
import { fromJson } from '../../database/columns';
import type { Db } from '../../database/database';

export async function loadProvincesServed(db: Db): Promise<string[]> {
  const company = await db.selectFrom('company').select('provinces').executeTakeFirstOrThrow();
  return fromJson(company.provinces);
}

/** Every nurse that there has been, by id, in the order of their given names. */
export async function loadNurses(db: Db): Promise<Map<string, RosterNurse>> {
  const nurses = await db
    .selectFrom('nurses')
    .select(['userId', 'fullName', 'phone', 'active'])
    .orderBy('sortName')
    .orderBy('userId')
    .execute();
  return new Map(nurses.map((nurse) => [nurse.userId, { ...nurse, active: nurse.active === 1 }]));
}
