import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Observation } from '../care/observation';
import { NamedOutcome } from '../care/outcome';
import { Id, Time, within } from '../core/fields';
import { Customer } from '../customers/customer';
import { Distances, Doubt } from '../doubts/doubt';
import { ServiceType } from './service';

export const sessionStatuses = [
  'scheduled',
  'in_progress',
  'completed',
  'missed',
  'cancelled',
] as const;
export const SessionStatus = z.enum(sessionStatuses);
export type SessionStatus = z.infer<typeof SessionStatus>;

/** The office's last change to a session, so that its nurse sees what changed. */
export const SessionChange = z.object({
  kind: z.enum(['assigned', 'moved', 'cancelled']),
  at: Time,
  previousStartAt: z.nullable(Time),
});
export type SessionChange = z.infer<typeof SessionChange>;

/** Whether the family is still owed a visit for a missed one. */
export const MakeUp = z.enum(['owed', 'booked', 'waived']);
export type MakeUp = z.infer<typeof MakeUp>;

export const SessionCustomer = z.pick(Customer, {
  motherName: true,
  babyName: true,
  phone: true,
  address: true,
  district: true,
  lat: true,
  lng: true,
});
export type SessionCustomer = z.infer<typeof SessionCustomer>;

/** One visit. */
export const Session = z.object({
  id: Id,
  customerId: Id,
  /** Null once a nurse's access to the family has ended; the outcome is then blank too. */
  customer: z.nullable(SessionCustomer),
  nurseId: z.nullable(Id),
  nurseName: z.nullable(z.string()),
  service: ServiceType,
  startAt: Time,
  durationMin: z.int(),
  status: SessionStatus,
  /** Visit `number` of `total` among the customer's visits of this service; 0 if cancelled. */
  number: z.int(),
  total: z.int(),
  packageId: Id,
  /** The missed session that this one makes up for. */
  makeUpFor: z.nullable(Id),
  /** Null unless it was missed. */
  makeUp: z.nullable(MakeUp),
  change: z.nullable(SessionChange),
  startedAt: z.nullable(Time),
  completedAt: z.nullable(Time),
  missedAt: z.nullable(Time),
  /** When the report reached the server. */
  reportedAt: z.nullable(Time),
  /** The office recorded its result. Its times are then those that the office was told, or null. */
  recordedByOffice: z.boolean(),
  /** When the office last undid its start or its result. */
  reopenedAt: z.nullable(Time),
  /** Empty unless it is completed, and once a coordinator has confirmed it. */
  doubts: z.array(Doubt),
  /** How far from the door its taps were, where the company checks that. */
  distances: z.nullable(Distances),
  ...NamedOutcome.shape,
  /** Earliest first. */
  observations: z.array(Observation),
  photoUrl: z.nullable(z.string()),
  missedReason: z.nullable(z.string()),
});
export type Session = z.infer<typeof Session>;

export const Duration = z.int().check(...within(limits.sessionMinutes));

export const NewSession = z.object({ startAt: Time, durationMin: Duration, service: ServiceType });
export type NewSession = z.infer<typeof NewSession>;
