import { sql } from 'kysely';
import { chunked, groupBy } from '#lib/core/collections';
import { customerStatusOf } from '#lib/customers/status';
import { endingsOf, renewalAtOf } from '#lib/outreach/endings';
import { makeUpOf } from '#lib/sessions/make-up';
import { isBought, numberSessions } from '#lib/sessions/numbering';
import { rebalance } from '../billing/records';
import type { Work } from '../core/context';
import { type HistoryEvent, record } from '../core/history';
import { fromJson, ROWS_PER_INSERT } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { type Schedule, scheduleColumns, type ScheduledSession } from './schedule';

const overwrite = Object.fromEntries(
  scheduleColumns
    .filter((column) => column !== 'id')
    .map((column) => [column, sql.ref(`excluded.${column}`)]),
);

/** Writes new and changed sessions, and any others whose "4 of 10" or make-up they alter. */
export async function saveSessions(
  { db }: Work,
  schedule: Schedule,
  changed: readonly ScheduledSession[],
): Promise<void> {
  const byId = new Map([...schedule.sessions, ...changed].map((session) => [session.id, session]));
  schedule.sessions = [...byId.values()].sort((a, b) => a.startAt - b.startAt);

  const unsaved = new Set(changed);
  for (const sessions of groupBy(schedule.sessions, (session) => session.customerId).values()) {
    for (const [session, numbered] of numberSessions(sessions)) {
      const makeUp = makeUpOf(session, sessions);
      const { number, total } = numbered;
      if (session.number === number && session.total === total && session.makeUp === makeUp)
        continue;
      unsaved.add(Object.assign(session, { number, total, makeUp }));
    }
  }
  for (const rows of chunked([...unsaved], ROWS_PER_INSERT)) {
    await db
      .insertInto('sessions')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(overwrite))
      .execute();
  }
}

type Settled = Pick<
  CustomerRow,
  'nurseId' | 'status' | 'visitsDone' | 'visitsTotal' | 'visitsUntil' | 'renewalAt'
>;

export interface Settlement {
  customer: CustomerRow;
  sessions: readonly ScheduledSession[];
  /** The main nurse, if she is to change. */
  nurseId?: string | null;
  reopen?: boolean;
  /** No session was added, cancelled or brought back, so her balance need not be worked out again. */
  keepsCharge?: boolean;
}

/** Brings customers' status, progress and balance into line with their sessions. */
export async function settleCustomers(
  work: Work,
  settlements: readonly Settlement[],
): Promise<void> {
  const events: HistoryEvent[] = [];
  for (const { customer, sessions, nurseId = customer.nurseId, reopen } of settlements) {
    if (nurseId !== customer.nurseId)
      events.push({ action: 'main_nurse_changed', subjectId: customer.id, nurseId });
    const settled: Settled = {
      nurseId,
      status:
        customer.status === 'cancelled' && !reopen ? customer.status : customerStatusOf(sessions),
      visitsDone: sessions.filter((session) => session.status === 'completed').length,
      visitsTotal: sessions.filter(isBought).length,
      visitsUntil: sessions.reduce((latest, { endAt }) => Math.max(latest, endAt), 0),
      renewalAt: renewalAtOf(endingsOf(sessions, fromJson(customer.notRenewing ?? '[]'))),
    };
    await work.db.updateTable('customers').set(settled).where('id', '=', customer.id).execute();
    Object.assign(customer, settled);
  }
  await record(work, ...events);
  const recharged = settlements.filter(
    ({ customer, keepsCharge }) => customer.balance !== null && !keepsCharge,
  );
  await rebalance(
    work,
    recharged.map(({ customer }) => customer),
  );
}

export function settleCustomer(
  work: Work,
  customer: CustomerRow,
  sessions: readonly ScheduledSession[],
  options: Omit<Settlement, 'customer' | 'sessions'> = {},
): Promise<void> {
  return settleCustomers(work, [{ customer, sessions, ...options }]);
}
