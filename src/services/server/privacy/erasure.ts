import type { Services, Work } from '../core/context';
import { fromJson, toJson } from '../database/columns';
import { dropErasedCopies } from '../database/maintenance';
import { deleteDiscardedPhotos } from '../photos/discard';

/** Stands where a name was, in either language. */
export const ERASED_NAME = '—';

/**
 * Keeps who did what and when, and to which sessions, and drops the values and reasons. An import
 * noted only a schedule.
 */
export async function blankHistoryOf({ db }: Work, subjectId: string): Promise<void> {
  const events = await db
    .selectFrom('history')
    .select(['id', 'details'])
    .where('subjectId', '=', subjectId)
    .where('action', '!=', 'imported')
    .execute();
  const ids = events.map(({ id }) => id);
  await db
    .updateTable('history')
    .set({ details: toJson({}) })
    .where('id', 'in', ids)
    .execute();
  for (const { id, details } of events) {
    const { sessions, nurseId } = fromJson(details);
    if (!sessions && !nurseId) continue;
    const kept = toJson({ sessions, nurseId });
    await db.updateTable('history').set({ details: kept }).where('id', '=', id).execute();
  }
}

/** After an erasure's commit. If the photo store is down, the hourly sweep finishes the work. */
export async function finishErasure(services: Services): Promise<void> {
  await dropErasedCopies(services.db);
  await deleteDiscardedPhotos(services).catch((err: unknown) =>
    services.log.warn({ err }, 'erased photos wait for the sweep'),
  );
}
