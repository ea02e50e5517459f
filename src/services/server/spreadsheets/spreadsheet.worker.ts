import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../core/refusal';
import { readTables } from './read-tables';
import type { ReadAnswer, ReadRequest } from './read-upload';

async function answer({ bytes, kind }: ReadRequest): Promise<ReadAnswer> {
  try {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    return { tables: await readTables(buffer, kind) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, details: error.details } };
  }
}

parentPort?.postMessage(await answer(workerData as ReadRequest));
