import type { Services } from '../core/context';
import { OperatorError } from '../core/operator-error';
import { databaseBytes } from '../database/maintenance';

const MEGABYTE = 1024 * 1024;
const SAMPLE_PHOTOS = 20;
/** Rows without their indexes, compressed, take less than this share of the database. */
const ARCHIVED_SHARE = 0.25;
/** What a backup leaves free for the day's work: this share of the disk, up to the most. */
const RESERVE = { share: 0.05, most: 500 * MEGABYTE };

export class NoRoom extends OperatorError {
  readonly code = 'ENOSPC';
}

/** Judged by a few, since asking S3 for each would take as long as copying them. */
async function bytesOfPhotos({ photoStore }: Services, ids: string[]): Promise<number> {
  const step = Math.ceil(ids.length / SAMPLE_PHOTOS);
  const sample = ids.filter((_, index) => index % step === 0);
  let bytes = 0;
  for (const id of sample) bytes += (await photoStore.get(id))?.length ?? 0;
  return sample.length > 0 ? (bytes / sample.length) * ids.length : 0;
}

/** A backup that fills the disk would stop the server that it is there to protect. */
export async function refuseIfNoRoom(
  services: Services,
  folder: string,
  photoIds: string[],
): Promise<void> {
  const space = await services.diskSpace(folder);
  if (!space) return;
  const needed =
    (await databaseBytes(services.db)) * ARCHIVED_SHARE +
    (await bytesOfPhotos(services, photoIds)) +
    Math.min(space.totalBytes * RESERVE.share, RESERVE.most);
  if (needed <= space.freeBytes) return;
  const megabytes = (bytes: number): string => `${Math.ceil(bytes / MEGABYTE)} MB`;
  throw new NoRoom(
    `There is no room for a backup in ${folder}: it needs about ${megabytes(needed)}, and ${megabytes(space.freeBytes)} is free.`,
  );
}
