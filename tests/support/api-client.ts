// Angular's packages are compiled as they load, so the compiler must come before them.
import '@angular/compiler';
import { HttpClient, HttpErrorResponse, HttpHeaders, HttpResponse } from '@angular/common/http';
import { defer } from 'rxjs';
import { ApiClient } from '#services/device/api/api-client';

const serverUrl = 'http://127.0.0.1';

/** Stands for the browser's XMLHttpRequest, and reports as Angular's backend for it does. */
async function send(fetch, request) {
  const { method, url, headers: asked, body } = request;
  const headers = Object.fromEntries(asked.keys().map((name) => [name, asked.get(name)]));
  let response;
  try {
    response = await fetch(url.replace(serverUrl, ''), { method, headers, body });
  } catch (error) {
    throw new HttpErrorResponse({ error, status: 0, url });
  }
  const content = await response.arrayBuffer();
  const head = {
    status: response.status,
    headers: new HttpHeaders(response.headers),
    url: response.url || url,
  };
  if (!response.ok) throw new HttpErrorResponse({ ...head, error: content });
  return new HttpResponse({ ...head, body: content });
}

/** The app's API client and Angular's `HttpClient`, over a test's `fetch`. */
export function apiOver(fetch, settings = {}) {
  const http = new HttpClient({ handle: (request) => defer(() => send(fetch, request)) });
  return new ApiClient({ http, serverUrl, token: () => undefined, ...settings });
}
