import type { Fit } from '#types/booking/fit';
import { assessFit } from '#lib/booking/fit';
import { type Change, isCancelled, isReassigned, type Move, planMoves } from '#lib/booking/moves';
import { distinct, groupBy } from '#lib/core/collections';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { found, invalid, Refusal } from '../core/refusal';
import { loadCalendars, slotOf, spanAround } from '../sessions/calendars';
import type { Schedule } from '../sessions/schedule';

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

/** How the moves suit their nurses, all taken together, so that two visits may swap times. */
async function assessMoves({ db }: Work, schedule: Schedule, moves: readonly Move[]): Promise<Fit> {
  const wanted = moves
    .filter((move) => !isCancelled(move) && move.after.nurseId !== null)
    .map((move) => move.after);
  if (wanted.length === 0) return { clashes: [], tightRides: [], daysOff: [] };

  const wantedByNurse = groupBy(wanted, (session) => session.nurseId);
  const nurses = [...schedule.nurses.values()].filter((nurse) => wantedByNurse.has(nurse.userId));
  const vacated = new Set(moves.map((move) => move.after.id));
  const fits = [...(await loadCalendars(db, nurses, spanAround(wanted))).values()].map((calendar) =>
    assessFit(
      (wantedByNurse.get(calendar.nurseId) ?? []).map((session) =>
        slotOf(session, found(schedule.customers.get(session.customerId))),
      ),
      { ...calendar, slots: calendar.slots.filter((slot) => !vacated.has(slot.sessionId)) },
    ),
  );
  return {
    clashes: fits.flatMap((fit) => fit.clashes),
    tightRides: fits.flatMap((fit) => fit.tightRides),
    daysOff: fits.flatMap((fit) => fit.daysOff),
  };
}

/** What `book` would do with these changes, and how it would fit. It writes nothing. */
export async function previewBooking(
  work: Work,
  schedule: Schedule,
  changes: readonly Change[],
): Promise<{ moves: Move[]; fit: Fit }> {
  const moves = movesOf(schedule, changes);
  refuseIfUnassignable(schedule, changes, moves);
  return { moves, fit: await assessMoves(work, schedule, moves) };
}
