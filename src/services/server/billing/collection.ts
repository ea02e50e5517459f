import type { OwnCash } from '#types/billing/cash';
import { lifetimes } from '#shared/limits';
import { paymentCodeOf } from '#lib/billing/payment-code';
import { vietQrPayload } from '#lib/billing/vietqr';
import { isUnfinished } from '#lib/sessions/status';
import { DAY } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { invalid, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { lockingCustomers } from '../customers/lock';
import type { CustomerRow } from '../database/tables/customers';
import { executeTogether } from '../database/together';
import { StartAgain } from '../database/transaction';
import { readAccount } from './account';
import { lockCash, recountCash } from './cash-in-hand';
import { addEntry, lockAccount } from './entries';
import { readBankAccount } from './settings';

/** Longer than a phone keeps a sent entry. */
const RECEIPTS_LISTED_FOR = 2 * lifetimes.sentEntryDays * DAY;

export const askToCollect = command('askToCollect', {
  async run(context, { params: { id }, body: { sessionId, amount } }) {
    const { db } = context;
    const customer = await lockAccount(context, id);
    const session = await db
      .selectFrom('sessions')
      .select('status')
      .where('id', '=', sessionId)
      .where('customerId', '=', id)
      .executeTakeFirst();
    if (!session) throw invalid('sessionId', 'invalid');
    if (!isUnfinished(session)) throw new Refusal('wrong_status');
    if (amount > (customer.balance ?? 0)) throw invalid('amount', 'out_of_range');
    await db
      .updateTable('customers')
      .set({ collectAt: sessionId, collectAmount: amount })
      .where('id', '=', id)
      .execute();
    return id;
  },
  answer: readAccount,
});

export const withdrawCollection = command('withdrawCollection', {
  async run(context, { params: { id } }) {
    await lockAccount(context, id);
    await context.db
      .updateTable('customers')
      .set({ collectAt: null, collectAmount: null })
      .where('id', '=', id)
      .execute();
    return id;
  },
});

/** Whether any of the customer's sessions is the nurse's or has been. The history names them all. */
async function hasWorkedFor({ db, actor }: Context, customerId: string): Promise<boolean> {
  const [sessions, events] = await executeTogether(
    db,
    db
      .selectFrom('sessions')
      .select('id')
      .where('customerId', '=', customerId)
      .where((session) => session('nurseId', '=', actor.id).or('previousNurseId', '=', actor.id)),
    db
      .selectFrom('history')
      .select('id')
      .where('subjectId', '=', customerId)
      .where('details', 'like', `%${actor.id}%`),
  );
  return sessions.length + events.length > 0;
}

async function lockPayer(context: Context, sessionId: string, seenId = ''): Promise<CustomerRow> {
  const { db } = context;
  const session = await db
    .selectFrom('sessions')
    .select('customerId')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  const customer = await lockingCustomers(db, [session?.customerId ?? seenId]).executeTakeFirst();
  // The session's customer has just been merged into another.
  if (session && !customer) throw new StartAgain();
  if (!customer || !(await hasWorkedFor(context, customer.id))) throw new Refusal('not_found');
  return customer;
}

/** The money has changed hands, so nothing that has happened to the session since refuses it. */
export const receiveCash = command('receiveCash', {
  async run(context, { body: { id, amount, sessionId, customerId, occurredAt } }) {
    const { db, actor, now } = context;
    await lockCash(context, actor.id);
    const earlier = await db
      .selectFrom('payments')
      .select('nurseId')
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier?.nurseId === actor.id) return id;
    if (earlier) throw new Refusal('duplicate');

    const customer = await lockPayer(context, sessionId, customerId);
    // A phone's clock that is far out must not put the cash in another month's takings.
    const tappedAt = occurredAt ? Date.parse(occurredAt) : now;
    const paidAt =
      tappedAt > now || tappedAt < now - lifetimes.unusedTokenDays * DAY ? now : tappedAt;
    const door = { nurseId: actor.id, sessionId };
    await addEntry(context, {
      id,
      customer,
      kind: 'payment',
      method: 'cash',
      amount,
      paidAt,
      ...door,
    });
    await recountCash(context, actor.id);
    return id;
  },
  answer: (_context, id) => Promise.resolve({ id }),
});

/** For a nurse's agenda, which holds these customers. */
export async function loadOwnCash(
  { db, actor, now }: Context,
  customerIds: readonly string[],
): Promise<OwnCash> {
  const [requests, receipts] = await executeTogether(
    db,
    db
      .selectFrom('customers')
      .innerJoin('sessions', 'sessions.id', 'collectAt')
      .select(['customerId', 'sessions.id as sessionId', 'sessions.nurseId', 'collectAmount'])
      .where('customers.id', 'in', customerIds)
      .where('sessions.status', '<>', 'cancelled')
      .orderBy('customerId'),
    // One statement, so that the total and the receipts are of the same moment.
    db
      .selectFrom('nurses')
      .leftJoin('payments', (join) =>
        join.onRef('nurseId', '=', 'userId').on('recordedAt', '>', now - RECEIPTS_LISTED_FOR),
      )
      .select(['cashInHand', 'id', 'sessionId', 'amount', 'voidedAt'])
      .where('userId', '=', actor.id),
  );
  // Not in the query, which would then be read through all the sessions that she has ever had.
  const asked = requests.filter(({ nurseId }) => nurseId === actor.id);
  const bank = asked.length > 0 ? await readBankAccount(db) : null;
  return {
    asked: asked.map(({ customerId, sessionId, collectAmount }) => {
      const transfer = { amount: collectAmount ?? 0, message: paymentCodeOf(customerId) };
      return {
        sessionId,
        amount: transfer.amount,
        qr: bank && vietQrPayload({ ...bank, ...transfer }),
      };
    }),
    inHand: receipts[0]?.cashInHand ?? 0,
    received: receipts.flatMap(({ id, sessionId, amount, voidedAt }) =>
      id && amount ? { id, sessionId, amount, voided: voidedAt !== null } : [],
    ),
  };
}
