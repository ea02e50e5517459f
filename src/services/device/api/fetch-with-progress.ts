import type { TransportSettings } from './transport';

/** `fetch`, or XMLHttpRequest where an upload's progress is wanted, which `fetch` cannot tell. */
export const fetchWithProgress: TransportSettings['fetch'] = (url, init, onProgress) => {
  if (!onProgress) return fetch(url, init);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(init.method ?? 'POST', url);
    new Headers(init.headers).forEach((value, name) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(total ? loaded / total : 0);
    request.onload = () => resolve(responseOf(request));
    request.onerror = request.onabort = () => reject(new TypeError('The upload failed.'));
    init.signal?.addEventListener('abort', () => request.abort());
    request.send(init.body as XMLHttpRequestBodyInit);
  });
};

function responseOf(request: XMLHttpRequest): Response {
  const headers = ['content-type', 'date'].map((name): [string, string] => [
    name,
    request.getResponseHeader(name) ?? '',
  ]);
  return new Response(request.responseText || null, { status: request.status, headers });
}
