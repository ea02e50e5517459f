import { once } from 'node:events';
import type { SheetKind } from '#types/imports/import';
import type { Table } from '#lib/spreadsheets/table';
import { Refusal } from '../core/refusal';
import { startWorker } from '../core/workers';

export interface ReadRequest {
  bytes: Uint8Array;
  kind: SheetKind;
}

export type ReadAnswer = { tables: Table[] } | { refusal: Pick<Refusal, 'code' | 'details'> };

// A file that slips past the counted limits meets these, which end its thread and nothing else.
const HEAP_MEGABYTES = 512;
const TIME_LIMIT = 60_000;
/** Node's default would add 40 MB to the process, for no gain in speed. */
const YOUNG_HEAP_MEGABYTES = 6;
const overLimit = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/** Each cell arrives as a string of its own, though most repeat the one above. */
function sharingTexts(tables: Table[]): Table[] {
  const texts = new Map<string, string>();
  for (const { cells } of tables.flatMap(({ rows }) => rows)) {
    for (const [index, cell] of cells.entries()) {
      const known = texts.get(cell);
      if (known === undefined) texts.set(cell, cell);
      else cells[index] = known;
    }
  }
  return tables;
}

async function readInWorker(request: ReadRequest): Promise<Table[]> {
  const worker = startWorker('spreadsheets/spreadsheet.worker.ts', request, {
    maxOldGenerationSizeMb: HEAP_MEGABYTES,
    maxYoungGenerationSizeMb: YOUNG_HEAP_MEGABYTES,
  });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT);
    const [answer] = (await once(worker, 'message', { signal })) as [ReadAnswer];
    if ('refusal' in answer) throw new Refusal(answer.refusal.code, answer.refusal.details);
    return sharingTexts(answer.tables);
  } catch (error) {
    throw overLimit.includes((error as { code: string }).code) ? new Refusal('too_large') : error;
  } finally {
    await worker.terminate();
  }
}

let lastRead: Promise<unknown> = Promise.resolve();

/** Reads a file on another thread, and one file at a time, which bounds a process's memory. */
export function readUpload(request: ReadRequest): Promise<Table[]> {
  const read = lastRead.then(() => readInWorker(request));
  lastRead = read.then(
    () => undefined,
    () => undefined,
  );
  return read;
}
