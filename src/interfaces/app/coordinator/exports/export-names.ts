import type { Language } from '#types/accounts/account';
import type { ExportFacts, FileFormat } from '#types/exports/export';
import { takingsMessages } from '#shared/messages/billing/takings';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { formatDay } from '#lib/text/format/dates';

export type ExportFile = Omit<ExportFacts, 'format'> & {
  kind: Exclude<ExportFacts['kind'], 'takings' | 'transfers'>;
};

export const formatNames: Record<FileFormat, string> = { xlsx: 'Excel', csv: 'CSV' };

export function exportName(
  { kind, month }: Omit<ExportFacts, 'format'>,
  language: Language,
): string {
  const words = workSummaryMessages[language];
  if (kind === 'customers' || kind === 'nurses') return words[kind];
  if (!month) return words.allSessions;
  const monthName = formatDay(`${month}-01`, language, 'month');
  if (kind === 'transfers') return words.transfersOf(monthName);
  if (kind === 'takings') return takingsMessages[language].ofMonth(monthName);
  return kind === 'work' ? words.workOf(monthName) : words.sessionsOf(monthName);
}
