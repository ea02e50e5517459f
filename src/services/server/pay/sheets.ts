import type { Language } from '#types/accounts/account';
import type { FileFormat } from '#types/exports/export';
import type { NursePay } from '#types/pay/month';
import type { Payslip } from '#types/pay/payslip';
import { payFileMessages } from '#shared/messages/pay/files';
import { bankName } from '#lib/billing/bank-name';
import { describeLine } from '#lib/pay/describe';
import { holderNameOf, transferMessage } from '#lib/pay/transfer';
import { formatDay } from '#lib/text/format/dates';
import { clockOf, dayOf } from '#lib/time/vietnam-time';
import type { Download } from '../core/use-case';
import { csvDownload, xlsxDownload } from '../spreadsheets/download';
import { type Column, type OutputSheet, sheetOf, type Value } from '../spreadsheets/output';

/** A nurse with no confirmed account is listed with a blank one, so the total is the payslips'. */
export function transfersDownload(
  month: string,
  nurses: readonly NursePay[],
  format: FileFormat,
  language: Language,
): Promise<Download> {
  const words = payFileMessages[language];
  const columns: Column<NursePay & { number: number }>[] = [
    { title: words.number, type: 'number', width: 6, value: ({ number }) => number },
    { title: words.account, width: 22, value: ({ account }) => account?.bankAccount },
    {
      title: words.holder,
      width: 30,
      value: ({ account, nurseName }) => account?.holderName ?? holderNameOf(nurseName),
    },
    { title: words.bank, width: 22, value: ({ account }) => account && bankName(account.bankBin) },
    { title: words.amount, type: 'number', width: 14, value: ({ total }) => total },
    { title: words.message, width: 26, value: () => transferMessage(month) },
  ];
  const rows = nurses.map((nurse, index) => ({ ...nurse, number: index + 1 }));
  const [name, sheet] = [
    `${words.transfersFile}-${month}`,
    sheetOf(words.transfers, columns, [rows]),
  ];
  return format === 'csv' ? csvDownload(name, sheet) : xlsxDownload(name, [sheet]);
}

export function payslipDownload(payslip: Payslip, language: Language): Promise<Download> {
  const { nurseName, month, status, total, lines } = payslip;
  const words = payFileMessages[language];
  const rows = lines.map((line): Value[] => {
    const { title, place, origin, workings } = describeLine(line, language);
    const what = origin ? `${title} (${origin})` : title;
    const at = Date.parse(line.at);
    return [`${dayOf(at)} ${clockOf(at)}`, what, place, workings.join('; '), line.amount];
  });
  const heading = words.totalOf(formatDay(`${month}-01`, language, 'month'), status === 'closed');
  const sheet: OutputSheet = {
    name: words.payslip,
    headings: [
      { title: words.when, type: 'moment' },
      { title: words.what, width: 34 },
      { title: words.customer, width: 30 },
      { title: words.working, width: 60 },
      { title: words.amount, type: 'number', width: 14 },
    ],
    pages: [rows, [[null, heading, nurseName, words.gross, total]]],
  };
  const who = holderNameOf(nurseName).toLowerCase().replaceAll(' ', '-');
  return xlsxDownload(`${words.payslipFile}-${month}-${who}`, [sheet]);
}
