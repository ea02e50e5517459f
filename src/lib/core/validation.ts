import type * as z from 'zod/mini';
import { type FieldCode, fieldCodes, type FieldError } from '#types/core/problem';

export type Validated<Value> = { value: Value; errors?: undefined } | { errors: FieldError[] };

const MAX_ERRORS = 100;

/** Checks input for a form or for the server, with one error for each bad field. */
export function validate<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
): Validated<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };

  const codes = new Map<string, FieldCode>();
  for (const issue of result.error.issues.slice(0, MAX_ERRORS)) {
    const field = issue.path.join('.');
    if (!codes.has(field)) codes.set(field, codeOf(issue));
  }
  return { errors: [...codes].map(([field, code]) => ({ field, code })) };
}

function codeOf(issue: z.core.$ZodIssue): FieldCode {
  const named = fieldCodes.find((code) => code === issue.message);
  if (named) return named;
  if (issue.input == null || issue.input === '') return 'required';
  if (issue.code === 'too_small') return issue.origin === 'array' ? 'required' : 'out_of_range';
  if (issue.code !== 'too_big') return 'invalid';
  if (issue.origin === 'string') return 'too_long';
  return issue.origin === 'array' ? 'too_many' : 'out_of_range';
}
