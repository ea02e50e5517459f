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
import { listComparisonOf } from './list-comparison';
import { PostgresConnection } from './postgres-connection';
import { openPool, type Patience, type Pool } from './postgres-pool';

const CLOSING_SECONDS = 5;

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

function driverFor(url: string, patience: Patience): Driver {
  let pool: Pool;
  return {
    init: async () => void (pool = await openPool(url, patience)),
    acquireConnection: () => Promise.resolve(new PostgresConnection(pool)),
    beginTransaction: (connection: PostgresConnection, { isolationLevel, accessMode = '' }) =>
      connection.begin(
        `${isolationLevel ? `isolation level ${isolationLevel}` : ''} ${accessMode}`,
      ),
    commitTransaction: (connection: PostgresConnection) => connection.end('commit'),
    rollbackTransaction: (connection: PostgresConnection) => connection.end('rollback'),
    releaseConnection: (connection: PostgresConnection) => Promise.resolve(connection.release()),
    destroy: () => pool.sql.end({ timeout: CLOSING_SECONDS }),
  };
}

export function postgresDialect(url: string, patience: Patience): Dialect {
  return {
    createDriver: () => driverFor(url, patience),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new Compiler(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  };
}
