import { destination, type DestinationStream, type Logger, pino } from 'pino';
import { MigratedPast } from '../database/errors';
import { OperatorError } from './operator-error';

/** An error's kind and place, without its message: a database's can quote a name or a phone. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  const { code, syscall } = error as NodeJS.ErrnoException;
  const message =
    error instanceof MigratedPast || error instanceof OperatorError ? error.message : undefined;
  return {
    type: error.constructor.name,
    message,
    code,
    syscall,
    stack: frames?.map((line) => line.trim()),
  };
}

/** Standard output, written at most a second late and at exit, rather than once for each request. */
function inBatches(): DestinationStream {
  const output = destination({
    sync: false,
    minLength: 4_096,
    maxLength: 8_000_000,
    periodicFlush: 1_000,
  });
  // A log on a full disk must not take the server down with it.
  return output.on('error', () => undefined);
}

/** One JSON object a line. Nothing that is logged may hold a name, a phone, a note or a token. */
export function createLog(level: string, output: DestinationStream = inBatches()): Logger {
  return pino(
    { level, serializers: { err: describe }, timestamp: pino.stdTimeFunctions.isoTime },
    output,
  );
}
