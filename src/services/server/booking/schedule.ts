import { distinct } from '#lib/collections';
import type { Planned } from '#lib/sessions/changes';
import type { VisitNumber } from '#lib/sessions/numbering';
import { isUnfinished } from '#lib/sessions/status';
import type { Work } from '../core/context';
import type { CustomerRow } from '../database/tables/customers';
import type { NurseRow } from '../database/tables/nurses';
import type { SessionRow } from '../database/tables/sessions';
import { StartAgain } from '../database/transaction';

export type ScheduledSession = Planned &
  VisitNumber &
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

async function loadSchedule(work: Work, scope: Scope, lock: boolean): Promise<Schedule> {
  const { db } = work;
  const { customerIds, nurseIds } = await resolve(work, scope);
  const nurses = await db
    .selectFrom('nurses')
    .selectAll()
    .where('userId', 'in', nurseIds)
    .orderBy('userId')
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();
  const customers = await db
    .selectFrom('customers')
    .selectAll()
    .where('id', 'in', customerIds)
    .orderBy('id')
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();
  const sessions = await db
    .selectFrom('sessions')
    .select(scheduleColumns)
    .where('customerId', 'in', customerIds)
    .execute();
  sessions.sort((a, b) => a.startAt - b.startAt);

  const locked = new Set([...nurseIds, null]);
  if (lock && sessions.some((session) => isUnfinished(session) && !locked.has(session.nurseId)))
    throw new StartAgain();
  return {
    nurses: new Map(nurses.map((nurse) => [nurse.userId, nurse])),
    customers: new Map(customers.map((customer) => [customer.id, customer])),
    sessions,
  };
}

async function resolve(
  { db }: Work,
  scope: Scope,
): Promise<{ customerIds: string[]; nurseIds: string[] }> {
  const { sessionIds = [], nurseIds = [] } = scope;
  const named =
    sessionIds.length === 0
      ? []
      : await db
          .selectFrom('sessions')
          .select(['customerId', 'nurseId'])
          .where('id', 'in', sessionIds)
          .execute();
  const customerIds = distinct([
    ...(scope.customerIds ?? []),
    ...named.map((session) => session.customerId),
  ]);
  const theirs = await db
    .selectFrom('sessions')
    .select(['nurseId', 'status'])
    .distinct()
    .where('customerId', 'in', customerIds)
    .execute();
  const working = [...named, ...theirs.filter(isUnfinished)].map((session) => session.nurseId);
  return { customerIds, nurseIds: distinct([...nurseIds, ...working]) };
}
