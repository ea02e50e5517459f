import type { Language } from '#types/accounts/account';
import type { Payer } from '#types/statements/statement';
import { statementMessages } from '#shared/messages/statements/statement';
import { formatMoney } from '../billing/money';
import { formatPhone } from '../text/format/numbers';

/** "0912 345 678 · còn nợ 500.000 ₫" */
export function describePayer({ phone, balance }: Payer, language: Language): string {
  const words = statementMessages[language];
  const amount = formatMoney(Math.abs(balance), language);
  const standing = balance > 0 ? words.owes(amount) : words.inCredit(amount);
  return [formatPhone(phone), balance === 0 ? words.owesNothing : standing]
    .filter(Boolean)
    .join(' · ');
}
