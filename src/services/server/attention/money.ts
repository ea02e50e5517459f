import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { DAY, toIso } from '#lib/time/vietnam-time';
import { ZERO } from '../billing/balances';
import type { Work } from '../core/context';

const ENDS_WITHIN = 3 * DAY;
const ANNOUNCED_FOR = 3 * DAY;
const WEEK = 7 * DAY;

/** A nurse who has been asked to collect it has dealt with it. Older debts are in the list of who owes. */
async function unpaidEndings({ db, now }: Work): Promise<AttentionItem[]> {
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'motherName', 'phone', 'balance'])
    .select((customer) =>
      customer
        .selectFrom('sessions')
        .select((session) => session.fn.max('startAt').as('startAt'))
        .whereRef('customerId', '=', 'customers.id')
        .where('sessions.status', '<>', 'cancelled')
        .as('lastAt'),
    )
    .where('balance', '>', ZERO)
    .where('status', '=', 'active')
    .where((customer) =>
      customer('collectAmount', 'is', null).or('collectAmount', '<', customer.ref('balance')),
    )
    .execute();
  return customers.flatMap(({ balance, lastAt, ...customer }) =>
    balance && lastAt && lastAt < now + ENDS_WITHIN
      ? {
          kind: 'unpaid',
          id: `unpaid:${customer.id}`,
          at: toIso(lastAt),
          sessionId: null,
          customer,
          amount: balance,
        }
      : [],
  );
}

/** A deposit is no refund: only a customer whose sessions are over is listed. */
async function refundsDue({ db, now }: Work): Promise<AttentionItem[]> {
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'motherName', 'phone', 'balance', 'balanceSince'])
    .where('balance', '<', ZERO)
    .where('status', 'not in', ['open', 'active'])
    .limit(MOST_ROWS)
    .execute();
  return customers.map(({ balance, balanceSince, ...customer }) => ({
    kind: 'refund_due',
    id: `refund_due:${customer.id}`,
    at: toIso(balanceSince ?? now),
    sessionId: null,
    customer,
    amount: Math.abs(balance ?? 0),
  }));
}

async function cashHeldLong({ db, now }: Work): Promise<AttentionItem[]> {
  const nurses = await db
    .selectFrom('nurses')
    .select(['userId as id', 'fullName', 'phone', 'cashInHand', 'cashSince'])
    .where('cashSince', '<', now - WEEK)
    .execute();
  return nurses.map(({ cashInHand, cashSince, ...nurse }) => ({
    kind: 'cash_held',
    id: `cash_held:${nurse.id}`,
    at: toIso(cashSince ?? now),
    sessionId: null,
    nurse,
    amount: cashInHand ?? 0,
  }));
}

/** Every change of the last days, so that changing it back hides nothing. A push may be missed. */
async function bankAccountChanges({ db, now }: Work): Promise<AttentionItem[]> {
  const changes = await db
    .selectFrom('companyBankAccounts')
    .innerJoin('users', 'users.id', 'setBy')
    .select(['number', 'bankBin', 'bankAccount', 'setAt', 'name as byName'])
    .where('setAt', '>', now - ANNOUNCED_FOR)
    .execute();
  return changes.map(({ number, setAt, ...account }) => ({
    kind: 'bank_account_changed',
    id: `bank_account_changed:${number}`,
    at: toIso(setAt),
    sessionId: null,
    ...account,
  }));
}

export const moneySources = [unpaidEndings, refundsDue, cashHeldLong, bankAccountChanges];
