import type { BankAccounts, NewBankAccount, NurseBankAccount } from '#types/pay/bank-account';
import { groupBy } from '#lib/core/collections';
import { holderNameOf } from '#lib/pay/transfer';
import { toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { notify } from '../core/notices';
import { found, invalid, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import type { Db } from '../database/database';
import type { BankAccountRow } from '../database/tables/pay';

function present(row: BankAccountRow | undefined): NurseBankAccount | null {
  if (!row) return null;
  const { id, bankBin, bankAccount, holderName, enteredAt } = row;
  return { id, bankBin, bankAccount, holderName, enteredAt: toIso(enteredAt) };
}

export async function loadBankAccounts(
  db: Db,
  nurseIds: readonly string[],
): Promise<(nurseId: string) => BankAccounts> {
  const rows = await db
    .selectFrom('nurseBankAccounts')
    .selectAll()
    .where('nurseId', 'in', nurseIds)
    .execute();
  const byNurse = groupBy(rows, (row) => row.nurseId);
  return (nurseId) => ({
    account: present(byNurse.get(nurseId)?.find((row) => row.confirmedAt !== null)),
    pendingAccount: present(byNurse.get(nurseId)?.find((row) => row.confirmedAt === null)),
  });
}

async function readAccounts({ db }: Context, nurseId: string): Promise<BankAccounts> {
  const nurse = db.selectFrom('nurses').select('userId').where('userId', '=', nurseId);
  found(await nurse.executeTakeFirst());
  return (await loadBankAccounts(db, [nurseId]))(nurseId);
}

async function lockNurse({ db }: Context, nurseId: string): Promise<{ fullName: string }> {
  const nurse = db.selectFrom('nurses').select('fullName').where('userId', '=', nurseId);
  return found(await nurse.forNoKeyUpdate().executeTakeFirst());
}

/** An owner's entry replaces both of the nurse's accounts; her own, only the one that waits. */
async function enter(context: Context, nurseId: string, typed: NewBankAccount): Promise<string> {
  const { db, now, actor } = context;
  const { fullName } = await lockNurse(context, nurseId);
  const holderName = holderNameOf(typed.holderName ?? fullName);
  if (!holderName) throw invalid('holderName', 'invalid');
  const isOwn = actor.id === nurseId;
  await db
    .deleteFrom('nurseBankAccounts')
    .where('nurseId', '=', nurseId)
    .$if(isOwn, (query) => query.where('confirmedAt', 'is', null))
    .execute();
  const times = { enteredAt: now, confirmedAt: isOwn ? null : now };
  await db
    .insertInto('nurseBankAccounts')
    .values({ id: newId(), nurseId, ...typed, holderName, ...times })
    .execute();
  await record(context, { action: 'pay_account_entered', subjectId: nurseId });
  if (isOwn) await notify(context, { kind: 'pay_account', nurseId });
  return nurseId;
}

export const getMyBankAccount = useCase('getMyBankAccount', (context) =>
  readAccounts(context, context.actor.id),
);

export const getNurseBankAccount = useCase('getNurseBankAccount', (context, { params }) =>
  readAccounts(context, params.id),
);

export const setMyBankAccount = command('setMyBankAccount', {
  run: (context, { body }) => enter(context, context.actor.id, body),
  answer: readAccounts,
});

export const setNurseBankAccount = command('setNurseBankAccount', {
  run: (context, { params, body }) => enter(context, params.id, body),
  answer: readAccounts,
});

export const decideBankAccount = command('decideBankAccount', {
  async run(context, { params: { id }, body: { accountId, confirmed } }) {
    const { db, now } = context;
    await lockNurse(context, id);
    const { pendingAccount } = await readAccounts(context, id);
    if (pendingAccount?.id !== accountId) throw new Refusal('stale');
    await db
      .deleteFrom('nurseBankAccounts')
      .where('nurseId', '=', id)
      .where('id', confirmed ? '<>' : '=', accountId)
      .execute();
    await db
      .updateTable('nurseBankAccounts')
      .set({ confirmedAt: now })
      .where('id', '=', accountId)
      .execute();
    const action = confirmed ? 'pay_account_confirmed' : 'pay_account_refused';
    await record(context, { action, subjectId: id });
    return id;
  },
  answer: readAccounts,
});
