import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Pricing } from '../billing/price';
import { OutcomeInput } from '../care/outcome';
import { Id, optionalText, requiredText, Time } from '../core/fields';
import { Pattern } from '../packages/package';
import { ServiceType } from '../sessions/service';
import { Duration, NewSession } from '../sessions/session';
import { DayOff, TightRide } from './fit';
import { Unrested } from './obstacle';

/** A visit as the sender saw it. If its time or nurse has changed since, the answer is `stale`. */
const Seen = z.optional(z.object({ startAt: Time, nurseId: z.nullable(Id) }));

export const SessionEdit = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('add'),
    ...NewSession.shape,
    nurseId: z.optional(z.nullable(Id)),
    /** Extends one of the customer's packages, if that is of the same service. */
    packageId: z.optional(Id),
    /** The missed visit that this one makes up for. */
    makeUpFor: z.optional(Id),
  }),
  z.object({
    kind: z.literal('update'),
    sessionId: Id,
    seen: Seen,
    startAt: z.optional(Time),
    durationMin: z.optional(Duration),
    /** Null takes the visit away from its nurse. */
    nurseId: z.optional(z.nullable(Id)),
  }),
  z.object({ kind: z.literal('cancel'), sessionId: Id, seen: Seen }),
]);
export type SessionEdit = z.infer<typeof SessionEdit>;

/** Changes to one customer's visits, made together or not at all. */
export const ScheduleChange = z.object({
  visits: z.array(SessionEdit).check(z.minLength(1), z.maxLength(limits.sessionsPerRequest)),
  /**
   * Patterns to remember. One without `packageId` is that of the package which this starts for
   * `service` or, without that too, for the first new visit.
   */
  patterns: z.optional(
    z
      .array(z.extend(Pattern, { packageId: z.optional(Id), service: z.optional(ServiceType) }))
      .check(z.maxLength(limits.sessionsPerRequest)),
  ),
  /** A handover. Left out, the main nurse stays; with null, the next one to take a visit becomes it. */
  mainNurseId: z.optional(z.nullable(Id)),
  /** Offers the customer's unassigned visits afterwards. */
  publish: z.optional(z.boolean()),
  pricing: z.optional(Pricing),
  reason: z.optional(optionalText(limits.lineLength)),
});
export type ScheduleChange = z.infer<typeof ScheduleChange>;

/** What stands against one visit's change. A clash or a block refuses it; the rest only warn. */
export const SessionCheck = z.object({
  clash: z.nullable(z.object({ customerName: z.string(), startAt: Time, endAt: Time })),
  /** The family is never to be sent this nurse. */
  blocked: z.boolean(),
  /** Its nurse has left, so it still needs handing over. */
  inactive: z.boolean(),
  tightRide: z.nullable(z.pick(TightRide, { gapMin: true, rideMin: true })),
  dayOff: z.nullable(DayOff.shape.reason),
  outsideHours: z.boolean(),
  unrested: z.nullable(Unrested),
  /** The name of the company closure that it touches. */
  closure: z.nullable(z.string()),
  outsideDistricts: z.boolean(),
  outsideSkills: z.boolean(),
  /** The family has another visit at that time. */
  familyBusy: z.boolean(),
  past: z.boolean(),
  /** The baby is not due until a later day. */
  beforeBirth: z.boolean(),
  /** So long after the family's last visit, or after today, that the year is probably mistyped. */
  farAhead: z.boolean(),
});
export type SessionCheck = z.infer<typeof SessionCheck>;

/** A visit's result as a coordinator records it for its nurse. */
export const ProxyOutcome = z.object({
  status: z.enum(['completed', 'missed']),
  /** Why the office records it. For a missed visit, this is why it was missed. */
  reason: requiredText(limits.notesLength),
  seen: Seen,
  /** Who did it, if not the visit's own nurse. */
  nurseId: z.optional(Id),
  /** The times that the office was told. Without them it has none, or only the nurse's own Start. */
  startedAt: z.nullish(Time),
  completedAt: z.nullish(Time),
  ...OutcomeInput.shape,
});
export type ProxyOutcome = z.infer<typeof ProxyOutcome>;
