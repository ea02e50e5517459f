function codeOf(error: unknown): string {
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

/** A full disk, a busy file, or PostgreSQL going down or coming up. */
export function isDatabaseDown(error: unknown): boolean {
  return /^(?:SQLITE_(?:FULL|BUSY|IOERR)|08|53|57P0|CONNECT|QUEUE_TIMEOUT)/.test(codeOf(error));
}

/** This release no longer knows what the tables mean, so it must not write to them. */
export class MigratedPast extends Error {
  constructor() {
    super('This database was written by a newer release. Install that release or a later one.');
  }
}
