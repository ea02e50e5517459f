import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { PendingQuery, ReservedSql, Row, RowList, Sql } from 'postgres';

/** Writes kept back for the next read; with more than this they are sent by themselves. */
const MAX_KEPT_BACK = 100;

const MAX_PREPARED_LENGTH = 4_000;

type Statement = Pick<CompiledQuery, 'sql' | 'parameters'> & Partial<CompiledQuery>;

/**
 * Kysely's connection, with few round trips. Outside a transaction it holds nothing, and shares
 * the pool's connections with other requests. Within one, a write that returns no rows is kept
 * back, and goes in one packet with the next read or the commit, which throws if it fails. Its row
 * count is never known: use `returning`.
 */
export class Pipeline implements DatabaseConnection {
  private reserved: ReservedSql | null = null;
  private inTransaction = false;
  private unsent: PendingQuery<Row[]>[] = [];

  constructor(private readonly pool: Sql) {}

  /** From now until `release`, all statements go to one connection that nobody else uses. */
  async reserve(): Promise<void> {
    this.reserved ??= await this.pool.reserve();
  }

  release(): void {
    this.reserved?.release();
  }

  async begin(mode: string): Promise<void> {
    await this.reserve();
    this.inTransaction = true;
    this.add({ sql: `begin ${mode}`, parameters: [] });
  }

  async end(sql: 'commit' | 'rollback'): Promise<void> {
    this.inTransaction = false;
    if (sql === 'rollback') this.unsent = [];
    const [ending] = await this.send([{ sql, parameters: [] }]);
    // After a statement has failed, PostgreSQL answers `commit` by rolling back, and calls it no error.
    if (ending?.command !== sql.toUpperCase()) throw new Error('The transaction was rolled back.');
  }

  async executeQuery<Result>(query: CompiledQuery): Promise<QueryResult<Result>> {
    if (this.inTransaction && this.unsent.length < MAX_KEPT_BACK && isBlindWrite(query)) {
      this.add(query);
      return { rows: [] };
    }
    const [rows] = await this.executeTogether([query]);
    return { rows: rows as Result[] };
  }

  /** Runs them in order, in one round trip, and gives the rows of each. */
  async executeTogether(statements: readonly Statement[]): Promise<unknown[][]> {
    // The driver's arrays carry a description of their columns, which nothing here should keep.
    return (await this.send(statements)).map((rows) => [...rows]);
  }

  streamQuery(): never {
    throw new Error('Read in pages, or with `readTable`.');
  }

  private get connection(): Pick<Sql, 'unsafe' | 'batch'> {
    return this.reserved ?? this.pool;
  }

  private async send(statements: readonly Statement[]): Promise<RowList<Row[]>[]> {
    for (const statement of statements) this.add(statement);
    const queries = this.unsent.splice(0);
    const results =
      queries.length === 1 ? await Promise.all(queries) : await this.connection.batch(queries);
    return results.slice(-statements.length);
  }

  private add(statement: Statement): void {
    const options = { prepare: isWorthPreparing(statement), simple: false };
    this.unsent.push(
      this.connection.unsafe(statement.sql, statement.parameters as never[], options),
    );
  }
}

/**
 * A long statement is a bulk insert, whose text changes with its rows. Raw SQL may be a `fetch`,
 * whose columns change under the same text, while the driver keeps those of its first run.
 */
function isWorthPreparing({ sql, query }: Statement): boolean {
  return sql.length < MAX_PREPARED_LENGTH && query?.kind !== 'RawNode';
}

function isBlindWrite({ query }: CompiledQuery): boolean {
  return /^(?:Insert|Update|Delete)QueryNode$/.test(query.kind) && !('returning' in query);
}
