import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { pack } from 'tar-stream';
import { syncFolder } from '../core/disk';

export type AddEntry = (name: string, content: Buffer | object) => Promise<void>;

/** Writes what `fill` adds. `file` appears only when it is whole, and nothing stays if it fails. */
export async function writeArchive<Result>(
  file: string,
  fill: (add: AddEntry) => Promise<Result>,
): Promise<Result> {
  const draft = `${file}.${randomUUID()}.partial`;
  const tar = pack();
  const add: AddEntry = (name, content) =>
    new Promise((resolve, reject) => {
      const bytes = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
      tar
        .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });

  const writing = pipeline(
    tar,
    createGzip({ level: 3 }),
    createWriteStream(draft, { mode: 0o600, flush: true }),
  );
  const filling = fill(add).finally(() => tar.finalize());
  try {
    const [, result] = await Promise.all([writing, filling]);
    await rename(draft, file);
    await syncFolder(dirname(file));
    return result;
  } catch (error) {
    tar.destroy();
    await Promise.allSettled([writing, filling]);
    await rm(draft, { force: true });
    throw error;
  }
}
