import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import {
  AnyPhone,
  blankable,
  Day,
  Id,
  Name,
  requiredText,
  SeenVersion,
  Time,
} from '../core/fields';

export const enquirySources = [
  'referral',
  'facebook',
  'zalo',
  'website',
  'hospital',
  'returning',
  'other',
] as const;
export const EnquirySource = z.enum(enquirySources);
export type EnquirySource = z.infer<typeof EnquirySource>;

/** Someone who has asked about the company's care, and has booked nothing yet. */
export const Enquiry = z.object({
  id: Id,
  motherName: z.string(),
  phone: z.string(),
  dueDate: z.nullable(Day),
  source: z.nullable(EnquirySource),
  callBackOn: z.nullable(Day),
  /** For the office alone. */
  note: z.string(),
  closedAt: z.nullable(Time),
  closeReason: z.nullable(z.string()),
  createdAt: Time,
  version: z.int(),
});
export type Enquiry = z.infer<typeof Enquiry>;

export const NewEnquiry = z.object({
  motherName: Name,
  phone: AnyPhone,
  dueDate: z.optional(z.nullable(Day)),
  source: z.optional(z.nullable(EnquirySource)),
  callBackOn: z.optional(z.nullable(Day)),
  note: z.optional(blankable(limits.notesLength)),
});
export type NewEnquiry = z.infer<typeof NewEnquiry>;

export const EnquiryChanges = z.extend(z.partial(NewEnquiry), { version: SeenVersion });

export const EnquiryClosing = z.object({ reason: requiredText(limits.lineLength) });
