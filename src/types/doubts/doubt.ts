import * as z from 'zod/mini';

export const doubts = ['too_short', 'before_start', 'two_at_once', 'far', 'clock'] as const;
/** Something unlikely in a completed session's record. It accuses nobody, and blocks nothing. */
export const Doubt = z.enum(doubts);
export type Doubt = z.infer<typeof Doubt>;

export const locatedTaps = ['start', 'complete'] as const;
export const LocatedTap = z.enum(locatedTaps);
export type LocatedTap = z.infer<typeof LocatedTap>;

/** All that is kept of a location fix: how far from the door it was. */
export const Distance = z.object({ distanceM: z.int(), accuracyM: z.int() });
export type Distance = z.infer<typeof Distance>;

export const Distances = z.partial(z.object({ start: Distance, complete: Distance }));
export type Distances = z.infer<typeof Distances>;
