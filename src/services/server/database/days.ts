import { type RawBuilder, sql } from 'kysely';
import { DAY, timeAt } from '#lib/time/vietnam-time';
import type { Moment } from './columns';
import { type Db, isPostgres } from './database';

/** The moment at which the day in a column starts in Vietnam, or a day that many days after it. */
export function startOfDay(db: Db, column: string, daysLater = 0): RawBuilder<Moment> {
  const day = sql.ref(column);
  const daysSince1970 = isPostgres(db)
    ? sql`(${day}::date - date '1970-01-01')::bigint`
    : sql`unixepoch(${day}) / 86400`;
  const offset = timeAt('1970-01-01') + daysLater * DAY;
  return sql<Moment>`(${daysSince1970} * ${sql.lit(DAY)} + ${sql.lit(offset)})`;
}
