import { chunked } from '#lib/collections';
import type { Notice } from '#types/push/notice';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { ROWS_PER_INSERT, toJson } from '../database/columns';

/** Queues pushes in the transaction that causes them; they are sent after its commit. */
export async function notify({ db, now }: Work, ...notices: Notice[]): Promise<void> {
  const rows = notices.map((notice) => ({
    id: newId(),
    notice: toJson(notice),
    createdAt: now,
  }));
  for (const chunk of chunked(rows, ROWS_PER_INSERT))
    await db.insertInto('notices').values(chunk).execute();
}
