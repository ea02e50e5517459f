import * as z from 'zod/mini';
import { Language } from '../accounts/account';
import { Id, Time } from '../core/fields';

export const recordKinds = ['customers', 'sessions', 'nurses'] as const;

export const FileFormat = z.enum(['xlsx', 'csv']);
export type FileFormat = z.infer<typeof FileFormat>;

/** What left the company as a file. `work` is the monthly report. */
export const ExportFacts = z.object({
  kind: z.enum([...recordKinds, 'work', 'takings', 'transfers']),
  format: FileFormat,
  month: z.optional(z.string()),
});
export type ExportFacts = z.infer<typeof ExportFacts>;

export const PastExport = z.extend(ExportFacts, {
  id: Id,
  at: Time,
  /** Null once the coordinator's account is deleted. */
  actorName: z.nullable(z.string()),
});
export type PastExport = z.infer<typeof PastExport>;

/** Of a file's headers and words; the caller's own unless given. */
export const FileLanguage = z.optional(Language);
