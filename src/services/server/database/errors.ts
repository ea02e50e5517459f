export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDeadlock(error: unknown): boolean {
  return ['40P01', '40001'].includes(codeOf(error));
}

/** A statement was prepared before its table gained a column. */
export function isOutdatedStatement(error: unknown): boolean {
  return error instanceof Error && 'routine' in error && error.routine === 'RevalidateCachedQuery';
}

export function isUniqueViolation(error: unknown): boolean {
  return ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(
    codeOf(error),
  );
}

const DOWN = [
  /^SQLITE_(?:FULL|BUSY|IOERR|READONLY|CANTOPEN)/,
  // PostgreSQL's link, resources, shutdown or time limit, and its own disk.
  /^(?:08|53|57|58)\w{3}$/,
  // It has become read-only, has ended an idle transaction, or no longer lets us in.
  /^(?:25006|25P03|28000|28P01|3D000|55000|55P03)$/,
  /^(?:CONNECT|QUEUE_TIMEOUT|QUERY_TIMEOUT)/,
];

/** The database is full, busy, read-only, silent or out of reach. */
export function isDatabaseDown(error: unknown): boolean {
  return DOWN.some((codes) => codes.test(codeOf(error))) || isTlsFailure(error);
}

export function isTlsFailure(error: unknown): boolean {
  return /CERT|SSL|TLS|^UNABLE_TO_VERIFY/.test(codeOf(error));
}

/** This release no longer knows what the tables mean, so it must not write to them. */
export class MigratedPast extends Error {
  constructor() {
    super('This database was written by a newer release. Install that release or a later one.');
  }
}

/** npm 12 skips a package's install script unless it is allowed, and a build fits one major version of Node. */
export class DriverNotBuilt extends Error {
  constructor() {
    super(
      `SQLite's driver is not built for Node.js ${process.versions.node}. Build it with:
  npm rebuild --global --allow-scripts=better-sqlite3 better-sqlite3
or, where the package is installed in a folder of its own, in that folder:
  npm pkg set allowScripts.better-sqlite3=true --json && npm rebuild better-sqlite3`,
    );
  }
}
