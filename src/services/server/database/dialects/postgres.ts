import { randomUUID } from 'node:crypto';
import {
  type BinaryOperationNode,
  type Dialect,
  type Driver,
  type Kysely,
  type MigrationLockOptions,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import postgres from 'postgres';
import { listComparisonOf } from './list-comparison';
import { type Pool, PostgresConnection } from './postgres-connection';

/** With a suffix for each process, it shows a restore that a server is still running. */
export const APPLICATION_NAME = 'nurse-scheduling';
const POOL_SIZE = 10;
const INT8 = 20;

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

class Adapter extends PostgresAdapter {
  /** The lock belongs to a connection, so the same one must release it. */
  override async acquireMigrationLock(
    db: Kysely<unknown>,
    options: MigrationLockOptions,
  ): Promise<void> {
    await db
      .getExecutor()
      .provideConnection((connection) => (connection as PostgresConnection).reserve());
    await super.acquireMigrationLock(db, options);
  }
}

function openPool(url: string): postgres.Sql {
  return postgres(url, {
    max: POOL_SIZE,
    connect_timeout: 10,
    queue_timeout: 10,
    idle_timeout: 300,
    // The default waits up to 20 s to reconnect, and refuses every request meanwhile.
    backoff: (attempts) => Math.min(attempts / 1_000, 1),
    onnotice: () => undefined,
    transform: { undefined: null },
    // Times and counts are `bigint`, and all fit a number.
    types: { bigint: { to: INT8, from: [INT8], parse: Number, serialize: String } },
    connection: {
      application_name: `${APPLICATION_NAME} ${randomUUID()}`,
      // Queries here are short, and compiling one takes longer than running it.
      jit: 'off',
    },
  });
}

function driverFor(pool: Pool): Driver {
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(new PostgresConnection(pool)),
    beginTransaction: (connection: PostgresConnection, { isolationLevel, accessMode = '' }) =>
      connection.begin(
        `${isolationLevel ? `isolation level ${isolationLevel}` : ''} ${accessMode}`,
      ),
    commitTransaction: (connection: PostgresConnection) => connection.end('commit'),
    rollbackTransaction: (connection: PostgresConnection) => connection.end('rollback'),
    releaseConnection: (connection: PostgresConnection) => Promise.resolve(connection.release()),
    destroy: () => pool.sql.end(),
  };
}

export function postgresDialect(url: string): Dialect {
  return {
    createDriver: () => driverFor({ sql: openPool(url), generation: 0 }),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new Compiler(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  };
}
