import type { Language } from '#types/accounts/account';
import type { PayLine, Working } from '#types/pay/payslip';
import { termMessages } from '#shared/messages/core/terms';
import { payLineMessages } from '#shared/messages/pay/lines';
import { formatMoney } from '../billing/money';
import { districtName } from '../places/district-name';
import { formatDay, formatDuration } from '../text/format/dates';

/** The base, and then each supplement. */
export function describeWorking(working: Working, language: Language): string[] {
  const { minutes, perHour, base, babies } = working;
  const words = payLineMessages[language];
  const money = (amount: number): string => formatMoney(amount, language);
  const steps = [
    perHour === undefined
      ? words.perVisit(money(base))
      : words.perHour(formatDuration(minutes, language), money(perHour), money(base)),
  ];
  for (const name of ['night', 'holiday'] as const) {
    const part = working[name];
    if (!part) continue;
    const why = words[name](formatDuration(part.minutes, language), part.percent);
    steps.push(`+ ${money(part.amount)} ${why}`);
  }
  if (babies) steps.push(`+ ${money(babies.amount)} ${words.babies(babies.count)}`);
  return steps;
}

export interface DescribedLine {
  title: string;
  /** The customer and district, or an adjustment's reason. */
  place: string;
  /** Which closed month it belongs to, if any. */
  origin: string | undefined;
  workings: string[];
}

export function describeLine(line: PayLine, language: Language): DescribedLine {
  const { kind, service, district, working, change, paidBefore } = line;
  const words = payLineMessages[language];
  const serviceName = service ? termMessages[language].shortServices[service] : '';
  const workings = working ? describeWorking(working, language) : [];
  if (line.amount === null) workings.push(words.unpriced);
  if (paidBefore) workings.push(words.paidBefore(formatMoney(paidBefore, language)));
  return {
    title: kind === 'session' ? serviceName : words.kinds[kind],
    place: [line.customerName, district && districtName(district, language), line.reason]
      .filter(Boolean)
      .join(' · '),
    origin: change && words.changes[change](formatDay(line.at, language, 'month')),
    workings,
  };
}
