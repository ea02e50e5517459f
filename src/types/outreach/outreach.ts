import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';
import { Customer } from '../customers/customer';
import { ServiceType } from '../sessions/service';

/** A session as the family last heard of it. One that it has not heard of has no start. */
export const Believed = z.object({
  sessionId: Id,
  startAt: z.nullable(Time),
  nurseId: z.nullable(Id),
});
export type Believed = z.infer<typeof Believed>;

/** A package with two sessions or fewer to go, which nothing follows yet. */
export const Ending = z.object({
  packageId: Id,
  service: ServiceType,
  /** Owed make-ups included. */
  left: z.int(),
  lastSessionId: Id,
  endsAt: Time,
});
export type Ending = z.infer<typeof Ending>;

/** What the office has still to say to a customer, or to hear from her. */
export const Outreach = z.object({
  customer: Customer,
  /** Null when the family has been told of every change. */
  untold: z.nullable(z.object({ changedAt: Time, believed: z.array(Believed) })),
  endings: z.array(Ending),
});
export type Outreach = z.infer<typeof Outreach>;

export const outreachLists = ['untold', 'ending', 'expecting'] as const;
export const OutreachList = z.enum(outreachLists);
export type OutreachList = z.infer<typeof OutreachList>;

/** The customers on each list, and the open enquiries. */
export const OutreachCounts = z.object({
  untold: z.int(),
  ending: z.int(),
  expecting: z.int(),
  enquiries: z.int(),
});
export type OutreachCounts = z.infer<typeof OutreachCounts>;
