import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, requiredText } from '../core/fields';
import { BabyOutcome, Outcome, OutcomeInput } from './outcome';

const SeenBaby = z.partial(z.extend(BabyOutcome, { babyId: z.nullable(Id) }));

const SeenOutcome = z.partial(
  z.extend(Outcome, {
    ...SeenBaby.shape,
    otherBabies: z.array(SeenBaby),
    missedReason: z.nullable(z.string()),
  }),
);
export type SeenOutcome = z.infer<typeof SeenOutcome>;

/** New values for a report. Fields that are left out keep theirs. */
export const Correction = z.object({
  ...OutcomeInput.shape,
  /** For a missed session, which has no outcome. */
  missedReason: z.optional(requiredText(limits.notesLength)),
  reason: requiredText(limits.lineLength),
  /** The report as the sender saw it. If it has been corrected since, the answer is `stale`. */
  seen: z.optional(SeenOutcome),
});
export type Correction = z.infer<typeof Correction>;
