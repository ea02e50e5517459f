function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDeadlock(error: unknown): boolean {
  return ['40P01', '40001'].includes(codeOf(error));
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
