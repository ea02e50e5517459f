import * as z from 'zod/mini';
import { Day, Id } from '#types/core/fields';
import { type NewPayRate, Percent, RateAmount } from '#types/pay/rate';
import { ServiceType } from '#types/sessions/service';
import { optionalTypedMoney, typedMoney } from '../billing/typed-money';
import { HOUR, timeAt } from '../time/vietnam-time';
import { type Rate, Tariff } from './price';

export const rateBases = ['perVisit', 'perHour'] as const;

const typedPercent = z.pipe(
  z.pipe(
    z.string().check(z.regex(/^\s*\d*\s*%?\s*$/, 'not_a_number')),
    z.transform((text) => Number(text.replace('%', ''))),
  ),
  Percent,
);

/** The rate form's values, read into a request. */
export const TypedRate = z.pipe(
  z.object({
    service: ServiceType,
    nurseId: z.nullable(Id),
    from: Day,
    until: z.nullable(Day),
    basis: z.enum(rateBases),
    amount: typedMoney(RateAmount),
    nightPercent: typedPercent,
    holidayPercent: typedPercent,
    perExtraBaby: optionalTypedMoney(RateAmount),
    wastedTrip: optionalTypedMoney(RateAmount),
  }),
  z.transform(({ basis, amount, ...rest }): NewPayRate => ({ ...rest, [basis]: amount })),
);

export type Sample = 'day' | 'twins' | 'holiday' | 'night';

/** What a few typical sessions would pay: one for the rate, and one for each supplement it has. */
export function samplesOf(rate: Rate): { name: Sample; amount: number }[] {
  const priced = (name: Sample, clock: string, hours: number): { name: Sample; amount: number } => {
    const tariff = new Tariff([{ ...rate, until: null }], () => name === 'holiday');
    const startAt = timeAt(rate.from, clock);
    const session = { ...rate, startAt, endAt: startAt + hours * HOUR };
    const price = tariff.price(rate.nurseId, { ...session, extraBabies: name === 'twins' ? 1 : 0 });
    return { name, amount: price?.amount ?? 0 };
  };
  return [
    priced('day', '09:00', 1),
    ...(rate.perExtraBaby ? [priced('twins', '09:00', 1)] : []),
    ...(rate.holidayPercent ? [priced('holiday', '09:00', 1)] : []),
    ...(rate.nightPercent || rate.perHour ? [priced('night', '19:00', 12)] : []),
  ];
}
