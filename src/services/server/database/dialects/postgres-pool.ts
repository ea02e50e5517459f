import { randomUUID } from 'node:crypto';
import postgres from 'postgres';
import { tlsOptionFor } from './postgres-tls';

/** With a suffix for each process, it shows a restore that a server is still running. */
export const APPLICATION_NAME = 'nurse-scheduling';
const PROCESS_NAME = `${APPLICATION_NAME} ${randomUUID()}`;
const POOL_SIZE = 10;
const INT8 = 20;

/** Seconds that one statement may take, and that a transaction may stand idle on its locks. */
const timeLimits = { brisk: 8, patient: 1_800 };
export type Patience = keyof typeof timeLimits;

export interface Pool {
  sql: postgres.Sql;
  /** Ends each statement's text. Raising it makes every connection prepare its statements anew. */
  generation: number;
  /** What each transaction must begin with, where a connection cannot be given settings. */
  preamble: string | null;
}

/** The server frees the locks of a client that has gone silent. */
function sessionSettings(patience: Patience): Record<string, string> {
  const limit = `${timeLimits[patience]}s`;
  return {
    statement_timeout: limit,
    idle_in_transaction_session_timeout: limit,
    // Queries here are short, and compiling one takes longer than running it.
    jit: 'off',
  };
}

function driverPool(url: string, patience: Patience, settings: object = {}): postgres.Sql {
  return postgres(url, {
    ssl: tlsOptionFor(url),
    max: POOL_SIZE,
    connect_timeout: 10,
    queue_timeout: 10,
    // For a server that has gone silent, and so cannot keep its own limit.
    query_timeout: timeLimits[patience] + 1,
    cancel_timeout: 1,
    idle_timeout: 300,
    // The default waits up to 20 s to reconnect, and refuses every request meanwhile.
    backoff: (attempts) => Math.min(attempts / 1_000, 1),
    onnotice: () => undefined,
    transform: { undefined: null },
    // Times and counts are `bigint`, and all fit a number.
    types: { bigint: { to: INT8, from: [INT8], parse: Number, serialize: String } },
    connection: { application_name: PROCESS_NAME, ...settings },
  });
}

/** PgBouncer refuses settings at start-up or, if told to, drops them. */
async function tookSettings(sql: postgres.Sql): Promise<boolean> {
  try {
    const [row] = await sql`show idle_in_transaction_session_timeout`;
    return row?.idle_in_transaction_session_timeout !== '0';
  } catch (error) {
    if (error instanceof Error && /unsupported startup parameter/.test(error.message)) return false;
    await sql.end({ timeout: 0 });
    throw error;
  }
}

export async function openPool(url: string, patience: Patience): Promise<Pool> {
  const settings = sessionSettings(patience);
  const sql = driverPool(url, patience, settings);
  if (await tookSettings(sql)) return { sql, generation: 0, preamble: null };

  await sql.end();
  const calls = Object.entries(settings).map(
    ([name, value]) => `set_config('${name}', '${value}', true)`,
  );
  return { sql: driverPool(url, patience), generation: 0, preamble: `select ${calls.join(', ')}` };
}
