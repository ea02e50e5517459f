import type { Working } from '#types/pay/payslip';
import type { PayRate } from '#types/pay/rate';
import type { ServiceType } from '#types/sessions/service';
import { shareOf, sumOf } from '../billing/money';
import { groupBy } from '../core/collections';
import type { IsHoliday } from '../holidays/calendar';
import { DAY, dayNumberOf, dayOf, HOUR, midnightBefore, MINUTE } from '../time/vietnam-time';

const NIGHT_ENDS = 6 * HOUR;
const NIGHT_STARTS = 22 * HOUR;

export type Rate = Omit<PayRate, 'id'>;

/** What pay needs to know of a session. */
export interface Priceable {
  service: ServiceType;
  startAt: number;
  endAt: number;
  /** Babies in care beyond the first. */
  extraBabies: number | null;
}

export interface Price {
  amount: number;
  working: Working;
}

/** A company's rates and holidays. It prices an offer, the phone's total and a payslip alike. */
export class Tariff {
  /** Latest first. */
  private readonly rates: Map<string | null, Rate[]>;
  private readonly days = new Map<number, { day: string; isHoliday: boolean }>();

  constructor(
    rates: readonly Rate[],
    private readonly isHoliday: IsHoliday,
  ) {
    const latestFirst = [...rates].sort((a, b) => b.from.localeCompare(a.from));
    this.rates = groupBy(latestFirst, (rate) => rate.nurseId);
  }

  /** The nurse's own rate on the day of `time`, or else the company's. */
  rateAt(nurseId: string | null, service: ServiceType, time: number): Rate | undefined {
    const { day } = this.dayAt(time);
    const latestOf = (whose: string | null): Rate | undefined =>
      this.rates.get(whose)?.find((rate) => rate.service === service && rate.from <= day);
    const own = latestOf(nurseId);
    return own && day <= (own.until ?? day) ? own : latestOf(null);
  }

  /** Null if no rate covers it. */
  price(nurseId: string | null, session: Priceable): Price | null {
    const rate = this.rateAt(nurseId, session.service, session.startAt);
    if (!rate) return null;
    const minutes = (session.endAt - session.startAt) / MINUTE;
    const shares = this.sharesOf(session);
    const worth = (percentMinutes: number): number =>
      rate.perHour === null
        ? shareOf(rate.perVisit ?? 0, percentMinutes, 100 * minutes)
        : shareOf(rate.perHour, percentMinutes, 100 * 60);

    // Each part is a step of the running sum, so the line is rounded once and its parts add up.
    let percentMinutes = 100 * minutes;
    let amount = worth(percentMinutes);
    const working: Working = { minutes, base: amount };
    if (rate.perHour !== null) working.perHour = rate.perHour;
    for (const name of ['night', 'holiday'] as const) {
      const percent = name === 'night' ? rate.nightPercent : rate.holidayPercent;
      if (percent * shares[name] === 0) continue;
      percentMinutes += percent * shares[name];
      const more = worth(percentMinutes) - amount;
      working[name] = { minutes: shares[name], percent, amount: more };
      amount += more;
    }
    const count = session.extraBabies ?? 0;
    const forBabies = count * rate.perExtraBaby;
    if (forBabies > 0) working.babies = { count, amount: forBabies };
    return { amount: amount + forBabies, working };
  }

  /** The booked minutes that fall at night, and on a holiday. */
  private sharesOf({ startAt, endAt }: Priceable): { night: number; holiday: number } {
    const within = (start: number, end: number): number =>
      Math.max(0, Math.min(end, endAt) - Math.max(start, startAt));
    let [night, holiday] = [0, 0];
    for (let midnight = midnightBefore(startAt); midnight < endAt; midnight += DAY) {
      night += within(midnight, midnight + NIGHT_ENDS);
      night += within(midnight + NIGHT_STARTS, midnight + DAY);
      if (this.dayAt(midnight).isHoliday) holiday += within(midnight, midnight + DAY);
    }
    return { night: Math.round(night / MINUTE), holiday: Math.round(holiday / MINUTE) };
  }

  private dayAt(time: number): { day: string; isHoliday: boolean } {
    let known = this.days.get(dayNumberOf(time));
    if (!known) {
      known = { day: dayOf(time), isHoliday: this.isHoliday(dayOf(time)) };
      this.days.set(dayNumberOf(time), known);
    }
    return known;
  }
}

export function totalOf(lines: readonly { amount: number | null }[]): number {
  return sumOf(lines, ({ amount }) => amount ?? 0);
}
