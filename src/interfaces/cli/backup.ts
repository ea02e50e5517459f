import { existsSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { plural } from '#shared/messages/define';
import { clockOf, dayOf } from '#lib/time/vietnam-time';
import { hasCoordinator } from '#services/server/accounts/users';
import type { Summary } from '#services/server/backup/archive';
import { backUp } from '#services/server/backup/backup';
import { restore as restoreArchive, type RestoreOptions } from '#services/server/backup/restore';
import { OperatorError } from '#services/server/core/operator-error';
import { readSettings } from '#services/server/core/settings';
import { type DatabaseLocation, databaseLocationOf } from '#services/server/database/database';
import { stopSignal } from './signals';
import { withServices } from './with-services';

function contentsOf({ rows, photos }: Summary): string {
  return `${plural(rows, 'record')} and ${plural(photos, 'photo')}`;
}

function refuseIfUnsuitable(file: string, location: DatabaseLocation): void {
  const folder = dirname(file);
  if (!existsSync(folder)) throw new OperatorError(`There is no folder ${folder}.`);
  if (statSync(file, { throwIfNoEntry: false })?.isDirectory())
    throw new OperatorError(`${file} is a folder. Name a file, such as backup.tar.gz.`);
  if (
    'sqliteFile' in location &&
    ['', '-wal', '-shm'].some((end) => file === location.sqliteFile + end)
  )
    throw new OperatorError(`${file} is the database itself. Name the archive to write.`);
}

export async function backup(file: string): Promise<void> {
  // Run from the wrong folder, it would otherwise back up a new, empty database and report success.
  const location = databaseLocationOf(readSettings(process.env));
  if ('sqliteFile' in location && !existsSync(location.sqliteFile)) {
    throw new OperatorError(
      `There is no database at ${location.sqliteFile}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  refuseIfUnsuitable(resolve(file), location);

  await withServices(
    async (services) => {
      if (existsSync(file) && !(await hasCoordinator(services.db))) {
        throw new OperatorError(
          `This database has no company, and ${file} was left as it is. Check DATA_DIR or DATABASE_URL.`,
        );
      }
      const stopping = stopSignal();
      const { missingPhotos, ...summary } = await backUp(services, file, { stopping }).catch(
        (error: unknown) => {
          throw stopping.aborted ? new OperatorError('Stopped. No backup was written.') : error;
        },
      );
      console.log(`Backed up ${contentsOf(summary)} to ${file}.`);
      if (missingPhotos > 0) {
        throw new OperatorError(
          `It lacks ${plural(missingPhotos, 'photo')} that could not be found. Check DATA_DIR or S3_BUCKET_URL.`,
        );
      }
    },
    { patience: 'patient' },
  );
}

export function restore(file: string, options: RestoreOptions): Promise<void> {
  return withServices(
    async (services) => {
      const archive = await restoreArchive(services, file, options);
      const takenAt = Date.parse(archive.takenAt);
      console.log(`Restored ${contentsOf(archive)}.`);
      console.log(
        `Changes made after ${dayOf(takenAt)} ${clockOf(takenAt)} Vietnam time (${archive.takenAt}) are gone.`,
      );
      console.log(
        'Everyone must sign in again. Nurses’ phones then send their last 7 days of visits again.',
      );
    },
    { patience: 'patient' },
  );
}
