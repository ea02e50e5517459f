import type { CustomerAccount, Payment } from '#types/billing/account';
import type { CompanyBankAccount } from '#types/billing/price';
import type { Company } from '#types/company/company';
import { accountMessages } from '#shared/messages/billing/account';
import { paperWords } from '#shared/messages/billing/papers';
import type { CopyEntry, CopySection, Fact } from '../privacy/copy';
import { copyPageHtml } from '../privacy/copy-page';
import { formatDay } from '../text/format/dates';
import { formatPhone } from '../text/format/numbers';
import { bankName } from './bank-name';
import { describeBalance, ledgerOf } from './ledger';
import { formatMoney } from './money';

export interface Parties {
  company: Pick<Company, 'name' | 'officePhone'>;
  motherName: string;
  account: CustomerAccount;
}

export interface Paper {
  title: string;
  fileName: string;
  html: string;
}

const words = accountMessages.vi;
const money = (amount: number): string => formatMoney(amount, 'vi');

function threeDigitsInWords(number: number, isFirst: boolean): string[] {
  const [hundreds = 0, tens = 0, units = 0] = [100, 10, 1].map(
    (size) => Math.floor(number / size) % 10,
  );
  const name = (digit: number): string => paperWords.digits[digit] ?? '';
  const said = hundreds > 0 || !isFirst ? [name(hundreds), 'trăm'] : [];
  if (tens > 0) said.push(tens === 1 ? 'mười' : `${name(tens)} mươi`);
  if (units === 0) return said;
  if (tens === 0) return said.length > 0 ? [...said, 'lẻ', name(units)] : [name(units)];
  if (units === 5) return [...said, 'lăm'];
  return [...said, units === 1 && tens > 1 ? 'mốt' : name(units)];
}

/** "Một triệu năm trăm nghìn đồng", as every Vietnamese receipt has it. */
export function moneyInWords(amount: number): string {
  const said: string[] = [];
  for (const [power, unit] of [...paperWords.thousands.entries()].reverse()) {
    const group = Math.floor(amount / 1000 ** power) % 1000;
    if (group > 0) said.push(...threeDigitsInWords(group, said.length === 0), unit);
  }
  const text = `${said.join(' ').trim() || paperWords.digits[0]} đồng`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function paperHtml(
  title: string,
  { company, account }: Parties,
  today: string,
  section: CopySection,
): string {
  const standing: Fact[] = [
    [words.charged, money(account.charged)],
    [words.paid, money(account.paid)],
    [paperWords.balance, describeBalance(account.balance, 'vi')],
    [words.paymentCode, account.paymentCode],
  ];
  return copyPageHtml({
    language: 'vi',
    title,
    opening: [
      `${company.name} · ${formatPhone(company.officePhone)}`,
      paperWords.issued(formatDay(today, 'vi', 'date')),
    ],
    sections: [section, { heading: paperWords.standing, entries: [{ facts: standing }] }],
    closing: [paperWords.notAnInvoice],
    photos: new Map(),
  });
}

export function receiptOf(payment: Payment, parties: Parties, today: string): Paper {
  const title = payment.kind === 'refund' ? paperWords.refundSlip : paperWords.receipt;
  const number = payment.id.slice(-8).toUpperCase();
  const facts: Fact[] = [
    [paperWords.number, number],
    [paperWords.day, formatDay(payment.paidAt, 'vi', 'date')],
    [words.amount, money(payment.amount)],
    [paperWords.inWords, moneyInWords(payment.amount)],
    [words.method, payment.method && words.methods[payment.method]],
    [paperWords.recordedBy, payment.recordedByName],
  ];
  const section = { heading: parties.motherName, entries: [{ facts }] };
  const fileName = `${paperWords.fileNames.receipt}-${number}.html`;
  return { title, fileName, html: paperHtml(title, parties, today, section) };
}

/** It leaves out voided entries, and the office's notes on payments. */
export function statementOf(parties: Parties, today: string): Paper {
  const entries = ledgerOf(parties.account, 'vi')
    .filter(({ voided, amount }) => !voided && amount)
    .map(({ at, title, detail, amount, payment }): CopyEntry => {
      const why = !payment ? detail : payment.kind === 'adjustment' && payment.note;
      return {
        facts: [
          [formatDay(at, 'vi', 'date'), [`${title}: ${amount}`, why].filter(Boolean).join('\n')],
        ],
      };
    });
  const title = paperWords.statement;
  const fileName = `${paperWords.fileNames.statement}-${parties.account.paymentCode}-${today}.html`;
  return {
    title,
    fileName,
    html: paperHtml(title, parties, today, { heading: parties.motherName, entries }),
  };
}

/** The message that goes with a QR code, or reminds a family of what it owes. */
export function transferText(
  { company, motherName, account }: Parties,
  bank: CompanyBankAccount | null,
): string {
  const { charged, paid, balance, paymentCode } = account;
  const howToPay = bank && [
    paperWords.howToPay,
    `${paperWords.bank}: ${bankName(bank.bankBin)}`,
    `${paperWords.accountNumber}: ${bank.bankAccount}`,
    bank.holder && `${paperWords.holder}: ${bank.holder}`,
    `${paperWords.message}: ${paymentCode}`,
  ];
  return [
    paperWords.greeting(company.name, motherName),
    balance > 0 && paperWords.owing(money(charged), money(paid), money(balance)),
    ...(howToPay ?? []),
    paperWords.thanks(formatPhone(company.officePhone)),
  ]
    .filter(Boolean)
    .join('\n');
}
