import * as z from 'zod/mini';
import { payLimits } from '#shared/limits';
import { Day, Id, within } from '../core/fields';
import { ServiceType } from '../sessions/service';
import { Month } from '../work/work-summary';

export const RateAmount = z.int().check(...within(payLimits.rate));
export const Percent = z.int().check(...within(payLimits.percent));

/** What a service pays from a day on: either `perVisit` or `perHour`, and the supplements. */
export const PayRate = z.object({
  id: Id,
  service: ServiceType,
  from: Day,
  /** Null for the company's rate. */
  nurseId: z.nullable(Id),
  /** The last day of a nurse's own rate, after which the company's applies again. */
  until: z.nullable(Day),
  perVisit: z.nullable(z.int()),
  perHour: z.nullable(z.int()),
  nightPercent: z.int(),
  holidayPercent: z.int(),
  perExtraBaby: z.int(),
  wastedTrip: z.int(),
});
export type PayRate = z.infer<typeof PayRate>;

export const NewPayRate = z.object({
  service: ServiceType,
  from: Day,
  nurseId: z.nullish(Id),
  until: z.nullish(Day),
  perVisit: z.nullish(RateAmount),
  perHour: z.nullish(RateAmount),
  nightPercent: z.nullish(Percent),
  holidayPercent: z.nullish(Percent),
  perExtraBaby: z.nullish(RateAmount),
  wastedTrip: z.nullish(RateAmount),
});
export type NewPayRate = z.infer<typeof NewPayRate>;

/** What a rate would change in the sessions that are already done. */
export const RateEffect = z.object({
  months: z.array(
    z.object({
      month: Month,
      closed: z.boolean(),
      sessions: z.int(),
      nurses: z.int(),
      difference: z.int(),
    }),
  ),
});
export type RateEffect = z.infer<typeof RateEffect>;

/** All that a nurse's phone needs to price a session. */
export const OwnPayTerms = z.object({
  /** The company's and her own. */
  rates: z.array(PayRate),
  /** Of last year, this year and the next. */
  holidays: z.array(Day),
});
export type OwnPayTerms = z.infer<typeof OwnPayTerms>;
