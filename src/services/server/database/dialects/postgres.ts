import { randomUUID } from 'node:crypto';
import {
  type BinaryOperationNode,
  type Dialect,
  PostgresDialect,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type QueryCompiler,
} from 'kysely';
import pg from 'pg';
import { listComparisonOf } from './list-comparison';
import { Pipeline } from './pipeline';

/** With a suffix for each process, it shows a restore that a server is still running. */
export const APPLICATION_NAME = 'nurse-scheduling';
const POOL_SIZE = 10;
const MAX_PREPARED = { statements: 500, length: 4_000 };

class Compiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listComparisonOf(node);
    // One value stays as it is, which spares PostgreSQL planning the statement at each use.
    if (!list || list.values.length === 1) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.operator === 'in' ? ' = any(' : ' <> all(');
    this.appendValue(list.values);
    this.append(')');
  }
}

class ListAwareDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new Compiler();
  }
}

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Times and counts are `bigint`, and all fit a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: `${APPLICATION_NAME} ${randomUUID()}`,
    pipeline: true,
    // Queries here are short, and compiling one takes longer than running it.
    options: '-c jit=off',
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
  });
  // A lost connection fails the query that is using it; unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const names = new Map<string, string>();
  /** A named statement is parsed and planned once for each connection. */
  function nameOf(text: string): string | undefined {
    if (
      !names.has(text) &&
      names.size < MAX_PREPARED.statements &&
      text.length < MAX_PREPARED.length
    ) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const pipeline = new Pipeline(client);
    const query = (text: string, values: unknown[]): ReturnType<Pipeline['query']> =>
      pipeline.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: client.release.bind(client),
    };
  }
  return new ListAwareDialect({ pool: { connect, end: () => pool.end() } });
}
