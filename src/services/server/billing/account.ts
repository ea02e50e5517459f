import type { Charge, CustomerAccount } from '#types/billing/account';
import { accountOf, type ChargedSession, priceOf, type WorkedAccount } from '#lib/billing/account';
import { paymentCodeOf } from '#lib/billing/payment-code';
import { quoteFor } from '#lib/billing/quote';
import { vietQrPayload } from '#lib/billing/vietqr';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import type { CustomerRow } from '../database/tables/customers';
import type { PackageRow } from '../database/tables/packages';
import { loadNames, toPayment } from './present';
import { loadAccount } from './records';
import { readBankAccount } from './settings';

function toCharge(line: WorkedAccount<PackageRow>['lines'][number]): Charge {
  const { id, service, priceNote, chargedCount, charged } = line;
  const bought = line.usedBefore + line.count;
  const bookedAt = toIso(line.createdAt);
  return {
    packageId: id,
    service,
    bookedAt,
    price: priceOf(line, bought),
    priceNote,
    bought,
    chargedCount,
    charged,
  };
}

async function readCollection(
  { db }: Work,
  id: string,
): Promise<Pick<CustomerRow, 'collectAt' | 'collectAmount'>> {
  const customer = db
    .selectFrom('customers')
    .select(['collectAt', 'collectAmount'])
    .where('id', '=', id);
  return found(await customer.executeTakeFirst());
}

export async function readAccount(work: Work, id: string): Promise<CustomerAccount> {
  const { db } = work;
  const { collectAt: sessionId, collectAmount: amount } = await readCollection(work, id);
  const records = await loadAccount(db, id);
  const { lines, charged, paid, balance } = accountOf(records);
  const nameOf = await loadNames(db, records.payments);
  const bank = await readBankAccount(db);
  const paymentCode = paymentCodeOf(id);
  return {
    charged,
    paid,
    balance,
    paymentCode,
    qr: bank && vietQrPayload({ ...bank, amount: balance, message: paymentCode }),
    charges: lines.map(toCharge),
    payments: records.payments.map((row) => toPayment(row, nameOf)),
    collection: sessionId && amount ? { sessionId, amount } : null,
  };
}

export const getCustomerAccount = useCase('getCustomerAccount', (context, { params }) =>
  readAccount(context, params.id),
);

export const previewAccount = useCase('previewAccount', async (context, { params, body }) => {
  const { cancel = false, forgive = [] } = body;
  await readCollection(context, params.id);
  const records = await loadAccount(context.db, params.id);
  const sessions = records.sessions.flatMap((session): ChargedSession | [] => {
    if (cancel && session.status === 'scheduled') return { ...session, status: 'cancelled' };
    return forgive.includes(session.id) ? { ...session, makeUp: 'waived', forgiven: 1 } : [];
  });
  return { quote: quoteFor(records, { sessions }) };
});
