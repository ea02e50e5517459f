import { existsSync } from 'node:fs';
import { clockOf, dayOf } from '#lib/time/vietnam-time';
import type { Summary } from '#services/server/operations/backup/archive';
import { backUp } from '#services/server/operations/backup/backup';
import { restore as restoreArchive } from '#services/server/operations/backup/restore';
import { OperatorError } from '#services/server/core/operator-error';
import { readSettings } from '#services/server/core/settings';
import { databaseLocationOf } from '#services/server/database/database';
import { plural } from '#shared/messages/define';
import { withServices } from './with-services';

function contentsOf({ rows, photos }: Summary): string {
  return `${plural(rows, 'record')} and ${plural(photos, 'photo')}`;
}

export async function backup(file: string): Promise<void> {
  // Run from the wrong folder, it would otherwise back up a new, empty database and report success.
  const location = databaseLocationOf(readSettings(process.env));
  if ('sqliteFile' in location && !existsSync(location.sqliteFile)) {
    throw new OperatorError(
      `There is no database at ${location.sqliteFile}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  await withServices(async (services) => {
    console.log(`Backed up ${contentsOf(await backUp(services, file))} to ${file}.`);
  });
}

export function restore(file: string, options: { force?: boolean }): Promise<void> {
  return withServices(async (services) => {
    const archive = await restoreArchive(services, file, options);
    const takenAt = Date.parse(archive.takenAt);
    console.log(`Restored ${contentsOf(archive)}.`);
    console.log(
      `Changes made after ${dayOf(takenAt)} ${clockOf(takenAt)} Vietnam time (${archive.takenAt}) are gone.`,
    );
    console.log(
      'Everyone must sign in again. Nurses’ phones then send their last 7 days of visits again.',
    );
  });
}
