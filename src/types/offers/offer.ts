import * as z from 'zod/mini';
import { Fit } from '../booking/fit';
import { Id, Time } from '../core/fields';
import { ServiceType } from '../sessions/service';
import { NewSession } from '../sessions/session';

export const OfferStatus = z.enum(['open', 'claimed', 'withdrawn']);
export type OfferStatus = z.infer<typeof OfferStatus>;

/** Many nurses see an offer, so it never holds a name, phone, address or private note. */
export const Offer = z.object({
  id: Id,
  customerId: Id,
  status: OfferStatus,
  claimedBy: z.nullable(Id),
  claimedAt: z.nullable(Time),
  service: ServiceType,
  district: z.string(),
  offerNote: z.string(),
  /** The visits on offer, earliest first; once claimed, those that the winner has still to do. */
  sessions: z.array(NewSession),
  /** Babies in care beyond the first, who add to a nurse's pay. */
  extraBabies: z.int(),
  /** How they suit the nurse who asks; null for a coordinator. */
  fit: z.nullable(Fit),
  /** How many nurses it matches while it is open; null for a nurse. */
  audience: z.nullable(z.int()),
  /** Published from an urgent call, and still to be done today. It stands above the others. */
  urgent: z.boolean(),
  createdAt: Time,
  /** Rises whenever the visits on offer change. */
  version: z.int(),
});
export type Offer = z.infer<typeof Offer>;
