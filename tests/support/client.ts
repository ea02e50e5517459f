import { isDeepStrictEqual } from 'node:util';
import * as contract from '#types/contract/index';
import { apiRoot } from '#types/contract/operation';
import { Problem } from '#types/core/problem';

export function urlOf(name, { params = {}, query = {} } = {}) {
  const path = contract[name].path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key]));
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  return apiRoot + path + (search.size > 0 ? `?${search}` : '');
}

/** Every answer in every test must be exactly what the contract says: no field less, none more. */
function holdToContract(name, status, body) {
  const schema = status >= 400 ? Problem : contract[name].response;
  const result = schema.safeParse(body);
  if (!result.success) throw new Error(`${name} broke the contract: ${result.error.message}`);
  if (!isDeepStrictEqual(result.data, body))
    throw new Error(
      `${name} answered with fields that the contract lacks: ${JSON.stringify(body)}`,
    );
}

/**
 * One person's view of the API, over any `fetch`. `call` gives the answer and throws on a refusal;
 * `attempt` gives `{ status, body, headers, ms }` whatever happens. Both take an operation's name and
 * `{ params, query, body, file, key, headers }`, where `file` is bytes or a `File`.
 */
export function clientFor(fetchPath, token) {
  async function attempt(name, request = {}) {
    const { body, file, key } = request;
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(key && { 'idempotency-key': key }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...request.headers,
    };
    let payload = JSON.stringify(body);
    if (file !== undefined) {
      payload = new FormData();
      payload.set('file', file instanceof File ? file : new File([file], 'upload'));
    }
    const sentAt = performance.now();
    const response = await fetchPath(urlOf(name, request), {
      method: contract[name].method,
      headers,
      body: payload,
    });

    const bytes = Buffer.from(await response.arrayBuffer());
    const facts = {
      status: response.status,
      headers: response.headers,
      ms: performance.now() - sentAt,
    };
    const isJson =
      /json/.test(response.headers.get('content-type')) &&
      !response.headers.has('content-disposition');
    if (bytes.length === 0 || !isJson)
      return { ...facts, body: bytes.length > 0 ? bytes : undefined };
    const answer = JSON.parse(bytes.toString());
    holdToContract(name, response.status, answer);
    return { ...facts, body: answer };
  }

  async function call(name, request) {
    const { status, body } = await attempt(name, request);
    if (status >= 400) throw new Error(`${name} answered ${JSON.stringify(body)}`);
    return body;
  }
  return { token, call, attempt };
}
