import type { Language } from '#types/accounts/account';
import { rateMessages } from '#shared/messages/pay/rates';
import { formatMoney } from '../billing/money';
import { formatDay } from '../text/format/dates';
import type { Rate } from './price';

export function describeRate(rate: Rate, language: Language): { amount: string; details: string } {
  const words = rateMessages[language];
  const money = (amount: number): string => formatMoney(amount, language);
  const from = formatDay(rate.from, language, 'date');
  const details = [
    rate.until ? words.between(from, formatDay(rate.until, language, 'date')) : words.since(from),
    rate.nightPercent && words.nightOf(rate.nightPercent),
    rate.holidayPercent && words.holidayOf(rate.holidayPercent),
    rate.perExtraBaby && words.babyOf(money(rate.perExtraBaby)),
    rate.wastedTrip && words.tripOf(money(rate.wastedTrip)),
  ];
  return {
    amount:
      rate.perHour === null
        ? words.aVisit(money(rate.perVisit ?? 0))
        : words.anHour(money(rate.perHour)),
    details: details.filter(Boolean).join(' · '),
  };
}
