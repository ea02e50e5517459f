import { sql } from 'kysely';
import { type Db, isPostgres } from './database';

/** Lets the query planner see how large each table has become. */
export async function refreshStatistics(db: Db): Promise<void> {
  await (isPostgres(db) ? sql`analyze` : sql`pragma optimize = 0x10002`).execute(db);
}
