import * as z from 'zod/mini';
import { Day, DistrictCode, Id, Time, Weekday } from '../core/fields';
import { Closure, Leave } from '../leave/leave';
import { ServiceType } from '../sessions/service';

/** A session's status, with the scheduled ones that should have started set apart. */
export const sessionStates = [
  'completed',
  'in_progress',
  'scheduled',
  'late',
  'missed',
  'cancelled',
] as const;
export const SessionState = z.enum(sessionStates);
export type SessionState = z.infer<typeof SessionState>;

export const NurseContact = z.object({ id: Id, fullName: z.string(), phone: z.string() });
export type NurseContact = z.infer<typeof NurseContact>;

/** As much of a session as the desk shows without opening it. */
export const BriefSession = z.object({
  id: Id,
  customerId: Id,
  customerName: z.string(),
  district: z.string(),
  nurse: z.nullable(NurseContact),
  service: ServiceType,
  startAt: Time,
  durationMin: z.int(),
  state: SessionState,
});
export type BriefSession = z.infer<typeof BriefSession>;

/** Stands in the `nurseId` filter for the visits that have no nurse. */
export const NO_NURSE = 'none';

export const CalendarFilter = z.partial(
  z.object({
    nurseId: z.union([Id, z.literal(NO_NURSE)]),
    district: DistrictCode,
    service: ServiceType,
    /** Without it, all but the cancelled. */
    state: SessionState,
  }),
);
export type CalendarFilter = z.infer<typeof CalendarFilter>;

export const CalendarQuery = z.extend(CalendarFilter, { firstDay: Day, lastDay: Day });
export type CalendarQuery = z.infer<typeof CalendarQuery>;

export const CalendarSummary = z.object({
  /** Visits that start on those days. The `state` filter is ignored here. */
  counts: z.record(SessionState, z.int()),
  /** Matching visits with no nurse that touch those days. */
  unassigned: z.int(),
  closures: z.array(Closure),
});
export type CalendarSummary = z.infer<typeof CalendarSummary>;

/** One nurse's row of the calendar. */
export const Lane = z.object({
  nurse: NurseContact,
  active: z.boolean(),
  availableDays: z.array(Weekday),
  leave: z.array(Leave),
  visits: z.array(BriefSession),
});
export type Lane = z.infer<typeof Lane>;

/** How many nurses a request may put at the head of the lanes. */
export const MOST_LANES_FIRST = 20;

export const LanePage = z.object({ total: z.int(), items: z.array(Lane) });
export type LanePage = z.infer<typeof LanePage>;
