import * as z from 'zod/mini';
import { Clash } from '../booking/fit';

/** Every way that the server says no, with its HTTP status. */
export const problemStatus = {
  malformed: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  inactive: 403,
  registration_closed: 403,
  not_found: 404,
  taken: 409,
  overlap: 409,
  blocked: 409,
  too_early: 409,
  wrong_status: 409,
  stale: 409,
  duplicate: 409,
  last_coordinator: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  key_reused: 422,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof problemStatus;

/** What can be wrong with one field. */
export const fieldCodes = [
  'required',
  'invalid',
  'too_long',
  'too_many',
  'out_of_range',
  'phone',
  'mobile_phone',
  'password_short',
  'wrong_password',
  'consent',
  'district',
  'district_not_served',
  'ward',
  'coordinates',
  'unknown_nurse',
  'inactive_nurse',
  'range_order',
  'range_too_long',
  'in_future',
  'in_past',
  'not_a_number',
  'use_grams',
  'amount',
  'over_credit',
  'bank_account',
  'outcome_required',
  'pressure_order',
  'unconfirmed',
  'unknown_baby',
  'baby_repeated',
  'baby_moved',
  'before_start',
  'under_age',
  'experience',
  'honesty',
  'kit_required',
  'photo_not_yours',
  'not_an_image',
  'image_format',
  'image_damaged',
  'image_too_large',
  'spreadsheet_format',
  'spreadsheet_damaged',
] as const;
export type FieldCode = (typeof fieldCodes)[number];

export const FieldError = z.object({
  /** A path with dots, such as `sessions.2.startAt`. */
  field: z.string(),
  code: z.enum(fieldCodes),
});
export type FieldError = z.infer<typeof FieldError>;

export const SignOutCause = z.enum(['password_changed', 'by_office', 'unused']);
export type SignOutCause = z.infer<typeof SignOutCause>;

/** An RFC 9457 problem document. */
export const Problem = z.object({
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(problemStatus) as ProblemCode[]),
  /** For whoever runs the server, in English. */
  detail: z.optional(z.string()),
  errors: z.optional(z.array(FieldError)),
  clashes: z.optional(z.array(Clash)),
  /** With `stale`, where a request names several records: those that changed. */
  staleIds: z.optional(z.array(z.string())),
  /** With `unauthenticated`, if the server knows why the token ended. */
  signOutCause: z.optional(SignOutCause),
  retryAfterSeconds: z.optional(z.int()),
});
export type Problem = z.infer<typeof Problem>;

export type ProblemDetails = Omit<Problem, 'title' | 'status' | 'code'>;
