import type { Pattern } from '#types/packages/package';
import type { Planned } from '#lib/booking/moves';
import { chunked, groupBy } from '#lib/core/collections';
import { guessPattern } from '#lib/packages/guess';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import { ROWS_PER_INSERT, toJson } from '../database/columns';
import type { PackageRow } from '../database/tables/packages';
import { loadClosures } from '../leave/closures';

/** By the packages' ids. */
export type Patterns = ReadonlyMap<string, Pattern>;

export function patternColumns(pattern: Pattern): Pick<PackageRow, keyof Pattern> {
  const { weekdays, time, durationMin } = pattern;
  return { weekdays: toJson(weekdays.toSorted((a, b) => a - b)), time, durationMin };
}

/** Starts or extends the packages that new sessions belong to, and stores changed patterns. */
export async function savePackages(
  { db, now }: Work,
  added: readonly Planned[],
  patterns: Patterns,
  existingIds: ReadonlySet<string>,
): Promise<void> {
  const groups = [...groupBy(added, (session) => session.packageId)];
  const needsGuess = groups.some(([id]) => !existingIds.has(id) && !patterns.has(id));
  const closures = needsGuess ? await loadClosures(db, '') : [];
  const rows = groups.map(([id, sessions], index) => {
    const { customerId, service } = found(sessions[0]);
    return {
      id,
      customerId,
      service,
      ...patternColumns(patterns.get(id) ?? guessPattern(sessions, closures)),
      count: sessions.filter((session) => session.makeUpFor === null).length,
      // Packages that are booked together are listed in the order given.
      createdAt: now + index,
    };
  });
  for (const chunk of chunked(rows, ROWS_PER_INSERT)) {
    await db
      .insertInto('packages')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({
          count: row('packages.count', '+', row.ref('excluded.count')),
        })),
      )
      .execute();
  }
  for (const [id, pattern] of patterns) {
    if (existingIds.has(id))
      await db.updateTable('packages').set(patternColumns(pattern)).where('id', '=', id).execute();
  }
}
