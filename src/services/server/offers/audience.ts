import { mismatches, type Need } from '#lib/offers/matching';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import { executeTogether } from '../database/together';
import { selectBlocksAt } from '../sessions/calendars';

/** The ids of the nurses who see each of these customers' offers, in the same order. */
export async function audiencesOf(
  db: Db,
  offers: readonly { customerId: string; need: Need }[],
): Promise<string[][]> {
  if (offers.length === 0) return [];
  const [rows, blocks] = await executeTogether(
    db,
    db.selectFrom('nurses').select(['userId', 'districts', 'skills']).where('active', '=', 1),
    selectBlocksAt(db, offers),
  );
  const nurses = rows.map(({ userId, districts, skills }) => ({
    userId,
    active: true,
    districts: fromJson(districts),
    skills: fromJson(skills),
  }));
  const blocked = new Set(blocks.map(({ customerId, nurseId }) => customerId + nurseId));
  return offers.map(({ customerId, need }) =>
    nurses
      .filter((nurse) => mismatches(nurse, need).length === 0)
      .map((nurse) => nurse.userId)
      .filter((nurseId) => !blocked.has(customerId + nurseId)),
  );
}
