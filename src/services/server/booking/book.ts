import type { Fit } from '#types/booking/fit';
import type { Notice } from '#types/push/notice';
import { type Change, isCancelled, isReassigned, type Move } from '#lib/booking/moves';
import { groupBy } from '#lib/core/collections';
import { isOnOffer } from '#lib/offers/matching';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { notify } from '../core/notices';
import { found, Refusal } from '../core/refusal';
import { followWithOffer } from '../offers/lifecycle';
import { type Patterns, savePackages } from '../packages/write';
import type { Schedule, ScheduledSession } from '../sessions/schedule';
import { saveSessions, settleCustomer } from '../sessions/settle';
import { movesOf, previewBooking } from './assess';
import { historyOf, noticesOf } from './news';

interface Options {
  /** For the history. */
  reason?: string;
  /** Of the packages that this starts or changes. A new one without a pattern has it guessed. */
  patterns?: Patterns;
  /** Records work that has happened: it may overlap, its nurse may be inactive, nobody is told. */
  alreadyDone?: boolean;
  /** Leaves the pushes to the caller, who merges those of many bookings and queues them. */
  holdPushes?: boolean;
}

/**
 * The one way to book. Claims, assignments, moves, cancellations, imports and accepted plans all
 * come through here, with a schedule from `lockSchedule`. It refuses any overlap, then writes the
 * packages, the sessions, their customers' status and offers, the history and the nurses' pushes.
 */
export async function book(
  work: Work,
  schedule: Schedule,
  changes: readonly Change[],
  { reason, patterns = new Map(), alreadyDone = false, holdPushes = false }: Options = {},
): Promise<{ moves: Move[]; fit: Fit; notices: Notice[] }> {
  const { moves, fit } = alreadyDone
    ? { moves: movesOf(schedule, changes), fit: { clashes: [], tightRides: [], daysOff: [] } }
    : await previewBooking(work, schedule, changes);
  if (fit.clashes.length > 0) throw new Refusal('overlap', { clashes: fit.clashes });

  await savePackages(
    work,
    moves.flatMap(({ before, after }) => (before ? [] : after)),
    patterns,
    new Set(schedule.sessions.map((session) => session.packageId)),
  );

  // A nurse needs no telling of what she claimed herself.
  const isNews = (move: Move): boolean => !alreadyDone && move.after.nurseId !== work.actor?.id;
  await saveSessions(
    work,
    schedule,
    moves.map((move) => toRow(move, isNews(move) ? work.now : null)),
  );

  const mainNurses = new Map(
    changes.flatMap((change) =>
      change.kind === 'main_nurse' ? [[change.customerId, change.nurseId]] : [],
    ),
  );
  const movesByCustomer = groupBy(moves, (move) => move.after.customerId);
  const sessionsByCustomer = groupBy(schedule.sessions, (session) => session.customerId);
  for (const id of new Set([...movesByCustomer.keys(), ...mainNurses.keys()])) {
    const customer = found(schedule.customers.get(id));
    const hers = {
      moves: movesByCustomer.get(id) ?? [],
      sessions: sessionsByCustomer.get(id) ?? [],
    };
    await followWithOffer(work, customer, hers.sessions, touchesOffer(hers.moves, work.now));
    await settleCustomer(work, customer, hers.sessions, {
      nurseId: mainNurses.has(id)
        ? mainNurses.get(id)
        : (customer.nurseId ?? (alreadyDone ? null : firstNurseIn(hers.moves))),
      reopen: !alreadyDone && hers.moves.some((move) => !move.before),
    });
  }

  await record(work, ...historyOf(moves, reason));
  const notices = noticesOf(moves.filter(isNews), work.now);
  if (!holdPushes) await notify(work, ...notices);
  return { moves, fit, notices };
}

function firstNurseIn(moves: readonly Move[]): string | null {
  return (
    moves.find((move) => isReassigned(move) && move.after.nurseId !== null)?.after.nurseId ?? null
  );
}

/** With `changedAt`, the row says what changed, for the nurse's screen. */
function toRow(move: Move, changedAt: number | null): ScheduledSession {
  const { before, after } = move;
  const blank = { changeKind: null, changedAt: null, previousStartAt: null, previousNurseId: null };
  const row = { number: 0, total: 0, startedAt: null, makeUp: null, ...blank, ...after };
  if (changedAt === null || (after.nurseId === null && !before?.nurseId)) return row;
  if (isCancelled(move)) return { ...row, changedAt, changeKind: 'cancelled' };
  const previousStartAt = before?.startAt ?? null;
  if (!isReassigned(move)) return { ...row, changedAt, changeKind: 'moved', previousStartAt };
  const changeKind = after.nurseId === null ? null : 'assigned';
  return {
    ...row,
    changedAt,
    changeKind,
    previousStartAt,
    previousNurseId: before?.nurseId ?? row.previousNurseId,
  };
}

function touchesOffer(moves: readonly Move[], now: number): boolean {
  return moves.some(
    ({ before, after }) => isOnOffer(after, now) || (before && isOnOffer(before, now)),
  );
}
