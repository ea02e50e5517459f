import type { IssuedCode } from '#types/imports/import';
import type { Notice } from '#types/push/notice';
import { groupBy } from '#lib/core/collections';
import type { Context } from '../core/context';
import { notify } from '../core/notices';
import { letOthersIn } from '../core/pacing';
import { Refusal } from '../core/refusal';
import { inTransaction } from '../database/transaction';
import type { BatchResult, Entry, Importer } from './importer';

interface Written extends BatchResult {
  created: number;
}

function writeBatch<Item extends Entry>(
  context: Context,
  importer: Importer<Item>,
  batch: readonly Item[],
): Promise<Written> {
  return inTransaction(context.db, async (db) => {
    const inBatch = { ...context, db, now: context.services.clock() };
    // Imports take turns at the company's row, so that two of one file cannot both find a row new.
    await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
    const known = await importer.findKnown(inBatch, batch);
    const fresh = batch.filter((entry) => !known.has(entry));
    return { created: fresh.length, ...(await importer.write(inBatch, fresh)) };
  });
}

/** A refused batch is written again row by row, so that one bad row costs no other. */
async function writeOrSplit<Item extends Entry>(
  context: Context,
  importer: Importer<Item>,
  batch: readonly Item[],
): Promise<Written[]> {
  try {
    return [await writeBatch(context, importer, batch)];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const written: Written[] = [];
    for (const entry of batch) {
      if (batch.length === 1) importer.refuse(entry, error);
      else written.push(...(await writeOrSplit(context, importer, [entry])));
    }
    return written;
  }
}

/** One push for each nurse, however many batches gave her visits. */
function merged(notices: readonly Notice[]): Notice[] {
  const sessions = notices.filter((notice) => notice.kind === 'visits');
  return [...groupBy(sessions, ({ nurseId }) => nurseId).values()].map((hers) => ({
    ...hers.reduce((first, next) => (next.startAt < first.startAt ? next : first)),
    count: hers.reduce((sum, { count }) => sum + count, 0),
  }));
}

/** Writes in short transactions. What was written before an interruption is skipped the next time. */
export async function commit<Item extends Entry>(
  context: Context,
  importer: Importer<Item>,
  entries: readonly Item[],
): Promise<{ created: number; codes: IssuedCode[] }> {
  const written: Written[] = [];
  try {
    for (const batch of importer.batches(entries)) {
      written.push(...(await writeOrSplit(context, importer, batch)));
      await letOthersIn();
    }
  } finally {
    await notify(context, ...merged(written.flatMap(({ notices = [] }) => notices)));
  }
  return {
    created: written.reduce((sum, { created }) => sum + created, 0),
    codes: written.flatMap(({ codes = [] }) => codes),
  };
}
