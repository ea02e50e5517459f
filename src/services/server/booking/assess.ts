import { assess, type Finding } from '#lib/booking/assessment';
import { bookingsOf, vacating } from '#lib/booking/bookings';
import { fitOf } from '#lib/booking/fit';
import { type Change, isReassigned, type Move, type Planned, planMoves } from '#lib/booking/moves';
import { distinct, groupBy } from '#lib/core/collections';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { found, invalid, Refusal } from '../core/refusal';
import { toProfile } from '../nurses/profiles';
import { loadCalendars, selectBlocksAt } from '../sessions/calendars';
import type { Schedule } from '../sessions/schedule';

/** By the id of the nurse whom they concern. */
export type Findings = Map<string, Finding[]>;

export function movesOf(schedule: Schedule, changes: readonly Change[]): Move[] {
  for (const change of changes) {
    if (change.kind !== 'add' && change.kind !== 'main_nurse') continue;
    if (found(schedule.customers.get(change.customerId)).erasedAt !== null)
      throw new Refusal('wrong_status');
  }
  const plan = planMoves(schedule.sessions, changes, newId);
  if (plan.refusal) throw new Refusal(plan.refusal);
  return plan.moves;
}

/** Work is never given to an inactive nurse. */
function refuseIfUnassignable(
  schedule: Schedule,
  changes: readonly Change[],
  moves: readonly Move[],
): void {
  const gaining = distinct([
    ...moves.filter(isReassigned).map((move) => move.after.nurseId),
    ...changes.map((change) => (change.kind === 'main_nurse' ? change.nurseId : null)),
  ]);
  for (const nurseId of gaining) {
    const nurse = schedule.nurses.get(nurseId);
    if (!nurse?.active) throw invalid('nurseId', nurse ? 'inactive_nurse' : 'unknown_nurse');
  }
}

async function refuseIfMainNurseBlocked({ db }: Work, changes: readonly Change[]): Promise<void> {
  const named = changes.filter((change) => change.kind === 'main_nurse');
  if (named.length === 0) return;
  const blocks = await selectBlocksAt(db, named).execute();
  const isNamed = (block: (typeof blocks)[number]): boolean =>
    named.some((main) => main.customerId === block.customerId && main.nurseId === block.nurseId);
  if (blocks.some(isNamed)) throw new Refusal('blocked');
}

/** How sessions would suit their nurses, all taken together, so that two may swap times. */
async function assessSessions(
  { db }: Work,
  schedule: Schedule,
  sessions: readonly Planned[],
): Promise<Findings> {
  const wanted = sessions.filter(({ status, nurseId }) => status !== 'cancelled' && nurseId);
  if (wanted.length === 0) return new Map();
  const bookings = new Map(
    [...groupBy(wanted, (session) => found(session.nurseId))].map(([nurseId, hers]) => [
      nurseId,
      bookingsOf(hers, (id) => found(schedule.customers.get(id))),
    ]),
  );
  const nurses = [...bookings.keys()].map((id) => toProfile(found(schedule.nurses.get(id))));
  const calendars = await loadCalendars(db, nurses, [...bookings.values()].flat());
  const vacated = new Set(sessions.map(({ id }) => id));
  return new Map(
    [...calendars].map(([nurseId, calendar]) => [
      nurseId,
      [...assess(vacating(calendar, vacated), found(bookings.get(nurseId)))],
    ]),
  );
}

/** What `book` would do with these changes, and what speaks against it. It writes nothing. */
export async function previewBooking(
  work: Work,
  schedule: Schedule,
  changes: readonly Change[],
): Promise<{ moves: Move[]; findings: Findings }> {
  const moves = movesOf(schedule, changes);
  refuseIfUnassignable(schedule, changes, moves);
  await refuseIfMainNurseBlocked(work, changes);
  const sessions = moves.map((move) => move.after);
  return { moves, findings: await assessSessions(work, schedule, sessions) };
}

export function refuseIfForbidden(findings: Findings): void {
  if ([...findings.values()].flat().some(({ code }) => code === 'blocked'))
    throw new Refusal('blocked');
  const clashes = [...findings].flatMap(([nurseId, hers]) => fitOf(nurseId, hers).clashes);
  if (clashes.length > 0) throw new Refusal('overlap', { clashes });
}

/** Whether neither an overlap nor a block keeps a session's nurse from it. */
export async function isFree(work: Work, schedule: Schedule, session: Planned): Promise<boolean> {
  const findings = [...(await assessSessions(work, schedule, [session])).values()].flat();
  return !findings.some(({ code }) => code === 'overlap' || code === 'blocked');
}

/**
 * For a result that the office credits to someone other than the session's own nurse. She may have
 * left since, but must have been free to do it then. A wasted trip takes up none of her time.
 */
export async function refuseIfNotCreditable(
  work: Work,
  schedule: Schedule,
  session: Planned & { nurseId: string },
): Promise<void> {
  const nurse = schedule.nurses.get(session.nurseId);
  const present = await work.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', session.nurseId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  if (!nurse || !present) throw invalid('nurseId', 'unknown_nurse');
  if (!nurse.active && (nurse.deactivatedAt ?? 0) <= session.startAt)
    throw invalid('nurseId', 'inactive_nurse');
  const hers = found((await assessSessions(work, schedule, [session])).get(nurse.userId));
  const binding = hers.filter(({ code }) => code !== 'overlap' || session.status !== 'missed');
  refuseIfForbidden(new Map([[nurse.userId, binding]]));
}
