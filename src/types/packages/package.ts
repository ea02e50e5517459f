import * as z from 'zod/mini';
import { ClockTime, Id, setOf, Weekday } from '../core/fields';
import { ServiceType } from '../sessions/service';
import { Duration } from '../sessions/session';

/** When a package's sessions usually take place. A single one may be moved away from it. */
export const Pattern = z.object({
  weekdays: setOf(Weekday).check(z.minLength(1)),
  time: ClockTime,
  durationMin: Duration,
});
export type Pattern = z.infer<typeof Pattern>;

/** One service's sessions, bought together. */
export const Package = z.object({
  id: Id,
  service: ServiceType,
  ...Pattern.shape,
  /** The sessions bought. An extension raises it; a make-up or a cancellation leaves it alone. */
  count: z.int(),
  /** In đồng, for all its sessions, with any used before an import; null if none has been set. */
  price: z.nullable(z.int()),
});
export type Package = z.infer<typeof Package>;
