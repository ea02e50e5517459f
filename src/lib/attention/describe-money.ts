import type { Language } from '#types/accounts/account';
import type { AttentionItem } from '#types/attention/attention';
import { moneyItemMessages } from '#shared/messages/billing/desk';
import { bankName } from '../billing/bank-name';
import { formatMoney } from '../billing/money';
import type { NurseNames } from '../nurses/namesakes';

export type MoneyItem = Extract<
  AttentionItem,
  { kind: 'unpaid' | 'refund_due' | 'cash_held' | 'bank_account_changed' }
>;

/** A card's title and details. `time` is the item's, in words. */
export function describeMoney(
  item: MoneyItem,
  time: string,
  language: Language,
  names: NurseNames,
): [string, string[]] {
  const t = moneyItemMessages[language];
  if (item.kind === 'bank_account_changed')
    return [
      t.bankAccount,
      [`${bankName(item.bankBin)} ${item.bankAccount}`, item.byName ?? '', time],
    ];
  const amount = formatMoney(item.amount, language);
  if (item.kind === 'cash_held')
    return [t.cash(names.short(item.nurse.id, item.nurse.fullName), amount), [t.since(time)]];
  return item.kind === 'unpaid'
    ? [t.unpaid(item.customer.motherName, amount), [t.lastSession(time)]]
    : [t.refund(item.customer.motherName, amount), [t.since(time)]];
}
