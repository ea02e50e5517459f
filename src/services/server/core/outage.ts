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

const DISK = /^E(?:NOSPC|DQUOT|FBIG|ROFS|IO|MFILE|NFILE)$/;
const NETWORK = /^E(?:PIPE|CONN|TIMEDOUT|AI_|NOTFOUND|HOST|NET|ADDRNOTAVAIL)/;

/** Whether the same request may well succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    error instanceof Outage ||
    error instanceof MigratedPast ||
    DISK.test(code) ||
    NETWORK.test(code) ||
    syscall === 'connect' ||
    isDatabaseDown(error)
  );
}
