import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Day, optionalText } from '../core/fields';

export const Occasion = z.enum([
  'new_year',
  'tet',
  'hung_kings',
  'reunification',
  'labour',
  'national',
  'culture',
]);
export type Occasion = z.infer<typeof Occasion>;

export const Holiday = z.object({
  day: Day,
  /** Why it was proposed; null for a day that the company added. */
  occasion: z.nullable(Occasion),
  name: z.nullable(z.string()),
  /** False for a proposed day that the company does not keep. */
  counts: z.boolean(),
});
export type Holiday = z.infer<typeof Holiday>;

export const HolidayChoice = z.object({
  counts: z.boolean(),
  name: z.optional(optionalText(limits.nameLength)),
});

export const HolidayYear = z.object({
  year: z.int(),
  /** False if the year's Tết and Hùng Kings' day have to be added by hand. */
  hasLunarDays: z.boolean(),
  days: z.array(Holiday),
});
export type HolidayYear = z.infer<typeof HolidayYear>;
