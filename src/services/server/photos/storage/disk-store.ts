import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from '../../core/photo-store';

export function diskStore(folder: string): PhotoStore {
  // Two letters of the id spread a million photos over 256 folders.
  const fileOf = (id: string): string => join(folder, id.slice(0, 2), `${id}.jpg`);

  return {
    async put(id, jpeg) {
      const file = fileOf(id);
      await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(file, jpeg, { mode: 0o600, flush: true });
      } catch (error) {
        await rm(file, { force: true });
        throw error;
      }
      await syncFolder(dirname(file));
    },
    get: (id) =>
      readFile(fileOf(id)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    delete: (id) => rm(fileOf(id), { force: true }),
  };
}

/** A new file's name is durable only once its folder is synced, which Windows cannot do. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
