import { mkdir, open, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export interface DiskSpace {
  freeBytes: number;
  totalBytes: number;
}

/** Null for a folder that is not there, or whose disk does not answer. */
export type DiskGauge = (folder: string) => Promise<DiskSpace | null>;

const PATIENCE_MS = 1_000;

/** A network disk can hang, so it is asked one question at a time, and nobody waits long for it. */
export function diskGauge(): DiskGauge {
  const asked = new Map<string, Promise<DiskSpace | null>>();

  function ask(folder: string): Promise<DiskSpace | null> {
    const space = statfs(folder)
      .then(({ bavail, blocks, bsize }) => ({
        freeBytes: bavail * bsize,
        totalBytes: blocks * bsize,
      }))
      // Some network disks tell no size at all.
      .then(
        (space) => (space.totalBytes > 0 ? space : null),
        () => null,
      )
      .finally(() => asked.delete(folder));
    const answer = Promise.race([space, setTimeout(PATIENCE_MS, null, { ref: false })]);
    asked.set(folder, answer);
    return answer;
  }
  return (folder) => asked.get(folder) ?? ask(folder);
}

/** A new file's name is durable only once its folder is synced, which Windows cannot do. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Ends the name of a file that is still being written. */
export const DRAFT = '.partial';

/** Resolves once the file would survive a crash. A failure leaves what was there before. */
export async function writeWhole(file: string, bytes: Buffer): Promise<void> {
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  try {
    await writeFile(file + DRAFT, bytes, { mode: 0o600, flush: true });
    await rename(file + DRAFT, file);
  } catch (error) {
    await rm(file + DRAFT, { force: true });
    throw error;
  }
  await syncFolder(dirname(file));
}
