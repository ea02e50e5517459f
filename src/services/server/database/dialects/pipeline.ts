import type pg from 'pg';

/** Writes sent ahead of their answers; more than this and the sender waits. */
const MAX_UNANSWERED = 16;

const UNANSWERED = { rows: [] };

export type Statement = pg.QueryConfig & { text: string };

/**
 * One borrowed connection, with few round trips. Within a transaction, a write that returns no
 * rows is sent without waiting, and goes out in one packet with whatever follows it. If it fails,
 * the next read or the commit throws its error. Its row count is never known: use `returning`.
 */
export class Pipeline {
  private inTransaction = false;
  private unanswered: Promise<unknown>[] = [];

  constructor(private readonly client: pg.Client) {}

  async query(statement: Statement): Promise<Pick<pg.QueryResult, 'rows'>> {
    const { text } = statement;
    const ends = text === 'commit' || text === 'rollback';
    if (text === 'rollback') this.unanswered = [];
    const canWait = text === 'begin' || (this.inTransaction && isBlindWrite(text));
    this.inTransaction = text === 'begin' || (this.inTransaction && !ends);

    const answer = this.send(statement);
    this.unanswered.push(answer);
    if (canWait && this.unanswered.length <= MAX_UNANSWERED) return UNANSWERED;
    // In order, so that the first failure is the one thrown: the rest only say that it aborted them.
    for (const earlier of this.unanswered.splice(0)) await earlier;
    return answer;
  }

  private send(statement: Statement): Promise<pg.QueryResult> {
    const socket = this.client.connection.stream;
    socket.cork();
    process.nextTick(() => socket.uncork());
    const answer = this.client.query(statement);
    answer.catch(() => undefined);
    return answer;
  }
}

function isBlindWrite(text: string): boolean {
  return /^(?:insert|update|delete) /.test(text) && !text.includes(' returning ');
}
