import type { Compilable } from 'kysely';
import type { Db } from './database';
import { PostgresConnection } from './dialects/postgres-connection';

type RowsOf<Queries> = {
  [Index in keyof Queries]: Queries[Index] extends Compilable<infer Row> ? Row[] : never;
};

/** Runs queries in order, and on PostgreSQL in one round trip. */
export function executeTogether<Queries extends Compilable[]>(
  db: Db,
  ...queries: Queries
): Promise<RowsOf<Queries>> {
  const compiled = queries.map((query) => query.compile());
  return db.getExecutor().provideConnection(async (connection) => {
    if (connection instanceof PostgresConnection) return connection.executeTogether(compiled);
    const rows = [];
    for (const query of compiled) rows.push((await connection.executeQuery(query)).rows);
    return rows;
  }) as Promise<RowsOf<Queries>>;
}
