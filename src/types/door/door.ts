import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, optionalText, Time, within } from '../core/fields';

/** Where a phone was, give or take `accuracyM`. */
export const Fix = z.object({
  lat: z.number().check(...within({ min: -90, max: 90 })),
  lng: z.number().check(...within({ min: -180, max: 180 })),
  accuracyM: z.number().check(...within(limits.accuracyM)),
});
export type Fix = z.infer<typeof Fix>;

/** What a nurse at the door leaves for the next one. What is left out stays as it is. */
export const Door = z.partial(
  z.object({
    pin: Fix,
    landmark: optionalText(limits.lineLength),
    /** The address as she saw it. If the family has moved since, the answer is `stale`. */
    address: z.string(),
  }),
);
export type Door = z.infer<typeof Door>;

export const ProposedPin = z.object({ ...Fix.shape, nurseId: Id, sessionId: Id, at: Time });
export type ProposedPin = z.infer<typeof ProposedPin>;
