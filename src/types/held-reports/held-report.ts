import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { CompletedOutcome, MissedOutcome, Outcome } from '../care/outcome';
import { Id, requiredText, Time } from '../core/fields';
import { Session } from '../sessions/session';

const Scalar = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const ShallowRecord = z.record(z.string(), z.union([Scalar, z.array(Scalar)]));
const ShallowList = z.array(z.union([Scalar, ShallowRecord]));
const AnyValue = z.optional(z.catch(z.union([Scalar, ShallowList, ShallowRecord]), null));

const reportFields = [
  ...Object.keys({ ...CompletedOutcome.shape, ...MissedOutcome.shape }),
  'startedAt',
  // Names the family when a restore has lost the session.
  'customerId',
  'customerName',
  // True for a correction that a restore has lost, of a report that it has kept.
  'correction',
  // True for an observation, which ends nothing.
  'observation',
];

/** A refused report. An invalid value may be why it was refused, so any value passes here. */
export const RefusedReport = z.object(
  Object.fromEntries(reportFields.map((field) => [field, AnyValue])),
);
export type RefusedReport = z.infer<typeof RefusedReport>;

/** What could be read of a refused report. */
export const SalvagedReport = z.object({
  /** What it says of its session. An observation leaves it in progress. */
  status: z.enum(['completed', 'missed', 'in_progress']),
  /** The session's start as the nurse saw it. */
  startAt: z.nullable(Time),
  startedAt: z.nullable(Time),
  occurredAt: z.nullable(Time),
  ...Outcome.shape,
  missedReason: z.nullable(z.string()),
  /** The values that no record may hold, as they were sent. */
  invalidValues: z.array(z.object({ field: z.string(), value: z.string() })),
});
export type SalvagedReport = z.infer<typeof SalvagedReport>;

export const HeldReportStatus = z.enum(['held', 'accepted', 'declined']);
export type HeldReportStatus = z.infer<typeof HeldReportStatus>;

/**
 * `replace` closes the session that the report names; `extra` records a visit beside it;
 * `observation` adds to the session's observations; `amend` puts it into the session's outcome.
 */
export const Placement = z.enum(['replace', 'extra', 'observation', 'amend']);
export type Placement = z.infer<typeof Placement>;

export const HeldKind = z.enum(['outcome', 'observation', 'correction']);
export type HeldKind = z.infer<typeof HeldKind>;

/** What had become of the session or its nurse when the report was held. It may be undone since. */
export const HeldCause = z.enum(['taken', 'inactive', 'moved', 'reopened']);
export type HeldCause = z.infer<typeof HeldCause>;

export const HeldReport = z.object({
  id: Id,
  status: HeldReportStatus,
  nurseId: Id,
  nurseName: z.string(),
  nursePhone: z.string(),
  nurseActive: z.boolean(),
  report: SalvagedReport,
  photoUrl: z.nullable(z.string()),
  heldAt: Time,
  kind: HeldKind,
  cause: z.nullable(HeldCause),
  /** From the nurse's phone, if the records lack the family. */
  customerName: z.nullable(z.string()),
  sessionId: Id,
  /** As it is now. Null if the report names no known session. */
  session: z.nullable(Session),
  /** Known even without a session, if the nurse's phone named the customer. */
  family: z.nullable(z.object({ id: Id, motherName: z.string() })),
  /** For a report with no known session: the visits of its day that it could be recorded as. */
  candidates: z.array(Session),
  /** In the order of the readings. Empty for adult care. */
  babyNames: z.array(z.nullable(z.string())),
  /** The ways in which it can be accepted now. */
  placements: z.array(Placement),
  /** The session that holds the report, once accepted. */
  recordedSessionId: z.nullable(Id),
  decidedAt: z.nullable(Time),
  decidedByName: z.nullable(z.string()),
  declineReason: z.nullable(z.string()),
});
export type HeldReport = z.infer<typeof HeldReport>;

export const DeclineReason = z.object({ reason: requiredText(limits.lineLength) });

/** What a nurse learns of a report that she sent for review. */
export const OwnHeldReport = z.object({
  /** The idempotency key that the report came with. */
  reportKey: z.nullable(z.string()),
  kind: HeldKind,
  sessionId: Id,
  status: HeldReportStatus,
  heldAt: Time,
  cause: z.optional(z.nullable(HeldCause)),
  decidedAt: z.nullable(Time),
  declineReason: z.nullable(z.string()),
});
export type OwnHeldReport = z.infer<typeof OwnHeldReport>;
