import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';
import { NewCustomer } from '../customers/customer';
import { NewSession } from '../sessions/session';

/** The earliest that a nurse can be at a family's door, and stay for the session. */
export const Arrival = z.object({
  nurseId: Id,
  nurseName: z.string(),
  phone: z.string(),
  arriveAt: Time,
  rideMin: z.int(),
  /** The end of the session that she must finish first, if any. */
  busyUntil: z.nullable(Time),
  outsideDistricts: z.boolean(),
});
export type Arrival = z.infer<typeof Arrival>;

/** It names a customer, or brings a new one. */
export const UrgentCall = z.object({
  customerId: z.optional(Id),
  customer: z.optional(NewCustomer),
  session: NewSession,
  /** Null publishes it as urgent. */
  nurseId: z.nullable(Id),
});
export type UrgentCall = z.infer<typeof UrgentCall>;
