import { expressionBuilder } from 'kysely';
import type { Planned } from '#lib/booking/moves';
import { distinct } from '#lib/core/collections';
import type { SessionNumber } from '#lib/sessions/numbering';
import { isUnfinished } from '#lib/sessions/status';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import { type Ids, lockingCustomers } from '../customers/lock';
import type { CustomerRow } from '../database/tables/customers';
import type { Tables } from '../database/tables/index';
import type { NurseRow } from '../database/tables/nurses';
import type { SessionRow } from '../database/tables/sessions';
import { executeTogether } from '../database/together';
import { StartAgain } from '../database/transaction';

export type ScheduledSession = Planned &
  SessionNumber &
  Pick<
    SessionRow,
    'makeUp' | 'changeKind' | 'changedAt' | 'previousStartAt' | 'previousNurseId' | 'startedAt'
  >;

export const scheduleColumns = [
  'id',
  'customerId',
  'nurseId',
  'service',
  'startAt',
  'endAt',
  'status',
  'packageId',
  'makeUpFor',
  'makeUp',
  'number',
  'total',
  'changeKind',
  'changedAt',
  'previousStartAt',
  'previousNurseId',
  'startedAt',
] as const satisfies (keyof ScheduledSession)[];

/** Some customers with all their sessions, and the nurses concerned. Writes keep it up to date. */
export interface Schedule {
  nurses: Map<string, NurseRow>;
  customers: Map<string, CustomerRow>;
  /** Earliest first, as loaded. */
  sessions: ScheduledSession[];
}

export interface Scope {
  customerIds?: readonly string[];
  /** Brings in the customers of these sessions. */
  sessionIds?: readonly string[];
  /** Nurses who may be given work, besides those who have some already. */
  nurseIds?: readonly (string | null | undefined)[];
}

/**
 * The first step of every write to a session, an offer or a customer. Nurses are locked before
 * customers, each in id order: without the nurse's lock two claims can double-book her, and in
 * any other order they can deadlock.
 */
export function lockSchedule(work: Work, scope: Scope): Promise<Schedule> {
  return loadSchedule(work, scope, true);
}

/** The same without locks, for a preview. */
export function readSchedule(work: Work, scope: Scope): Promise<Schedule> {
  return loadSchedule(work, scope, false);
}

interface Wanted {
  customerIds: readonly string[];
  sessionIds: readonly string[];
  nurseIds: readonly string[];
}

async function loadSchedule({ db }: Work, scope: Scope, lock: boolean): Promise<Schedule> {
  const { customerIds = [], sessionIds = [], nurseIds = [] } = scope;
  const wanted = { customerIds, sessionIds, nurseIds: distinct(nurseIds) };
  const customersWanted = customersIn(wanted);
  const [nurses, customers, sessions] = await executeTogether(
    db,
    db
      .selectFrom('nurses')
      .selectAll()
      .where('userId', 'in', nursesIn(wanted))
      .orderBy('userId')
      .$if(lock, (query) => query.forNoKeyUpdate()),
    lock
      ? lockingCustomers(db, customersWanted)
      : db.selectFrom('customers').selectAll().where('id', 'in', customersWanted),
    db.selectFrom('sessions').select(scheduleColumns).where('customerId', 'in', customersWanted),
  );

  const locked = new Set([...nurses.map((nurse) => nurse.userId), null]);
  if (lock && sessions.some((session) => isUnfinished(session) && !locked.has(session.nurseId)))
    throw new StartAgain();
  return {
    nurses: new Map(nurses.map((nurse) => [nurse.userId, nurse])),
    customers: new Map(customers.map((customer) => [customer.id, customer])),
    sessions: sessions.sort((a, b) => a.startAt - b.startAt),
  };
}

const subquery = expressionBuilder<Tables>();

function customersIn({ customerIds, sessionIds }: Wanted): Ids {
  if (sessionIds.length === 0) return customerIds;
  const ofSessions = subquery
    .selectFrom('sessions')
    .select('customerId')
    .where('id', 'in', sessionIds);
  if (customerIds.length === 0) return ofSessions;
  return ofSessions.unionAll(
    subquery.selectFrom('customers').select('id as customerId').where('id', 'in', customerIds),
  );
}

function nursesIn(wanted: Wanted): Ids {
  const { nurseIds: named, sessionIds } = wanted;
  const working = subquery
    .selectFrom('sessions')
    .select('nurseId')
    .where('customerId', 'in', customersIn(wanted))
    .where((session) => session('endedAt', 'is', null).or('id', 'in', sessionIds));
  if (named.length === 0) return working;
  return working.unionAll(
    subquery.selectFrom('nurses').select('userId as nurseId').where('userId', 'in', named),
  );
}

export function sessionIn(schedule: Schedule, id: string): ScheduledSession {
  return found(schedule.sessions.find((session) => session.id === id));
}

export function packageIdsIn({ sessions }: Schedule): Set<string> {
  return new Set(sessions.map((session) => session.packageId));
}
