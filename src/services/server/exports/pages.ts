import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { letOthersIn } from '../core/pacing';
import { paginate } from '../core/paging';

const PAGE_SIZE = 500;

/** Every row of a query, a page at a time. No cursor stays open, so writes go on meanwhile. */
export async function* allPages<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  order: Parameters<typeof paginate>[1],
  from?: number,
): AsyncGenerator<Row[], void> {
  let cursor: string | undefined;
  do {
    // Given both `from` and a cursor, a database may start every page's search at `from`.
    const isBounded = cursor === undefined && from !== undefined;
    const rest = isBounded ? query.where(sql<SqlBool>`${sql.ref(order.by)} >= ${from}`) : query;
    const page = await paginate(rest, order, { limit: PAGE_SIZE, cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
    await letOthersIn();
  } while (cursor);
}
