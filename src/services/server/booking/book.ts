import type { Notice } from '#types/push/notice';
import { gainsOf, mainNurseAfterBooking } from '#lib/booking/main-nurse';
import { type Change, isCancelled, type Move } from '#lib/booking/moves';
import { lastChangeOf, unchanged } from '#lib/booking/telling';
import { groupBy } from '#lib/core/collections';
import { isOnOffer } from '#lib/offers/matching';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { notify } from '../core/notices';
import { found } from '../core/refusal';
import type { CustomerRow } from '../database/tables/customers';
import { followWithOffer } from '../offers/lifecycle';
import { type Patterns, savePackages } from '../packages/write';
import { settleRequests } from '../requests/settle';
import { packageIdsIn, type Schedule, type ScheduledSession } from '../sessions/schedule';
import { saveSessions, settleCustomers, type Settlement } from '../sessions/settle';
import { type Findings, movesOf, previewBooking, refuseIfForbidden } from './assess';
import { forgetMisfits } from './misfits';
import { historyOf, noticesOf } from './news';
import { Phones } from './telling';
import { noteUntold } from './untold';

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

const blankRow = { number: 0, total: 0, startedAt: null, makeUp: null, ...unchanged };

/**
 * The one way to book. Claims, assignments, moves, cancellations, imports and accepted plans all
 * come through here, with a schedule from `lockSchedule`. It refuses an overlap or a block, then writes the
 * packages, the sessions, their customers' status and offers, the history and the nurses' pushes.
 */
export async function book(
  work: Work,
  schedule: Schedule,
  changes: readonly Change[],
  { reason, patterns = new Map(), alreadyDone = false, holdPushes = false }: Options = {},
): Promise<{ moves: Move[]; notices: Notice[] }> {
  const { moves, findings } = alreadyDone
    ? { moves: movesOf(schedule, changes), findings: new Map() as Findings }
    : await previewBooking(work, schedule, changes);
  refuseIfForbidden(findings);

  await savePackages(
    work,
    moves.flatMap(({ before, after }) => (before ? [] : after)),
    patterns,
    packageIdsIn(schedule),
  );

  // A nurse needs no telling of what she claimed herself.
  const isNews = (move: Move): boolean => !alreadyDone && move.after.nurseId !== work.actor?.id;
  const changedIds = moves.flatMap(({ before }) => before?.id ?? []);
  const phones = await Phones.read(work, schedule, changedIds);
  const rows = moves.map((move) => {
    const held = phones.held(move.after.id, move.after.nurseId);
    const news = isNews(move) ? lastChangeOf(move, held, work.now) : {};
    // On Node 20, spreading these took a fifth of a large import's time.
    return Object.assign({}, blankRow, move.after, news);
  });
  await saveSessions(work, schedule, rows);
  await phones.tell(rows);
  // Whoever changes a booked session has been shown all that stands against it.
  await forgetMisfits(
    work,
    moves.flatMap(({ before }) => (before?.nurseId ? before.id : [])),
  );

  const mainNurses = new Map(
    changes.flatMap((change) =>
      change.kind === 'main_nurse' ? [[change.customerId, change.nurseId]] : [],
    ),
  );
  const movesByCustomer = groupBy(moves, (move) => move.after.customerId);
  const sessionsByCustomer = groupBy(schedule.sessions, (session) => session.customerId);
  const settlements: Settlement[] = [];
  for (const id of new Set([...movesByCustomer.keys(), ...mainNurses.keys()])) {
    const customer = found(schedule.customers.get(id));
    const hers = {
      moves: movesByCustomer.get(id) ?? [],
      sessions: sessionsByCustomer.get(id) ?? [],
    };
    if (!alreadyDone) await noteUntold(work, customer, hers.moves);
    await followWithOffer(work, customer, hers.sessions, touchesOffer(hers.moves, work.now));
    settlements.push({
      customer,
      sessions: hers.sessions,
      nurseId: mainNurses.has(id)
        ? mainNurses.get(id)
        : await mainNurseOf(work, schedule, customer, alreadyDone ? [] : hers.moves, hers.sessions),
      reopen: !alreadyDone && hers.moves.some((move) => !move.before),
      keepsCharge: hers.moves.every((move) => move.before && !isCancelled(move)),
    });
  }
  await settleCustomers(work, settlements);

  if (changedIds.length > 0) await settleRequests(work, schedule, alreadyDone ? 'lapsed' : 'done');
  await record(work, ...historyOf(moves, reason));
  const notices = noticesOf(moves.filter(isNews), work.now);
  if (!holdPushes) await notify(work, ...notices);
  return { moves, notices };
}

async function mainNurseOf(
  { db }: Work,
  schedule: Schedule,
  { nurseId }: CustomerRow,
  moves: readonly Move[],
  sessions: readonly ScheduledSession[],
): Promise<string | null> {
  if (gainsOf(moves).length === 0) return nurseId;
  if (!nurseId) return mainNurseAfterBooking(null, moves, sessions);
  // A main nurse with no session left there is not among those that were locked.
  const { active } =
    schedule.nurses.get(nurseId) ??
    (await db
      .selectFrom('nurses')
      .select('active')
      .where('userId', '=', nurseId)
      .executeTakeFirstOrThrow());
  return mainNurseAfterBooking({ id: nurseId, active: active === 1 }, moves, sessions);
}

function touchesOffer(moves: readonly Move[], now: number): boolean {
  return moves.some(
    ({ before, after }) => isOnOffer(after, now) || (before && isOnOffer(before, now)),
  );
}
