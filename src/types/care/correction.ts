import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { requiredText } from '../core/fields';
import { Outcome, OutcomeInput } from './outcome';

/** New values for a report. Fields that are left out keep theirs. */
export const Correction = z.object({
  ...OutcomeInput.shape,
  /** For a missed session, which has no outcome. */
  missedReason: z.optional(requiredText(limits.notesLength)),
  reason: requiredText(limits.lineLength),
  /** The report as the sender saw it. If it has been corrected since, the answer is `stale`. */
  seen: z.optional(z.partial(z.extend(Outcome, { missedReason: z.nullable(z.string()) }))),
});
export type Correction = z.infer<typeof Correction>;
