import {
  apiRoot,
  type Operation,
  type RequestOf,
  type ResponseOf,
} from '#types/contract/operation';
import type { Page } from '#types/core/paging';
import { limits } from '#shared/limits';
import {
  type Answer,
  type CallOptions,
  exchange,
  type Exchange,
  jsonIn,
  type TransportSettings,
} from './transport';

const FILE_TIMEOUT_MS = 180_000;

/** The request may be left out when nothing in it is required. */
type Arguments<Op extends Operation> =
  object extends RequestOf<Op>
    ? [request?: RequestOf<Op>, options?: CallOptions]
    : [request: RequestOf<Op>, options?: CallOptions];

type ItemOf<Op extends Operation> = ResponseOf<Op> extends Page<infer Item> ? Item : never;

type Parameters = Record<string, string | number | boolean | null | undefined>;

interface AnyRequest {
  params?: Parameters;
  query?: Parameters;
  body?: unknown;
}

export interface Tagged<Value> {
  value: Value;
  etag: string | null;
}

/** Calls the contract's operations. It needs no injector, so it also runs in Node. */
export class ApiClient {
  constructor(private readonly settings: TransportSettings) {}

  call<Op extends Operation>(
    operation: Op,
    ...[request, options]: Arguments<Op>
  ): Promise<ResponseOf<Op>> {
    return this.send({ ...describe(operation, request), ...options }, jsonIn<ResponseOf<Op>>);
  }

  /** Null if the answer is still the one that `etag` names. */
  callIfChanged<Op extends Operation>(
    operation: Op,
    etag: string | null | undefined,
    ...[request, options]: Arguments<Op>
  ): Promise<Tagged<ResponseOf<Op>> | null> {
    return this.send({ ...describe(operation, request), ...options, etag }, (answer) =>
      answer.status === 304
        ? null
        : { value: jsonIn<ResponseOf<Op>>(answer), etag: answer.headers.get('etag') },
    );
  }

  /** Every item of a paged list. */
  async all<Op extends Operation>(
    operation: Op,
    ...[request, options]: Arguments<Op>
  ): Promise<ItemOf<Op>[]> {
    const { params, query } = (request ?? {}) as AnyRequest;
    const items: ItemOf<Op>[] = [];
    let cursor: string | null = null;
    do {
      const pageRequest = { params, query: { limit: limits.pageSize.max, ...query, cursor } };
      const page: Page<ItemOf<Op>> = await this.send(
        { ...describe(operation, pageRequest), ...options },
        jsonIn<Page<ItemOf<Op>>>,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  upload<Op extends Operation>(
    operation: Op,
    file: Blob,
    ...[request, options]: Arguments<Op>
  ): Promise<ResponseOf<Op>> {
    return this.send(
      { ...describeUpload(operation, file, request), ...options },
      jsonIn<ResponseOf<Op>>,
    );
  }

  /** An upload whose answer is a file. */
  exchangeFile<Op extends Operation>(
    operation: Op,
    file: Blob,
    ...[request, options]: Arguments<Op>
  ): Promise<File> {
    return this.send({ ...describeUpload(operation, file, request), ...options }, fileIn);
  }

  /** The answer as a file, under the name that the server gave it. */
  download<Op extends Operation>(
    operation: Op,
    ...[request, options]: Arguments<Op>
  ): Promise<File> {
    return this.send(
      { ...describe(operation, request), timeoutMs: FILE_TIMEOUT_MS, ...options },
      fileIn,
    );
  }

  /** A file by its path from the server's root, such as a record's `photoUrl`. */
  downloadPath(path: string, options?: CallOptions): Promise<File> {
    // The token goes with the request, so the path must not be able to name another host.
    if (!path.startsWith(`${apiRoot}/`)) return Promise.reject(new RangeError('Not an API path.'));
    return this.send({ method: 'GET', path, timeoutMs: FILE_TIMEOUT_MS, ...options }, fileIn);
  }

  private send<Result>(request: Exchange, read: (answer: Answer) => Result): Promise<Result> {
    return exchange(this.settings, request, read);
  }
}

function describe({ method, path }: Operation, request: object = {}): Exchange {
  const { params = {}, query = {}, body } = request as AnyRequest;
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value != null && value !== '')
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return {
    method,
    path: `${apiRoot}${filled}${search && `?${search}`}`,
    body: JSON.stringify(body),
  };
}

function describeUpload(operation: Operation, file: Blob, request?: object): Exchange {
  const body = new FormData();
  body.append('file', file);
  return { ...describe(operation, request), body, timeoutMs: FILE_TIMEOUT_MS };
}

function fileIn({ body, headers }: Answer): File {
  const name = /filename="([^"]+)"/.exec(headers.get('content-disposition') ?? '')?.[1];
  return new File([body ?? ''], name ?? 'download', { type: headers.get('content-type') ?? '' });
}
