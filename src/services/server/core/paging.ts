import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Page, PageQuery } from '#types/core/paging';
import { limits } from '#shared/limits';
import { invalid } from './refusal';

export interface Order {
  /** A `bigint` or a `text` column, such as `sessions.startAt`. */
  by: string;
  type: 'number' | 'text';
  /** The unique column that breaks ties. */
  id: string;
  descending?: boolean;
}

/** One page, found by the last row of the one before: as quick at the end as at the start. */
export async function paginate<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  order: Order,
  { limit = limits.pageSize.usual, cursor }: PageQuery,
): Promise<Page<Row>> {
  const [by, id] = [sql.ref(order.by), sql.ref(order.id)];
  const direction = order.descending ? 'desc' : 'asc';
  if (cursor) {
    const last = decode(cursor, order);
    const beyond = sql.raw(order.descending ? '<' : '>');
    query = query.where(sql<SqlBool>`(${by}, ${id}) ${beyond} (${last.value}, ${last.id})`);
  }
  // One row more than the page holds tells whether another follows.
  const rows = (await query
    .orderBy(by, direction)
    .orderBy(id, direction)
    .limit(sql.lit(limit + 1))
    .execute()) as Row[];
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encode(items.at(-1), order) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}

function encode(row: unknown, order: Order): string {
  const valueOf = (column: string): string =>
    String((row as Record<string, unknown>)[column.slice(column.indexOf('.') + 1)]);
  return Buffer.from(`${valueOf(order.id)} ${valueOf(order.by)}`).toString('base64url');
}

function decode(cursor: string, order: Order): { value: number | string; id: string } {
  const pattern = order.type === 'number' ? /^([\w-]+) (-?\d{1,15})$/ : /^([\w-]+) ([^\0]*)$/;
  const [, id, value] = pattern.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (id === undefined || value === undefined) throw invalid('cursor', 'invalid');
  return { value: order.type === 'number' ? Number(value) : value, id };
}
