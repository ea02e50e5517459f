import { commonest, distinct } from '../core/collections';
import { isUnfinished } from '../sessions/status';
import { isCancelled, isReassigned, type Move, type Planned } from './moves';

/** Whoever has the most of these sessions. */
export function chiefNurseOf(sessions: readonly Pick<Planned, 'nurseId'>[]): string | null {
  const nurseIds = sessions.flatMap(({ nurseId }) => nurseId ?? []);
  return nurseIds.length > 0 ? commonest(nurseIds) : null;
}

export function gainsOf(moves: readonly Move[]): Move[] {
  return moves.filter((move) => isReassigned(move) && move.after.nurseId && !isCancelled(move));
}

/**
 * The main nurse after a booking that names none. A substitute never displaces her, but whoever
 * takes on new work once she has finished does. `sessions` are the customer's afterwards.
 */
export function mainNurseAfterBooking(
  main: { id: string; active: boolean } | null,
  moves: readonly Move[],
  sessions: readonly Planned[],
): string | null {
  const gains = gainsOf(moves);
  const chiefOf = (some: Move[]): string | null => chiefNurseOf(some.map((move) => move.after));
  if (!main?.active) return chiefOf(gains) ?? main?.id ?? null;
  if (sessions.some((session) => session.nurseId === main.id && isUnfinished(session)))
    return main.id;
  return chiefOf(gains.filter((move) => !move.before?.nurseId && !move.after.makeUpFor)) ?? main.id;
}

/**
 * Once the main nurse has ended her last session, a colleague who carries on follows her. One
 * session's cover in a package of her own is not carrying on.
 */
export function mainNurseAfterEnding(mainId: string, sessions: readonly Planned[]): string {
  const left = sessions.filter((session) => isUnfinished(session) && session.nurseId !== null);
  if (left.some((session) => session.nurseId === mainId)) return mainId;
  const hers = distinct(sessions.map((row) => (row.nurseId === mainId ? row.packageId : null)));
  const carriesOn = left.length > 1 || left.some((session) => !hers.includes(session.packageId));
  return (carriesOn ? chiefNurseOf(left) : null) ?? mainId;
}
