import type { Notice } from '#types/push/notice';
import { chunked, groupBy } from '#lib/core/collections';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import type { Job } from '../core/job';
import { notify } from '../core/notices';
import { fromJson, ROWS_PER_INSERT, toJson } from '../database/columns';
import { inTransaction } from '../database/transaction';

/** An import that has written nothing for this long was paused, or its server was killed. */
const QUIET_MS = 15_000;

/** Stores a batch's pushes with the batch, until `releaseNotices` makes them one for each nurse. */
export async function holdNotices({ db, now }: Work, notices: readonly Notice[]): Promise<void> {
  const rows = notices.map((notice) => ({ id: newId(), notice: toJson(notice), createdAt: now }));
  for (const chunk of chunked(rows, ROWS_PER_INSERT))
    await db.insertInto('importNotices').values(chunk).execute();
}

function merged(notices: readonly Notice[]): Notice[] {
  const sessions = notices.filter((notice) => notice.kind === 'visits');
  return [...groupBy(sessions, ({ nurseId }) => nurseId).values()].map((hers) => ({
    ...hers.reduce((first, next) => (next.startAt < first.startAt ? next : first)),
    count: hers.reduce((sum, { count }) => sum + count, 0),
  }));
}

export function releaseNotices(work: Work): Promise<void> {
  return inTransaction(work.db, async (db) => {
    const held = await db.deleteFrom('importNotices').returning('notice').execute();
    await notify({ ...work, db }, ...merged(held.map(({ notice }) => fromJson(notice))));
  });
}

export const releaseImportNotices: Job = {
  name: 'release-import-notices',
  everyMs: 5_000,
  async hasWork({ db, clock }) {
    const last = await db
      .selectFrom('importNotices')
      .select('createdAt')
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return last !== undefined && Math.abs(clock() - last.createdAt) >= QUIET_MS;
  },
  run: ({ db, clock }) => releaseNotices({ db, now: clock() }),
};
