import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { inTransaction } from '../database/transaction';
import type { Importer, Item, Written } from './importer';

function writeTogether<Ready extends Item>(
  context: Context,
  importer: Importer<Ready>,
  batch: readonly Ready[],
): Promise<Written> {
  return inTransaction(context.db, async (db) => {
    // Imports take turns at the company's row, so that two of one file cannot both find a row new.
    await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
    return importer.write({ ...context, db, now: context.services.clock() }, batch);
  });
}

/** One transaction. A refused batch is written again item by item, so that a bad one costs no other. */
export async function writeBatch<Ready extends Item>(
  context: Context,
  importer: Importer<Ready>,
  batch: readonly Ready[],
): Promise<Written[]> {
  try {
    return [await writeTogether(context, importer, batch)];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const written: Written[] = [];
    for (const item of batch) {
      if (batch.length === 1) importer.refuse(item, error);
      else written.push(...(await writeBatch(context, importer, [item])));
    }
    return written;
  }
}
