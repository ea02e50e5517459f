import type { FieldError } from '#types/core/problem';
import type { NewPayRate } from '#types/pay/rate';
import type { Rate } from './price';

export function rateOf(typed: NewPayRate): Rate {
  return {
    service: typed.service,
    from: typed.from,
    nurseId: typed.nurseId ?? null,
    until: typed.until ?? null,
    perVisit: typed.perVisit ?? null,
    perHour: typed.perHour ?? null,
    nightPercent: typed.nightPercent ?? 0,
    holidayPercent: typed.holidayPercent ?? 0,
    perExtraBaby: typed.perExtraBaby ?? 0,
    wastedTrip: typed.wastedTrip ?? 0,
  };
}

export function rateErrors({ perVisit, perHour, nurseId, from, until }: Rate): FieldError[] {
  const errors: FieldError[] = [];
  if (perVisit === null && perHour === null) errors.push({ field: 'perVisit', code: 'required' });
  if (perVisit !== null && perHour !== null) errors.push({ field: 'perHour', code: 'invalid' });
  if (until !== null && nurseId === null) errors.push({ field: 'until', code: 'invalid' });
  else if (until !== null && until < from) errors.push({ field: 'until', code: 'range_order' });
  return errors;
}

/** A new rate takes the place of one for the same service, nurse and first day. */
export function replaces(rate: Rate, other: Rate): boolean {
  return (
    rate.service === other.service && rate.nurseId === other.nurseId && rate.from === other.from
  );
}

export type RateStanding = 'current' | 'coming' | 'past';

export function standingOf(rate: Rate, all: readonly Rate[], today: string): RateStanding {
  if (rate.from > today) return 'coming';
  const isOvertaken = all.some(
    ({ service, nurseId, from }) =>
      service === rate.service && nurseId === rate.nurseId && from > rate.from && from <= today,
  );
  return isOvertaken || today > (rate.until ?? today) ? 'past' : 'current';
}
