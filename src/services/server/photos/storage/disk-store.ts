import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DRAFT, writeWhole } from '../../core/disk';
import type { PhotoStore } from '../../core/photo-store';

export function diskStore(folder: string): PhotoStore {
  // Two letters of the id spread a million photos over 256 folders.
  const fileOf = (id: string): string => join(folder, id.slice(0, 2), `${id}.jpg`);

  return {
    put: (id, jpeg) => writeWhole(fileOf(id), jpeg),
    get: (id) =>
      readFile(fileOf(id)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async delete(id) {
      for (const file of [fileOf(id), fileOf(id) + DRAFT]) await rm(file, { force: true });
    },
  };
}
