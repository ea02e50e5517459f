import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';
import { HistoryAction, HistoryDetails } from '../core/history';

/** Who did what and when, with the names needed to put it into words. */
export const HistoryEntry = z.object({
  id: Id,
  at: Time,
  action: HistoryAction,
  /** Null for the server's own doing, and empty for a deleted account. */
  actorName: z.nullable(z.string()),
  details: HistoryDetails,
  /** The nurses whom the details name, by id. */
  nurseNames: z.record(z.string(), z.string()),
});
export type HistoryEntry = z.infer<typeof HistoryEntry>;
