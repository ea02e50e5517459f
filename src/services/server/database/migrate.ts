import { type Migration, Migrator } from 'kysely';
import type { Db } from './database';
import { MigratedPast } from './errors';
import * as firstRelease from './migrations/0001-first-release/index';
import * as deviceLanguage from './migrations/0002-device-language';
import * as unattended from './migrations/0003-unattended';
import * as careRecord from './migrations/0004-care-record';
import * as packages from './migrations/0005-packages/index';
import * as contacts from './migrations/0006-contacts';
import * as doubts from './migrations/0007-doubts';
import * as requests from './migrations/0008-requests';
import * as enquiries from './migrations/0009-enquiries';
import * as billing from './migrations/0010-billing/index';
import * as pay from './migrations/0011-pay';
import * as statements from './migrations/0012-statements';

/** In order. A released migration never changes: a later one follows it. */
export const migrations: Record<string, Migration> = {
  '0001-first-release': firstRelease,
  '0002-device-language': deviceLanguage,
  '0003-unattended': unattended,
  '0004-care-record': careRecord,
  '0005-packages': packages,
  '0006-contacts': contacts,
  '0007-doubts': doubts,
  '0008-requests': requests,
  '0009-enquiries': enquiries,
  '0010-billing': billing,
  '0011-pay': pay,
  '0012-statements': statements,
};

/** The database's format version: how many migrations it has had. */
export const DATABASE_FORMAT = Object.keys(migrations).length;

/** Brings the database up to date, under a lock, so several processes may start at once. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (!(error instanceof Error)) return;
  if (/previously executed migration .* is missing/.test(error.message)) throw new MigratedPast();
  throw error;
}

export async function isMigratedPast(db: Db): Promise<boolean> {
  const { format } = await db
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom('kysely_migration')
    .select((migrations) => migrations.fn.countAll<number>().as('format'))
    .executeTakeFirstOrThrow();
  return format > DATABASE_FORMAT;
}

export async function refuseIfMigratedPast(db: Db): Promise<void> {
  if (await isMigratedPast(db)) throw new MigratedPast();
}
