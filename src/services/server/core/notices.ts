import type { Notice } from '#types/push/notice';
import { chunked } from '#lib/core/collections';
import { ROWS_PER_INSERT, toJson } from '../database/columns';
import type { Work } from './context';
import { newId } from './ids';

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
