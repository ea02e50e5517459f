import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { ReservedSql, Row, RowList } from 'postgres';
import { isOutdatedStatement } from '../errors';
import type { Pool } from './postgres-pool';

const MAX_PREPARED_LENGTH = 4_000;

type Statement = Pick<CompiledQuery, 'sql' | 'parameters'> & Partial<CompiledQuery>;

/** Outside a transaction it holds nothing, and shares the pool's connections with other requests. */
export class PostgresConnection implements DatabaseConnection {
  private reserved: ReservedSql | null = null;
  /** PostgreSQL takes no snapshot before a transaction's first statement, so both go together. */
  private opening: Statement[] = [];

  constructor(private readonly pool: Pool) {}

  /** From now until `release`, all statements go to one connection that nobody else uses. */
  async reserve(): Promise<void> {
    this.reserved ??= await this.pool.sql.reserve();
  }

  release(): void {
    this.reserved?.release();
  }

  async begin(mode: string): Promise<void> {
    await this.reserve();
    const { preamble } = this.pool;
    const opening = [`begin ${mode}`, ...(preamble ? [preamble] : [])];
    this.opening = opening.map((sql) => ({ sql, parameters: [] }));
  }

  async end(sql: 'commit' | 'rollback'): Promise<void> {
    const [ending] = await this.send([{ sql, parameters: [] }]);
    // After a statement has failed, PostgreSQL answers `commit` by rolling back, and calls it no error.
    if (ending?.command !== sql.toUpperCase()) throw new Error('The transaction was rolled back.');
  }

  async executeQuery<Result>(query: CompiledQuery): Promise<QueryResult<Result>> {
    const [rows] = await this.send([query]);
    return { rows: [...(rows ?? [])] as Result[], numAffectedRows: BigInt(rows?.count ?? 0) };
  }

  /** Runs them in order, in one round trip, and gives the rows of each. */
  async executeTogether(statements: readonly Statement[]): Promise<unknown[][]> {
    // The driver's arrays carry a description of their columns, which nothing here should keep.
    return (await this.send(statements)).map((rows) => [...rows]);
  }

  streamQuery(): never {
    throw new Error('Read in pages, or with `readTable`.');
  }

  private async send(statements: readonly Statement[]): Promise<RowList<Row[]>[]> {
    const { generation } = this.pool;
    const connection = this.reserved ?? this.pool.sql;
    const queries = [...this.opening.splice(0), ...statements].map((statement) =>
      connection.unsafe(`${statement.sql} -- ${generation}`, statement.parameters as never[], {
        prepare: isWorthPreparing(statement),
        simple: false,
      }),
    );
    try {
      const results = await (queries.length === 1
        ? Promise.all(queries)
        : connection.batch(queries));
      return results.slice(-statements.length);
    } catch (error) {
      if (isOutdatedStatement(error)) this.pool.generation = generation + 1;
      throw error;
    }
  }
}

/**
 * A long statement is a bulk insert, whose text changes with its rows. Raw SQL may be a `fetch`,
 * whose columns change under the same text, while the driver keeps those of its first run.
 */
function isWorthPreparing({ sql, query }: Statement): boolean {
  return sql.length < MAX_PREPARED_LENGTH && query?.kind !== 'RawNode';
}
