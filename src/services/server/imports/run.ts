import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import {
  type ImportKind,
  type ImportResult,
  SAMPLE_SIZE,
  type SampleRow,
} from '#types/imports/import';
import { limits } from '#shared/limits';
import type { Workbook } from '#lib/imports/workbook';
import { matchesSearch, searchTextOf } from '#lib/text/search';
import { MINUTE } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { letOthersIn } from '../core/pacing';
import { dropCachedPages } from '../database/maintenance';
import { writeBatch } from './commit';
import { releaseNotices } from './held-notices';
import { type Importer, type Item, rowsIn, type Written } from './importer';

/**
 * Judged files, so that a large one is not judged again for each slice. This is only a saving: the
 * file sent again does the same on any process, and each batch checks the records itself.
 */
const runs = new LRUCache<string, Run>({
  maxSize: limits.spreadsheetRows * 1.25,
  sizeCalculation: (run) => run.size + 100,
  ttl: 10 * MINUTE,
  ttlAutopurge: true,
});

/** This many batches put about 10 MB into SQLite's cache. */
const BATCHES_CACHED = 8;

export function runIdOf({ actor }: Context, bytes: Buffer, ...choices: unknown[]): string {
  return createHash('sha256')
    .update(JSON.stringify([actor.id, choices]))
    .update(bytes)
    .digest('hex');
}

export function findRun({ actor }: Context, id: string): Run | undefined {
  const run = runs.get(id);
  return run?.actorId === actor.id ? run : undefined;
}

export function forgetRun(id: string): void {
  runs.delete(id);
}

interface Judged<Ready extends Item> {
  id: string;
  kind: ImportKind;
  workbook: Workbook;
  importer: Importer<Ready>;
}

/** A judged file, and what is still to be written of it. */
export class Run<Ready extends Item = Item> {
  /** When a request last wrote from it. */
  writtenAt: number | undefined;
  /** What is written leaves it, and with that the memory. */
  private readonly queue: Ready[][];
  private batchesWritten = 0;
  private readonly summary: Pick<ImportResult, 'people' | 'sample'>;

  constructor(
    readonly actorId: string,
    private readonly judged: Judged<Ready>,
    items: readonly Ready[],
  ) {
    const { id, importer } = judged;
    const sample = items.slice(0, SAMPLE_SIZE).flatMap((item) => importer.samplesOf(item));
    this.summary = { people: items.length, sample: sample.slice(0, SAMPLE_SIZE) };
    this.queue = importer.batches(items);
    if (this.queue.length > 0) runs.set(id, this);
  }

  get size(): number {
    return this.judged.workbook.rows.length;
  }

  private get remaining(): number {
    return rowsIn(this.queue.flat());
  }

  /** What `write` would answer. */
  preview(limit = Infinity): ImportResult {
    const created = Math.min(limit, this.remaining);
    return this.resultOf({ created }, this.remaining - created);
  }

  /** Writes in short transactions, with a pause for other requests after each. */
  async write(context: Context, limit = Infinity): Promise<ImportResult> {
    const { id, importer, kind } = this.judged;
    const written: Required<Written> = { created: 0, codes: [] };
    try {
      while (written.created < limit && this.queue.length > 0) {
        const batch = this.takeBatch(limit - written.created);
        for (const { created, codes = [] } of await writeBatch(context, importer, batch)) {
          written.created += created;
          written.codes.push(...codes);
        }
        if (++this.batchesWritten % BATCHES_CACHED === 0) await dropCachedPages(context.db);
        await letOthersIn();
      }
    } catch (error) {
      // The batch that failed has left the queue, so only the file itself can go on from here.
      forgetRun(id);
      throw error;
    }
    this.writtenAt = context.services.clock();
    if (written.created > 0)
      await record(context, {
        action: 'imported',
        subjectId: 'company',
        facts: { kind, rows: written.created },
      });
    if (this.queue.length === 0) {
      forgetRun(id);
      await releaseNotices(context);
    }
    return this.resultOf(written, this.remaining);
  }

  /** The rows still to be written that `query` finds by their number, name or phone. */
  find(query = '', offset = 0): { items: SampleRow[]; total: number } {
    const { importer, workbook } = this.judged;
    const byFirstRow = new Map(this.queue.flat().map((item) => [item.rows[0], item]));
    const all = workbook.rows
      .flatMap((row) => byFirstRow.get(row) ?? [])
      .flatMap((item) => importer.samplesOf(item));
    const numbered = all.filter(({ row }) => String(row) === query);
    const found =
      numbered.length > 0
        ? numbered
        : all.filter(({ name, phone }) => matchesSearch(searchTextOf(name, phone), query));
    return { items: found.slice(offset, offset + SAMPLE_SIZE), total: found.length };
  }

  /** The next batch, or as much of it as fits. An item is never split. */
  private takeBatch(room: number): Ready[] {
    const [next = []] = this.queue;
    let rows = 0;
    const fitting = next.filter((item) => (rows += item.rows.length) <= room).length;
    const batch = next.splice(0, Math.max(1, fitting));
    if (next.length === 0) this.queue.shift();
    return batch;
  }

  private resultOf({ created, codes = [] }: Written, remaining: number): ImportResult {
    const { id, workbook } = this.judged;
    const good = workbook.rows.filter((row) => row.isGood);
    return {
      created,
      ...this.summary,
      skipped: good.length - created - remaining,
      remaining,
      problems: [...workbook.problems, ...workbook.rows.flatMap((row) => row.problems)],
      warnings: good.flatMap((row) => row.warnings),
      runId: this.queue.length > 0 ? id : null,
      sheets: workbook.layouts,
      codes,
      withoutPassword: 0,
    };
  }
}
