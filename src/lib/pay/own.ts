import type { OwnPayTerms } from '#types/pay/rate';
import type { ServiceType } from '#types/sessions/service';
import { spanOf } from '../time/vietnam-time';
import { Tariff, totalOf } from './price';

export interface Estimate {
  total: number;
  /** Sessions that no rate covers, which the total leaves out. */
  unpriced: number;
}

/** What some sessions would pay a nurse, by the terms on her phone. Null if none has a rate. */
export function estimatePay(
  { rates, holidays }: OwnPayTerms,
  nurseId: string,
  sessions: readonly {
    service: ServiceType;
    startAt: string;
    durationMin: number;
    extraBabies: number;
  }[],
): Estimate | null {
  const tariff = new Tariff(rates, (day) => holidays.includes(day));
  const prices = sessions.flatMap((session) => {
    const { start, end } = spanOf(session);
    return tariff.price(nurseId, { ...session, startAt: start, endAt: end }) ?? [];
  });
  if (prices.length === 0) return null;
  return { total: totalOf(prices), unpriced: sessions.length - prices.length };
}
