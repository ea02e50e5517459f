import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Day, Id, requiredText, Time } from '../core/fields';

/** The office's own note on a customer or a nurse. No nurse ever receives it. */
export const LogEntry = z.object({
  id: Id,
  text: z.string(),
  /** Null once the author's account is deleted. */
  authorName: z.nullable(z.string()),
  createdAt: Time,
  followUpOn: z.nullable(Day),
  followedUpAt: z.nullable(Time),
});
export type LogEntry = z.infer<typeof LogEntry>;

export const NewLogEntry = z.object({
  text: requiredText(limits.notesLength),
  followUpOn: z.optional(z.nullable(Day)),
});
export type NewLogEntry = z.infer<typeof NewLogEntry>;

/** A new day opens the follow-up again. */
export const FollowUpChanges = z.partial(z.object({ followUpOn: Day, done: z.boolean() }));

export const LogSubject = z.object({ kind: z.enum(['customer', 'nurse']), id: Id });
export type LogSubject = z.infer<typeof LogSubject>;
