import * as z from 'zod/mini';
import { ScheduleChange } from '../booking/change';
import { Day } from '../core/fields';
import { CustomerChanges } from './customer';

/** A day that is still to come is a new due date. */
export const Birth = z.object({
  ...z.pick(CustomerChanges, {
    babyName: true,
    babySex: true,
    birthWeightG: true,
    otherBabies: true,
    version: true,
  }).shape,
  babyBirthDate: Day,
  /** The sessions that move with it. */
  change: z.optional(ScheduleChange),
});
export type Birth = z.infer<typeof Birth>;
