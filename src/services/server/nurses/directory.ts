import type { RosterNurse } from '#lib/spreadsheets/cells/roster';
import type { Db } from '../database/database';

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
