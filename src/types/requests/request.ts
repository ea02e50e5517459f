import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, optionalText, requiredText, Time, within } from '../core/fields';
import { ServiceType } from '../sessions/service';

export const requestKinds = [
  'late',
  'hand_back',
  'other_time',
  'wrong_address',
  'correction',
  'other',
] as const;
export const RequestKind = z.enum(requestKinds);
export type RequestKind = z.infer<typeof RequestKind>;

/**
 * - `done`: the office did what was asked.
 * - `answered`, `declined`: the office wrote back.
 * - `withdrawn`: the nurse took it back, or asked the same again.
 * - `lapsed`: its session began, ended or changed hands first.
 */
export const RequestStatus = z.enum([
  'open',
  'done',
  'answered',
  'declined',
  'withdrawn',
  'lapsed',
]);
export type RequestStatus = z.infer<typeof RequestStatus>;

/** What a nurse says. Each detail belongs to one kind, and the other kinds ignore it. */
export const Asking = z.object({
  kind: RequestKind,
  note: z.optional(optionalText(limits.statementLength)),
  /** `late`: how long after the session's start she will be there. */
  minutes: z.optional(z.nullable(z.int().check(...within(limits.lateMinutes)))),
  /** `hand_back`: also her later sessions with this customer. */
  rest: z.optional(z.boolean()),
  /** `other_time`: the start that the family would like. */
  wantedAt: z.optional(z.nullable(Time)),
});
export type Asking = z.infer<typeof Asking>;

export const NewRequest = z.extend(Asking, {
  occurredAt: z.optional(Time),
  /** The session's start as the nurse saw it. */
  startAt: z.optional(Time),
});

/** It says nothing of the family, so it outlasts the nurse's access to the customer. */
export const NurseRequest = z.object({
  id: Id,
  /** The idempotency key that it came with, by which a phone knows its own. */
  requestKey: z.nullable(z.string()),
  sessionId: Id,
  /** The session's start when she asked. */
  startAt: Time,
  service: ServiceType,
  kind: RequestKind,
  note: z.nullable(z.string()),
  minutes: z.nullable(z.int()),
  rest: z.boolean(),
  wantedAt: z.nullable(Time),
  askedAt: Time,
  status: RequestStatus,
  answer: z.nullable(z.string()),
  closedAt: z.nullable(Time),
});
export type NurseRequest = z.infer<typeof NurseRequest>;

export const RequestAnswer = z.object({
  answer: requiredText(limits.statementLength),
  declined: z.optional(z.boolean()),
});
