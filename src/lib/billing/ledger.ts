import type { Language } from '#types/accounts/account';
import type { Charge, CustomerAccount, Payment, Voiding } from '#types/billing/account';
import { accountMessages } from '#shared/messages/billing/account';
import { termMessages } from '#shared/messages/core/terms';
import { formatDayTime } from '../text/format/dates';
import { paidBy } from './account';
import { formatMoney } from './money';

/** One line of an account, in words. It is of a charge or of a payment. */
export interface LedgerLine {
  id: string;
  at: string;
  title: string;
  detail: string;
  /** What it adds to the balance: a payment has a minus. Blank for a package that is not charged. */
  amount: string;
  /** Who voided it, when and why. */
  voided: string | null;
  charge?: Charge;
  payment?: Payment;
}

function joined(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeVoiding(voided: Voiding | null, language: Language): string | null {
  if (!voided) return null;
  const when = formatDayTime(voided.at, language, 'date');
  return joined(accountMessages[language].voided(voided.byName ?? '—', when), voided.reason);
}

function chargeLine(charge: Charge, language: Language): LedgerLine {
  const words = accountMessages[language];
  const { packageId, service, bookedAt, price, priceNote, bought, chargedCount, charged } = charge;
  const isPart = price !== null && chargedCount !== bought;
  return {
    id: packageId,
    at: bookedAt,
    title: joined(termMessages[language].shortServices[service], words.sessions(bought)),
    detail: joined(
      price === null && words.unpriced,
      isPart && words.chargedPart(chargedCount, bought, formatMoney(price, language)),
      priceNote,
    ),
    amount: price === null ? '' : formatMoney(charged, language),
    voided: null,
    charge,
  };
}

function paymentLine(payment: Payment, language: Language): LedgerLine {
  const words = accountMessages[language];
  const { id, kind, method, paidAt, note, nurseId, recordedByName } = payment;
  return {
    id,
    at: paidAt,
    title: joined(words.kinds[kind], method && words.methods[method]),
    detail: joined(nurseId ? words.atTheDoor(recordedByName ?? '—') : recordedByName, note),
    amount: formatMoney(kind === 'adjustment' ? payment.amount : -paidBy(payment), language),
    voided: describeVoiding(payment.voided, language),
    payment,
  };
}

export function isUsed({ charges, payments }: CustomerAccount): boolean {
  return payments.length > 0 || charges.some(({ price }) => price !== null);
}

/** Earliest first, and a booking before its deposit. */
export function ledgerOf(account: CustomerAccount, language: Language): LedgerLine[] {
  const minuteOf = ({ at }: LedgerLine): string => at.slice(0, 16);
  return [
    ...account.charges.map((charge) => chargeLine(charge, language)),
    ...account.payments.map((payment) => paymentLine(payment, language)),
  ].sort((a, b) => minuteOf(a).localeCompare(minuteOf(b)));
}

/** "Còn nợ 500.000 ₫", "Đã trả đủ" or "Cần hoàn lại 200.000 ₫". */
export function describeBalance(balance: number, language: Language): string {
  const words = accountMessages[language];
  if (balance === 0) return words.settled;
  return `${balance > 0 ? words.owes : words.refundDue} ${formatMoney(Math.abs(balance), language)}`;
}
