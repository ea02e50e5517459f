import type { FieldCode, FieldError, ProblemCode, ProblemDetails } from '#types/core/problem';

/** The server's "no". It rolls the transaction back and is answered as a problem document. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
  }
}

export function invalid(field: string, code: FieldCode): Refusal {
  return new Refusal('invalid', { errors: [{ field, code }] });
}

export function refuseIfInvalid(errors: FieldError[]): void {
  if (errors.length > 0) throw new Refusal('invalid', { errors });
}

/** A record that the caller may not see gets the same answer as one that does not exist. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new Refusal('not_found');
  return value;
}

export function refuseIfStale(seenVersion: number | undefined, record: { version: number }): void {
  if (seenVersion !== undefined && seenVersion !== record.version) throw new Refusal('stale');
}
