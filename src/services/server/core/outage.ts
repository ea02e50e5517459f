import { isDatabaseDown, MigratedPast } from '../database/errors';

/** Something that the server depends on has failed for now. */
export class Outage extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const DISK_OR_NETWORK = /^(?:ENOSPC|EDQUOT|EFBIG|EPIPE|ECONN|ETIMEDOUT|EAI_AGAIN)/;

/** Whether the same request may well succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    error instanceof Outage ||
    error instanceof MigratedPast ||
    DISK_OR_NETWORK.test(code) ||
    isDatabaseDown(error)
  );
}
