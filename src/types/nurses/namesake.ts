import * as z from 'zod/mini';
import { Id } from '../core/fields';

/** A nurse who is called the same as a colleague, with the names that tell her apart. */
export const Namesake = z.object({
  id: Id,
  fullName: z.string(),
  /** "Trần Mai", where "Mai" would do for two. */
  shortLabel: z.string(),
  /** Her full name, and the end of her phone number if a colleague has the same one. */
  fullLabel: z.string(),
});
export type Namesake = z.infer<typeof Namesake>;
