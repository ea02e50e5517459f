import type { SessionChange } from '#types/sessions/session';
import { isCancelled, isReassigned, type Move, type Planned } from './moves';

// A nurse is told the difference between what her phone holds and what is so now, however many
// changes lie between.

/** A session as a phone holds it. */
export interface Held {
  formerStartAt: number;
  formerEndAt: number;
  addressChanged: boolean;
}

/** What a session says of its last change. */
export interface LastChange {
  changeKind: SessionChange['kind'] | null;
  changedAt: number | null;
  previousStartAt: number | null;
  previousNurseId: string | null;
}

export const unchanged: LastChange = {
  changeKind: null,
  changedAt: null,
  previousStartAt: null,
  previousNurseId: null,
};

/** For a nurse with no earlier change waiting. One with no phone yet has been told some other way. */
export function heldBy(
  { userId, fetchedAt }: { userId: string; fetchedAt: number | null },
  session: (Planned & LastChange) | undefined,
): Held | undefined {
  if (session?.nurseId !== userId) return undefined;
  const { changeKind, changedAt, startAt, endAt } = session;
  if (changeKind === 'assigned' && (changedAt ?? 0) > (fetchedAt ?? Infinity)) return undefined;
  return { formerStartAt: startAt, formerEndAt: endAt, addressChanged: false };
}

function isAtSameTime(held: Held, { startAt, endAt }: Planned): boolean {
  return held.formerStartAt === startAt && held.formerEndAt === endAt;
}

/** False when a change has been undone before her phone heard of it. */
export function isOutOfDate(held: Held, nurseId: string, session: Planned): boolean {
  const isStillHers = session.nurseId === nurseId && session.status !== 'cancelled';
  return !isStillHers || !isAtSameTime(held, session) || held.addressChanged;
}

/** `held` is by the session's nurse after the move. */
export function lastChangeOf(move: Move, held: Held | undefined, now: number): Partial<LastChange> {
  const { before, after } = move;
  if (!after.nurseId && !before?.nurseId) return {};
  const lost = isReassigned(move) && before?.nurseId && { previousNurseId: before.nurseId };
  const previousStartAt = held?.formerStartAt ?? before?.startAt ?? null;
  return { changeKind: kindOf(move, held), changedAt: now, previousStartAt, ...lost };
}

function kindOf(move: Move, held: Held | undefined): LastChange['changeKind'] {
  if (isCancelled(move)) return held ? 'cancelled' : null;
  if (!held) return move.after.nurseId ? 'assigned' : null;
  return isAtSameTime(held, move.after) ? null : 'moved';
}
