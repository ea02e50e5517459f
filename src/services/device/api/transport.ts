import type { Problem } from '#types/core/problem';
import { ApiFailure } from './api-failure';

const TIMEOUT_MS = 30_000;

export interface CallOptions {
  idempotencyKey?: string;
  /** Sends as this token's account, whoever is signed in by then. */
  token?: string;
  timeoutMs?: number;
  /** The share of an upload that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface TransportSettings {
  fetch: (
    url: string,
    init: RequestInit,
    onProgress?: CallOptions['onProgress'],
  ) => Promise<Response>;
  /** Empty where the server also serves the app. */
  serverUrl: string;
  token: () => string | undefined;
  /** The server itself answered, at this time by its own clock. */
  onAnswer?: (serverTime: number | null) => void;
  onFailure?: (failure: ApiFailure, token: string | undefined) => void;
}

export interface Exchange extends CallOptions {
  method: string;
  /** From the server's root. */
  path: string;
  body?: string | FormData;
  etag?: string | null;
}

/** Sends one request and reads its answer. Every way that it can fail becomes an `ApiFailure`. */
export async function exchange<Result>(
  settings: TransportSettings,
  request: Exchange,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const { method, path, body, token = settings.token(), timeoutMs = TIMEOUT_MS } = request;
  const signal = AbortSignal.timeout(timeoutMs);
  const headers = headersOf(request, token);
  // Answers hold health data, which must not outlive a sign-out in the browser's cache.
  const init: RequestInit = { method, headers, body, signal, cache: 'no-store' };
  let response: Response | undefined;
  try {
    response = await settings.fetch(settings.serverUrl + path, init, request.onProgress);
    const problem = await problemIn(response);
    settings.onAnswer?.(Date.parse(response.headers.get('date') ?? '') || null);
    if (problem) throw failureFor(problem);
    return await read(response);
  } catch (error) {
    const kind = response || signal.aborted ? 'try_later' : 'offline';
    const failure = error instanceof ApiFailure ? error : new ApiFailure(kind);
    settings.onFailure?.(failure, token);
    throw failure;
  }
}

function headersOf(request: Exchange, token: string | undefined): Record<string, string> {
  return {
    // Offline, Angular's service worker would turn a failed request into a 504.
    'ngsw-bypass': 'true',
    ...(token && { authorization: `Bearer ${token}` }),
    ...(typeof request.body === 'string' && { 'content-type': 'application/json' }),
    ...(request.idempotencyKey && { 'idempotency-key': request.idempotencyKey }),
    ...(request.etag && { 'if-none-match': request.etag }),
  };
}

/** Throws if the answer is not the server's own: a portal's or a proxy's page proves nothing. */
async function problemIn(response: Response): Promise<Problem | undefined> {
  const { ok, redirected, status, headers } = response;
  // A proxy may refuse a large body before the server sees it, and would do so every time.
  if (status === 413) return { title: 'Too large', status, code: 'too_large' };
  if (redirected || headers.get('content-type')?.includes('html'))
    throw new ApiFailure('try_later');
  if (ok || status === 304) return undefined;

  const problem = (await response.json()) as Problem;
  if (typeof problem.code !== 'string') throw new ApiFailure('try_later');
  return { ...problem, status };
}

function failureFor(problem: Problem): ApiFailure {
  const passing = problem.status >= 500 || problem.status === 429;
  return new ApiFailure(passing ? 'try_later' : 'refused', problem);
}
