import {
  type HttpClient,
  HttpErrorResponse,
  HttpEventType,
  type HttpResponse,
} from '@angular/common/http';
import { catchError, filter, firstValueFrom, type Observable, of, tap, timeout } from 'rxjs';
import { getCompany } from '#types/contract/company';
import { apiRoot } from '#types/contract/operation';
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
  http: HttpClient;
  /** The server's origin. */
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

/** An HTTP answer of any status. */
export interface Answer extends Pick<HttpResponse<unknown>, 'status' | 'headers' | 'url'> {
  body: ArrayBuffer | null;
}

/** Sends one request and reads its answer. Every way that it can fail becomes an `ApiFailure`. */
export async function exchange<Result>(
  settings: TransportSettings,
  request: Exchange,
  read: (answer: Answer) => Result,
): Promise<Result> {
  const token = request.token ?? settings.token();
  const url = new URL(settings.serverUrl + request.path).href;
  try {
    const answer = await firstValueFrom(answerTo(settings.http, url, { ...request, token }));
    if (answer.status === 0) throw await explainSilence(settings, request);
    const problem = problemIn(answer, url);
    settings.onAnswer?.(Date.parse(answer.headers.get('date') ?? '') || null);
    if (problem) throw failureFor(problem);
    return read(answer);
  } catch (error) {
    const failure = error instanceof ApiFailure ? error : new ApiFailure('try_later');
    settings.onFailure?.(failure, token);
    throw failure;
  }
}

export function jsonIn<Value>({ status, body }: Answer): Value {
  const text = body ? new TextDecoder().decode(body) : '';
  return (!text && [202, 204].includes(status) ? undefined : JSON.parse(text)) as Value;
}

/**
 * The server marks its answers `no-store`, which keeps health data out of the browser's cache.
 * Asking for that here too would make Chromium repeat the phone app's preflight on every call.
 */
function answerTo(http: HttpClient, url: string, request: Exchange): Observable<Answer> {
  const { method, body, onProgress, timeoutMs = TIMEOUT_MS } = request;
  const events = http.request(method, url, {
    body,
    headers: headersOf(request),
    observe: 'events',
    responseType: 'arraybuffer',
    reportProgress: onProgress !== undefined,
  });
  return events.pipe(
    tap((event) => {
      if (event.type === HttpEventType.UploadProgress)
        onProgress?.(event.total ? event.loaded / event.total : 0);
    }),
    filter((event) => event.type === HttpEventType.Response),
    catchError((error: unknown) => {
      if (!(error instanceof HttpErrorResponse)) throw error;
      const { status, headers, url } = error;
      return of({ status, headers, url, body: error.error as ArrayBuffer | null });
    }),
    timeout(timeoutMs),
  );
}

function headersOf({ token, body, idempotencyKey, etag }: Exchange): Record<string, string> {
  return {
    // Offline, Angular's service worker would turn a failed request into a 504.
    'ngsw-bypass': 'true',
    ...(token && { authorization: `Bearer ${token}` }),
    ...(typeof body === 'string' && { 'content-type': 'application/json' }),
    ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    // Not If-None-Match, which also makes Chromium repeat the preflight.
    ...(etag && { 'known-etag': etag }),
  };
}

/**
 * A proxy's 413 has no CORS headers, or closes the connection, so the app sees only a network
 * error. A small request tells that apart from being offline.
 */
async function explainSilence(
  settings: TransportSettings,
  { body }: Exchange,
): Promise<ApiFailure> {
  if (!(body instanceof FormData)) return new ApiFailure('offline');
  const probe = { method: getCompany.method, path: apiRoot + getCompany.path };
  return exchange(settings, probe, jsonIn).then(
    () => new ApiFailure('cut_off'),
    () => new ApiFailure('offline'),
  );
}

/** Throws if the answer is not the server's own: a portal's or a proxy's page proves nothing. */
function problemIn(answer: Answer, askedUrl: string): Problem | undefined {
  const { status, headers, url } = answer;
  // A proxy may refuse a large body before the server sees it, and would do so every time.
  if (status === 413) return { title: 'Too large', status, code: 'too_large' };
  if (url !== askedUrl || headers.get('content-type')?.includes('html'))
    throw new ApiFailure('try_later');
  if (status < 300 || status === 304) return undefined;

  const problem = jsonIn<Problem>(answer);
  if (typeof problem.code !== 'string') throw new ApiFailure('try_later');
  return { ...problem, status };
}

function failureFor(problem: Problem): ApiFailure {
  const passing = problem.status >= 500 || problem.status === 429;
  return new ApiFailure(passing ? 'try_later' : 'refused', problem);
}
