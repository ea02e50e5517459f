import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar-stream';
import * as z from 'zod/mini';
import { OperatorError } from '../core/operator-error';
import { DATABASE_FORMAT } from '../database/migrate';
import type { Row } from '../database/snapshot';

// A backup is a gzipped tar of, in this order:
//   manifest.json          the formats, and when the snapshot was taken
//   shelved.json           in a daily backup: the ids of its photos, which lie on the shelf beside it
//   tables/NAME/N.json     a batch of rows, parents before their children
//   photos/ID.jpg          in a self-contained one
//   summary.json           how many rows and photos came before; it shows that nothing is cut off

export const archiveFormats = { selfContained: 1, daily: 2 } as const;

const Manifest = z.object({
  archiveFormat: z.int(),
  databaseFormat: z.int(),
  takenAt: z.iso.datetime(),
  /** Daily backups are counted up, since their dates are only as good as the clock. */
  sequence: z.optional(z.int()),
});
export type Manifest = z.infer<typeof Manifest>;

export interface Summary {
  rows: number;
  photos: number;
}

export interface Contents extends Manifest, Summary {
  /** The photos that it has, but that are not inside it. */
  shelvedIds: string[];
}

/** What an archive's first entries tell. */
export interface Head extends Manifest {
  shelvedIds: string[];
  /** Some of its accounts. No account's row is ever deleted, so they tell whose backup it is. */
  userIds: string[];
}

export interface ArchiveVisitor {
  rows?: (table: string, rows: Row[]) => Promise<void>;
  photo?: (id: string, jpeg: Buffer) => Promise<void>;
}

async function* entriesOf(file: string): AsyncGenerator<{ name: string; bytes: Buffer }> {
  const tar = extract();
  pipeline(createReadStream(file), createGunzip(), tar, () => undefined);
  for await (const entry of tar) yield { name: entry.header.name, bytes: await buffer(entry) };
}

function readManifest(bytes: Buffer): Manifest {
  const manifest = Manifest.parse(JSON.parse(bytes.toString()));
  if (manifest.archiveFormat > archiveFormats.daily || manifest.databaseFormat > DATABASE_FORMAT) {
    throw new OperatorError(
      'This backup was made by a newer release. Install that release or a later one.',
    );
  }
  return manifest;
}

/** Goes through an archive to its end, where gzip's checksum and the summary prove it whole. */
export async function readArchive(file: string, visitor: ArchiveVisitor): Promise<Contents> {
  let manifest: Manifest | undefined;
  let summary: (Summary & { absentIds?: string[] }) | undefined;
  let shelvedIds: string[] = [];
  const seen = { rows: 0, photos: 0 };
  for await (const { name, bytes } of entriesOf(file)) {
    const table = /^tables\/(\w+)\/\d+\.json$/.exec(name)?.[1];
    const photoId = /^photos\/([\da-f-]{36})\.jpg$/.exec(name)?.[1];
    if (!manifest) {
      manifest = readManifest(bytes);
    } else if (table) {
      const rows = JSON.parse(bytes.toString()) as Row[];
      seen.rows += rows.length;
      await visitor.rows?.(table, rows);
    } else if (photoId) {
      seen.photos++;
      await visitor.photo?.(photoId, bytes);
    } else if (name === 'shelved.json') {
      shelvedIds = JSON.parse(bytes.toString()) as string[];
    } else if (name === 'summary.json') {
      summary = JSON.parse(bytes.toString()) as Summary;
    }
  }
  if (!manifest || summary?.rows !== seen.rows || summary.photos !== seen.photos)
    throw new Error('Incomplete archive');
  const absent = new Set(summary.absentIds);
  return { ...manifest, ...seen, shelvedIds: shelvedIds.filter((id) => !absent.has(id)) };
}

/** Reads no further than the accounts, which come early. Null for a damaged archive. */
export async function readHead(file: string): Promise<Head | null> {
  let head: Head | null = null;
  try {
    for await (const { name, bytes } of entriesOf(file)) {
      if (!head) head = { ...readManifest(bytes), shelvedIds: [], userIds: [] };
      else if (name === 'shelved.json') head.shelvedIds = JSON.parse(bytes.toString()) as string[];
      else if (name.startsWith('tables/users/'))
        return {
          ...head,
          userIds: (JSON.parse(bytes.toString()) as Row[]).map(({ id }) => String(id)),
        };
    }
  } catch (error) {
    if (!isDamage(error)) throw error;
  }
  return head;
}

function isDamage(error: unknown): boolean {
  return !(error instanceof OperatorError || (error instanceof Error && 'syscall' in error));
}

export async function verifyArchive(file: string): Promise<Contents> {
  try {
    return await readArchive(file, {});
  } catch (error) {
    if (!isDamage(error)) throw error;
    throw new OperatorError(`${file} is damaged, or is not a backup. Nothing was changed.`);
  }
}
