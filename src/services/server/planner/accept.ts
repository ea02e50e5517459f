import type { InputOf } from '#types/contract/operation';
import type { Change } from '#lib/booking/moves';
import { distinct, groupBy } from '#lib/core/collections';
import { isOnOffer } from '#lib/offers/matching';
import { refusesBooking } from '#lib/planner/choice';
import { type Nurse, toJob } from '#lib/planner/staff';
import { obstaclesOf } from '#lib/planner/suggest';
import { book } from '../booking/book';
import type { Work } from '../core/context';
import { found, invalid, Refusal } from '../core/refusal';
import { command, type Contract } from '../core/use-case';
import { lockSchedule, type Schedule } from '../sessions/schedule';
import { listNurses, spansToLoad, withCalendars } from './nurses';
import { type Case, caseOf, stampOf } from './rows';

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
    const staleIds = await findStale(context, rows);
    if (staleIds.length > 0) throw new Refusal('stale', { staleIds });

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

async function findStale({ db }: Work, rows: readonly Row[]): Promise<string[]> {
  const slots = rows.flatMap((row) => row.demand.slots);
  const listed = await listNurses(db, slots, distinct(rows.map((row) => row.nurseId)));
  const vacated = slots.map((slot) => slot.sessionId);
  const nurses = await withCalendars(db, listed, spansToLoad(slots), vacated);
  const byId = new Map(nurses.map((nurse) => [nurse.nurseId, nurse]));
  const stale = rows.filter(
    (row) => hasChanged(row) || noLongerFits(row, found(byId.get(row.nurseId))),
  );
  return distinct(stale.map((row) => row.customerId));
}

function hasChanged({ customer, sessions, sessionIds, stamp }: Row): boolean {
  if (sessions.length < (sessionIds?.length ?? 1)) return true;
  return stamp !== undefined && stamp !== stampOf(customer, sessions);
}

function noLongerFits({ demand, obstacles: seen }: Row, nurse: Nurse): boolean {
  return obstaclesOf(nurse, toJob(demand)).some(
    ({ code }) => refusesBooking(code) || (seen && !seen.includes(code)),
  );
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
