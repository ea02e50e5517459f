import { hash } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DRAFT, writeWhole } from '../core/disk';

/** Not `photos`, which is the live store's name if someone points both settings at one folder. */
const SHELF_FOLDER = 'daily-photos';
const SHELVED_FILE = /^([\da-f-]{36})\.([\da-f]{16})\.jpg$/;

function checksumOf(jpeg: Buffer): string {
  return hash('sha256', jpeg).slice(0, 16);
}

function namesIn(folder: string): Promise<string[]> {
  return readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return [];
    throw error;
  });
}

/** The one copy of each photo that the daily backups share, as `ab/ID.CHECKSUM.jpg`. */
export class Shelf {
  private readonly checksums = new Map<string, string>();
  /** Copies that a crash cut short. */
  private readonly drafts: string[] = [];

  private constructor(readonly folder: string) {}

  static async in(backupFolder: string): Promise<Shelf> {
    const shelf = new Shelf(join(backupFolder, SHELF_FOLDER));
    for (const prefix of await namesIn(shelf.folder)) {
      for (const name of await namesIn(join(shelf.folder, prefix))) {
        const [, id, checksum] = SHELVED_FILE.exec(name) ?? [];
        if (id && checksum) shelf.checksums.set(id, checksum);
        else if (name.endsWith(DRAFT)) shelf.drafts.push(join(shelf.folder, prefix, name));
      }
    }
    return shelf;
  }

  has(id: string): boolean {
    return this.checksums.has(id);
  }

  /** Null for a photo that is missing or damaged. */
  async get(id: string): Promise<Buffer | null> {
    const checksum = this.checksums.get(id);
    if (!checksum) return null;
    const jpeg = await readFile(this.fileOf(id, checksum));
    return checksumOf(jpeg) === checksum ? jpeg : null;
  }

  async put(id: string, jpeg: Buffer): Promise<void> {
    const checksum = checksumOf(jpeg);
    await writeWhole(this.fileOf(id, checksum), jpeg);
    this.checksums.set(id, checksum);
  }

  async keepOnly(ids: ReadonlySet<string>): Promise<void> {
    for (const draft of this.drafts.splice(0)) await rm(draft, { force: true });
    for (const [id, checksum] of this.checksums) {
      if (ids.has(id)) continue;
      await rm(this.fileOf(id, checksum), { force: true });
      this.checksums.delete(id);
    }
  }

  private fileOf(id: string, checksum: string): string {
    return join(this.folder, id.slice(0, 2), `${id}.${checksum}.jpg`);
  }
}
