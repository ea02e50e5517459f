import type { IssuedCode } from '#types/desk/import';
import type { Context } from '#services/server/core/context';
import { Refusal } from '#services/server/core/refusal';
import { inTransaction } from '#services/server/database/transaction';
import { letOthersIn } from '../pacing';
import type { Entry, Importer } from './importer';

export interface Written {
  created: number;
  codes: IssuedCode[];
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
    return { created: fresh.length, codes: await importer.write(inBatch, fresh) };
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

/** Writes in short transactions. What was written before an interruption is skipped the next time. */
export async function commit<Item extends Entry>(
  context: Context,
  importer: Importer<Item>,
  entries: readonly Item[],
): Promise<Written> {
  const written: Written[] = [];
  for (const batch of importer.batches(entries)) {
    written.push(...(await writeOrSplit(context, importer, batch)));
    await letOthersIn();
  }
  return {
    created: written.reduce((sum, { created }) => sum + created, 0),
    codes: written.flatMap(({ codes }) => codes),
  };
}
