import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';
import { NamedOutcome, OutcomeInput, Tap } from './outcome';

/** What a nurse records during a session, which goes on. */
export const Observation = z.object({
  id: Id,
  /** The idempotency key that it came with, by which its phone knows it. */
  reportKey: z.nullable(z.string()),
  nurseId: Id,
  occurredAt: Time,
  /** When it reached the server. Null on a phone that has not yet seen it there. */
  reportedAt: z.nullable(Time),
  ...NamedOutcome.shape,
});
export type Observation = z.infer<typeof Observation>;

export const NewObservation = z.object({ ...Tap.shape, ...OutcomeInput.shape });
export type NewObservation = z.infer<typeof NewObservation>;
