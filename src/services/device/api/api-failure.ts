import type { Problem, ProblemCode } from '#types/core/problem';

/**
 * - `refused`: the server read the request and said no; repeating it will not help.
 * - `try_later`: a timeout, a 5xx, a 429, or an answer that is not the server's (a captive portal).
 * - `cut_off`: an upload got no answer, though the server answers small requests.
 * - `offline`: nothing answered.
 */
export type FailureKind = 'refused' | 'try_later' | 'cut_off' | 'offline';

export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    /** Present whenever the server itself answered, so always with `refused`. */
    readonly problem?: Problem,
  ) {
    super(problem?.code ?? kind);
    this.name = 'ApiFailure';
  }

  get code(): ProblemCode | undefined {
    return this.problem?.code;
  }
}

/** The server's problem code, if the error is one of its answers. */
export function problemCodeOf(error: unknown): ProblemCode | undefined {
  return error instanceof ApiFailure ? error.code : undefined;
}

export function isCutOff(error: unknown): error is ApiFailure {
  return error instanceof ApiFailure && error.kind === 'cut_off';
}

export function isRefusal(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind === 'refused';
}
