import type { BillingSettings, CompanyBankAccount, ServicePrice } from '#types/billing/price';
import { distinct } from '#lib/core/collections';
import { toIso } from '#lib/time/vietnam-time';
import { confirmPassword } from '../accounts/passwords';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { notify } from '../core/notices';
import { invalid } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import { inTransaction } from '../database/transaction';

export async function readBankAccount(db: Db): Promise<CompanyBankAccount | null> {
  const row = await db
    .selectFrom('companyBankAccounts')
    .innerJoin('users', 'users.id', 'setBy')
    .select(['bankBin', 'bankAccount', 'holder', 'setAt', 'name as setByName'])
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? { ...row, setAt: toIso(row.setAt) } : null;
}

export function loadPriceList(db: Db): Promise<ServicePrice[]> {
  return db.selectFrom('servicePrices').selectAll().orderBy('service').execute();
}

async function hasOtherPrices(db: Db): Promise<boolean> {
  const billed = db.selectFrom('customers').select('id').where('balance', 'is not', null).limit(1);
  if (await billed.executeTakeFirst()) return true;
  const named = await db.selectFrom('namedPackages').select('parts').execute();
  return named.some(({ parts }) => fromJson(parts).some(({ price }) => price != null));
}

async function readSettings({ db }: Work): Promise<BillingSettings> {
  const prices = await loadPriceList(db);
  const inUse = prices.length > 0 || (await hasOtherPrices(db));
  return { inUse, prices, bankAccount: await readBankAccount(db) };
}

/** The company's one row makes two owners take turns. */
async function lockSettings(db: Db): Promise<void> {
  await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
}

export const getBillingSettings = useCase('getBillingSettings', readSettings);

export const setPrices = command('setPrices', {
  async run(context, { body: { prices } }) {
    const { db } = context;
    if (distinct(prices.map(({ service }) => service)).length < prices.length)
      throw invalid('prices', 'invalid');
    await lockSettings(db);
    const before = await db.deleteFrom('servicePrices').returningAll().execute();
    if (prices.length > 0) await db.insertInto('servicePrices').values(prices).execute();
    await record(context, {
      action: 'prices_changed',
      subjectId: 'company',
      changes: { prices: [before, prices] },
    });
    return 'company';
  },
  answer: readSettings,
});

/** Not a `command`, whose idempotency record would keep a hash of the password. */
export const setBankAccount = useCase('setBankAccount', async (context, { body }) => {
  const { password, bankBin, bankAccount, holder = null } = body;
  await confirmPassword(context, password, 'password');
  await inTransaction(context.db, async (db) => {
    await lockSettings(db);
    const accounts = db.selectFrom('companyBankAccounts').selectAll().orderBy('number', 'desc');
    const last = await accounts.limit(1).executeTakeFirst();
    if (last?.bankBin === bankBin && last.bankAccount === bankAccount && last.holder === holder)
      return;
    const set = { number: (last?.number ?? 0) + 1, setBy: context.actor.id, setAt: context.now };
    await db
      .insertInto('companyBankAccounts')
      .values({ bankBin, bankAccount, holder, ...set })
      .execute();
    await record({ ...context, db }, { action: 'bank_account_changed', subjectId: 'company' });
    await notify({ ...context, db }, { kind: 'bank_account' });
  });
  return readSettings(context);
});
