import * as z from 'zod/mini';
import { Day, Id, Time } from '../core/fields';
import { Unrested } from './obstacle';

/** Two visits that one nurse would have at once. */
export const Clash = z.object({
  nurseId: Id,
  /** The visit being booked. A new one's id is provisional. */
  sessionId: Id,
  startAt: Time,
  otherSessionId: Id,
  otherStartAt: Time,
  otherEndAt: Time,
});
export type Clash = z.infer<typeof Clash>;

export const TightRide = z.object({
  nurseId: Id,
  sessionId: Id,
  startAt: Time,
  gapMin: z.int(),
  rideMin: z.int(),
});
export type TightRide = z.infer<typeof TightRide>;

export const DayOff = z.object({
  nurseId: Id,
  sessionId: Id,
  day: Day,
  reason: z.enum(['not_available', 'leave']),
});
export type DayOff = z.infer<typeof DayOff>;

const Warned = z.object({ nurseId: Id, sessionId: Id, startAt: Time });

/** How visits suit their nurses' calendars. A clash refuses a booking; the rest only warn. */
export const Fit = z.object({
  clashes: z.array(Clash),
  tightRides: z.array(TightRide),
  daysOff: z.array(DayOff),
  outsideHours: z.array(Warned),
  unrested: z.array(z.extend(Warned, { reason: Unrested })),
});
export type Fit = z.infer<typeof Fit>;
