import * as z from 'zod/mini';
import { Obstacle } from '../booking/obstacle';
import { Id, Time } from '../core/fields';
import { ServiceType } from '../sessions/service';

/** `visited` also holds for a nurse who is booked to visit. */
export const Familiarity = z.enum(['main_nurse', 'visited', 'none']);
export type Familiarity = z.infer<typeof Familiarity>;

/** How one nurse suits some visits. */
export const Suggestion = z.object({
  nurseId: Id,
  nurseName: z.string(),
  familiarity: Familiarity,
  /** Empty if the nurse fits. `at` is the start of the first visit that the obstacle stops. */
  obstacles: z.array(z.object({ code: Obstacle, at: z.nullable(Time) })),
  /** How much further the nurse would ride in all; null if she does not fit. */
  addedKm: z.nullable(z.number()),
  /** The visits that the nurse already has on one of those days, on average; null if she does not fit. */
  visitsADay: z.nullable(z.number()),
});
export type Suggestion = z.infer<typeof Suggestion>;

const unplacedReasons = [
  'visits_overlap',
  'shifts_need_two',
  'no_nurse_in_district',
  'no_nurse_with_skills',
  'nurses_blocked',
  'nurses_off',
  'nurses_busy',
  'nurses_given_to_others',
  'over_limit',
] as const;
export const UnplacedReason = z.enum(unplacedReasons);
export type UnplacedReason = z.infer<typeof UnplacedReason>;

/** Visits of one family that go to one nurse. */
export const PlanRow = z.object({
  customerId: Id,
  customerName: z.string(),
  district: z.string(),
  services: z.array(ServiceType),
  point: z.object({ lat: z.number(), lng: z.number() }),
  visits: z.array(z.object({ sessionId: Id, startAt: Time, durationMin: z.int() })),
  /** Changes whenever the visits or their place do, or their nurse's absence ends. */
  stamp: z.string(),
});
export type PlanRow = z.infer<typeof PlanRow>;

const Assignment = z.extend(PlanRow, {
  nurseId: Id,
  nurseName: z.string(),
  familiarity: Familiarity,
  /** On top of the nurse's calendar and of her rows above this one. */
  addedKm: z.number(),
});

/** A proposal. Making one changes nothing. */
export const Plan = z.object({
  assignments: z.array(Assignment),
  unplaced: z.array(z.extend(PlanRow, { reason: UnplacedReason })),
});
export type Plan = z.infer<typeof Plan>;

export const CoverPlan = z.extend(Plan, { nurseName: z.string(), nurseActive: z.boolean() });
export type CoverPlan = z.infer<typeof CoverPlan>;

/** Fill searches until this long after the request at most, to answer within 20 s. */
export const FILL_SECONDS = 15;
