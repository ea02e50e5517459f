import BetterSqlite from 'better-sqlite3';
import {
  type BinaryOperationNode,
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { DriverNotBuilt } from '../errors';
import { listComparisonOf } from './list-comparison';

class Driver extends SqliteDriver {
  /** A write takes the lock at once, which stands in for PostgreSQL's row locks. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

class Adapter extends SqliteAdapter {
  /** Runs migrations in a transaction, and so under the write lock. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Compiler extends SqliteQueryCompiler {
  /** Drops `for update` and its kin: the transaction already holds the only lock there is. */
  protected override visitSelectModifier(
    node: Parameters<SqliteQueryCompiler['visitSelectModifier']>[0],
  ): void {
    if (node.modifier === 'Distinct' || node.rawModifier) super.visitSelectModifier(node);
  }

  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listComparisonOf(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(` ${list.operator} (select value from json_each(`);
    this.appendValue(list.values);
    this.append('))');
  }
}

function withListsAsJson(parameters: readonly unknown[]): unknown[] {
  return parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
}

function forKysely(statement: BetterSqlite.Statement): SqliteStatement {
  return {
    reader: statement.reader,
    all: (parameters) => statement.all(withListsAsJson(parameters)),
    run: (parameters) => statement.run(withListsAsJson(parameters)),
    iterate: (parameters) => statement.iterate(withListsAsJson(parameters)),
  };
}

function open(file: string): BetterSqlite.Database {
  try {
    return new BetterSqlite(file, { timeout: 10_000 });
  } catch (error) {
    const isUnbuilt = /bindings file|NODE_MODULE_VERSION|self-register/.test(String(error));
    throw isUnbuilt ? new DriverNotBuilt() : error;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = open(file);
  database.pragma('journal_mode = WAL');
  // WAL's default skips the sync at most commits, and a power cut would lose acknowledged visits.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A bulk insert otherwise writes its pages three times: to a journal file, the log and the database.
  database.pragma('temp_store = MEMORY');
  database.pragma('wal_autocheckpoint = 4000');
  // 40 MB: the customers' search index stays in it beside the day's work.
  database.pragma('cache_size = -40000');
  // Erased records must not linger in free pages.
  database.pragma('secure_delete = ON');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: 2_000_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => forKysely(database.prepare(sql)),
  });
  const cached = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => void database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
  return {
    createDriver: () => new Driver({ database: cached }),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new Compiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
