import * as z from 'zod/mini';

/** Why a nurse does not fit, the gravest first. Only the first three refuse a booking. */
export const obstacles = [
  'inactive',
  'blocked',
  'overlap',
  'leave',
  'not_available',
  'hours',
  'rest',
  'ride',
  'skill',
  'district',
] as const;
export const Obstacle = z.enum(obstacles);
export type Obstacle = z.infer<typeof Obstacle>;

/** Too soon after a long shift, or one long shift too many in a row. */
export const Unrested = z.enum(['short_break', 'seventh_shift']);
export type Unrested = z.infer<typeof Unrested>;
