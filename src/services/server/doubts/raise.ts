import type { Doubt } from '#types/doubts/doubt';
import { doubtsOfTimes, joinDoubts, runOf } from '#lib/doubts/rules';
import { overlaps, type Span } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { lockingCustomers } from '../customers/lock';
import { fromJson, toJson } from '../database/columns';
import type { SessionRow } from '../database/tables/sessions';
import { LONGEST_SESSION } from '../sessions/conditions';

type Doubted = Pick<SessionRow, 'id' | 'doubts'>;
type Worked = Pick<SessionRow, 'id' | 'customerId' | 'nurseId' | 'startAt' | 'endAt'>;
type Neighbour = Worked & Doubted & Pick<SessionRow, 'status'> & { run: Span };

export function doubtsOf({ doubts }: Pick<SessionRow, 'doubts'>): Doubt[] {
  return doubts ? fromJson(doubts) : [];
}

async function saveDoubts(
  { db }: Work,
  session: Doubted,
  list: Doubt[],
): Promise<SessionRow['doubts']> {
  const doubts = list.length > 0 ? toJson(list) : null;
  if (doubts !== session.doubts)
    await db.updateTable('sessions').set({ doubts }).where('id', '=', session.id).execute();
  return doubts;
}

/** Adds to the doubts of a locked session, and gives the column as it now is. */
export function addDoubts(
  work: Work,
  session: Doubted,
  added: readonly Doubt[],
): Promise<SessionRow['doubts']> {
  return saveDoubts(work, session, joinDoubts(doubtsOf(session), added));
}

/** Her sessions with other customers that went on during `run`. */
async function sessionsBeside({ db }: Work, session: Worked, run: Span): Promise<Neighbour[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'customerId', 'nurseId', 'status', 'doubts'])
    .select(['startAt', 'endAt', 'startedAt', 'endedAt', 'endUnknown'])
    .where('nurseId', '=', session.nurseId)
    .where('startAt', '>', run.start - 2 * LONGEST_SESSION)
    .where('startAt', '<', run.end + LONGEST_SESSION)
    .where('startedAt', '<=', run.end)
    .execute();
  return rows.flatMap(({ startedAt, endUnknown, ...row }) => {
    if (startedAt === null || endUnknown || row.status === 'missed') return [];
    const theirs = runOf({ ...row, startedAt });
    return row.customerId !== session.customerId && overlaps(theirs, run)
      ? { ...row, run: theirs }
      : [];
  });
}

/** Their customers come last in the order of locks, which is safe under their nurse's. */
async function lockOthers({ db }: Work, others: readonly Neighbour[]): Promise<void> {
  const ids = others.map((other) => other.customerId);
  if (ids.length > 0) await lockingCustomers(db, ids).execute();
}

/** The doubts that a completed session's times raise. Any that it ran beside is doubted too. */
export async function judgeTimes(work: Work, session: Worked, run: Span): Promise<Doubt[]> {
  const found = doubtsOfTimes({ start: session.startAt, end: session.endAt }, run);
  const others = await sessionsBeside(work, session, run);
  if (others.length === 0) return found;

  const completed = others.filter((other) => other.status === 'completed');
  await lockOthers(work, completed);
  for (const other of completed) await addDoubts(work, other, ['two_at_once']);
  return [...found, 'two_at_once'];
}

/** Once a session has been reopened, those that it alone ran beside are in no doubt for it. */
export async function clearNeighbours(work: Work, session: Worked, run: Span): Promise<void> {
  const others = await sessionsBeside(work, session, run);
  const doubted = others.filter((other) => doubtsOf(other).includes('two_at_once'));
  await lockOthers(work, doubted);
  for (const other of doubted) {
    if ((await sessionsBeside(work, other, other.run)).length > 0) continue;
    const left = doubtsOf(other).filter((doubt) => doubt !== 'two_at_once');
    await saveDoubts(work, other, left);
  }
}
