import { type Expression, sql, type SqlBool } from 'kysely';
import { searchWords } from '#lib/text/search';

// The column types that both databases share.

/** Epoch milliseconds, in a `bigint`. */
export type Moment = number;

export type Flag = 0 | 1;

/** A value kept as JSON in a `text` column. */
export type Json<Value> = string & { readonly holds?: Value };

/** Rows in one `insert`, which keeps it under each database's limit on parameters. */
export const ROWS_PER_INSERT = 500;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export function toJson<Value>(value: Value): Json<Value> {
  return JSON.stringify(value);
}

export function fromJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json) as Value;
}

/** `matchesSearch` in SQL, for a column that holds `searchTextOf`, and any others to look in. */
export function searchIn(column: string, query: string, ...others: string[]): Expression<SqlBool> {
  const rest = others.map((other) => sql` || ' ' || coalesce(${sql.ref(other)}, '')`);
  const text = sql.join([sql.ref(column), ...rest], sql``);
  const tests = searchWords(query).map(
    (word) => sql`${text} like ${`%${word.replace(/[%_!]/g, '!$&')}%`} escape '!'`,
  );
  return sql<SqlBool>`(${sql.join([sql`1 = 1`, ...tests], sql` and `)})`;
}

/** For a JSON list of codes, none of which has a quote or a `%` in it. */
export function listHolds(column: string, code: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} like ${`%"${code}"%`}`;
}
