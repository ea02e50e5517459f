import type { Obstacle } from '#types/booking/obstacle';
import type { InputOf } from '#types/contract/operation';
import { assess, refusesBooking, slotsOf } from '#lib/booking/assessment';
import type { Change } from '#lib/booking/moves';
import type { Stop } from '#lib/booking/route';
import { distinct, groupBy } from '#lib/core/collections';
import { isOnOffer } from '#lib/offers/matching';
import type { Nurse, RosterEntry } from '#lib/planner/staff';
import { book } from '../booking/book';
import type { Work } from '../core/context';
import { found, invalid, Refusal } from '../core/refusal';
import { command, type Contract } from '../core/use-case';
import { lockSchedule, type Schedule } from '../sessions/schedule';
import { listNurses, spansToLoad, withCalendars } from './nurses';
import { type Case, caseOf } from './rows';
import { stampOf, stillHolds } from './stamp';

type Accepted = InputOf<Contract['acceptPlan']>['body']['assignments'][number];

/** A row as the coordinator accepted it, beside what it stands for now. */
type Row = Accepted & Case;

export const acceptPlan = command('acceptPlan', {
  async run(context, { body: { assignments, handOverFrom } }) {
    const schedule = await lockSchedule(context, {
      customerIds: assignments.map((row) => row.customerId),
      nurseIds: assignments.map((row) => row.nurseId),
    });
    const rows = rowsIn(schedule, assignments, context.now);
    await refuseIfOutdated(context, rows);

    const reassignments = rows.flatMap(({ sessions, nurseId }) =>
      sessions.map(({ id }): Change => ({ kind: 'update', sessionId: id, nurseId })),
    );
    await book(context, schedule, [...reassignments, ...handovers(rows, handOverFrom)]);
    return found(rows[0]).customerId;
  },
});

function rowsIn(schedule: Schedule, assignments: readonly Accepted[], now: number): Row[] {
  const sessionsOf = groupBy(schedule.sessions, (session) => session.customerId);
  const rows = assignments.map((row, index) => {
    if (!schedule.nurses.has(row.nurseId))
      throw invalid(`assignments.${index}.nurseId`, 'unknown_nurse');
    const named = row.sessionIds && new Set(row.sessionIds);
    const customer = found(schedule.customers.get(row.customerId));
    const present = caseOf(customer, sessionsOf.get(customer.id) ?? [], (session) =>
      named ? named.has(session.id) && session.status === 'scheduled' : isOnOffer(session, now),
    );
    return { ...row, ...present };
  });
  const sessions = rows.flatMap((row) => row.sessions);
  if (new Set(sessions).size < sessions.length) throw invalid('assignments', 'invalid');
  return rows;
}

async function refuseIfOutdated({ db }: Work, rows: readonly Row[]): Promise<void> {
  const demands = rows.map((row) => row.demand);
  const slots = demands.flatMap((demand) => demand.slots);
  const rowsOf = groupBy(rows, (row) => row.nurseId);
  const absentIds = distinct(rows.flatMap((row) => row.sessions.map(({ nurseId }) => nurseId)));
  const roster = await listNurses(db, demands, [...rowsOf.keys(), ...absentIds]);
  const absent = roster.filter(({ nurseId }) => absentIds.includes(nurseId));
  const chosen = roster.filter(({ nurseId }) => rowsOf.has(nurseId));
  const vacated = slots.map((slot) => slot.sessionId);
  const nurses = await withCalendars(db, chosen, spansToLoad(slots), vacated);

  const unseen = nurses.flatMap((nurse) => unseenIn(found(rowsOf.get(nurse.nurseId)), nurse));
  const stale = new Set(unseen.map(({ row }) => row));
  const outdated = rows.filter((row) => stale.has(row) || hasChanged(row, absent));
  if (outdated.length === 0) return;
  throw new Refusal(unseen.some(({ code }) => code === 'blocked') ? 'blocked' : 'stale', {
    staleIds: distinct(outdated.map((row) => row.customerId)),
  });
}

function hasChanged(row: Row, absent: readonly RosterEntry[]): boolean {
  const { customer, sessions, sessionIds, stamp } = row;
  if (sessions.length < (sessionIds?.length ?? 1)) return true;
  return stamp !== undefined && !stillHolds(stamp, stampOf(customer, sessions, absent));
}

/** What refuses one nurse's rows, taken together, or was not among their warnings. */
function unseenIn(rows: readonly Row[], nurse: Nurse): { row: Row; code: Obstacle }[] {
  const rowOf = new Map<Stop, Row>(
    rows.flatMap((row) => row.demand.slots.map((slot) => [slot, row])),
  );
  const demands = rows.map((row) => row.demand);
  return [...assess(nurse, demands)].flatMap((finding) => {
    const { code } = finding;
    const [slot] = slotsOf(finding);
    const row = slot && rowOf.get(slot);
    // Two rows that overlap each other are not out of date: `book` refuses them as an overlap.
    if (!row || (finding.code === 'overlap' && rowOf.has(finding.other))) return [];
    const isUnseen = row.obstacles && !row.obstacles.includes(code);
    return refusesBooking(code) || isUnseen ? { row, code } : [];
  });
}

/** The substitute with the most visits follows the leaving nurse as a family's main nurse. */
function handovers(rows: readonly Row[], leavingId: string | undefined): Change[] {
  const hers = rows.filter((row) => row.customer.nurseId === leavingId);
  const fewestSessionsFirst = hers.toSorted((a, b) => a.sessions.length - b.sessions.length);
  const successors = new Map(fewestSessionsFirst.map((row) => [row.customerId, row.nurseId]));
  return [...successors].map(([customerId, nurseId]) => ({
    kind: 'main_nurse',
    customerId,
    nurseId,
  }));
}
