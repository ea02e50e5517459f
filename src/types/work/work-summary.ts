import * as z from 'zod/mini';
import { Day, Id, Time } from '../core/fields';
import { ServiceType } from '../sessions/service';
import { SessionStatus } from '../sessions/session';

/** `2027-01`. Months are Vietnam's. */
export const Month = z.string().check(z.regex(/^(?:19|2[01])\d\d-(?:0[1-9]|1[0-2])$/));

export const WorkTotals = z.object({
  completed: z.int(),
  /** The booked length of the completed visits. */
  minutes: z.int(),
  missed: z.int(),
  cancelled: z.int(),
  /** Still scheduled or in progress. */
  open: z.int(),
  /** Completed visits whose report reached the server over 12 hours after the tap. */
  lateSynced: z.int(),
  /** Completed visits that start on a public holiday. */
  holiday: z.int(),
  /** Completed visits with a known start, and those of them that started on time. */
  timed: z.int(),
  onTime: z.int(),
});
export type WorkTotals = z.infer<typeof WorkTotals>;

export const ServiceWork = z.extend(WorkTotals, { service: ServiceType });
export type ServiceWork = z.infer<typeof ServiceWork>;

export const NurseWork = z.extend(WorkTotals, {
  /** Null for the sessions that nobody had. */
  nurseId: z.nullable(Id),
  nurseName: z.nullable(z.string()),
  services: z.array(ServiceWork),
});
export type NurseWork = z.infer<typeof NurseWork>;

export const DayWork = z.extend(WorkTotals, { day: Day, isHoliday: z.boolean() });
export type DayWork = z.infer<typeof DayWork>;

export const WorkSummary = z.object({
  month: Month,
  totals: WorkTotals,
  services: z.array(ServiceWork),
  days: z.array(DayWork),
  /** By given name. */
  nurses: z.array(NurseWork),
});
export type WorkSummary = z.infer<typeof WorkSummary>;

export const WorkSession = z.object({
  id: Id,
  /** Null in a nurse's own report, which outlasts her access to the family. */
  customerName: z.nullable(z.string()),
  service: ServiceType,
  startAt: Time,
  durationMin: z.int(),
  status: SessionStatus,
  /** Minutes after the booked time, if it started too late to be on time. */
  lateMin: z.nullable(z.int()),
  lateSynced: z.boolean(),
  holiday: z.boolean(),
});
export type WorkSession = z.infer<typeof WorkSession>;

/** One nurse's month, down to each session. */
export const NurseMonth = z.object({
  month: Month,
  nurseName: z.nullable(z.string()),
  totals: WorkTotals,
  services: z.array(ServiceWork),
  sessions: z.array(WorkSession),
});
export type NurseMonth = z.infer<typeof NurseMonth>;
