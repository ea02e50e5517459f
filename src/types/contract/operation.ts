import type * as z from 'zod/mini';
import type { Role } from '../accounts/account';

export const apiRoot = '/api/v1';

/** One thing that the API does. Routes, role checks, validation, OpenAPI and clients derive from it. */
export interface Operation {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `apiRoot`, with `:name` for each of `params`. */
  path: string;
  roles: 'public' | readonly Role[];
  /** Of the coordinators, only an owner may call it. */
  ownersOnly?: true;
  /** A deactivated nurse may call it, whatever `roles` says. */
  openToInactive?: true;
  params?: z.ZodMiniType;
  query?: z.ZodMiniType;
  /** A request without a body counts as `{}`. */
  body?: z.ZodMiniType;
  /** The request is multipart, with one `file` of at most this many bytes. */
  uploadBytes?: number;
  /** 200 unless given, or 204 when there is no `response`. */
  status?: 201 | 202;
  response?: z.ZodMiniType;
  /** The answer may be a file, in place of `response`. */
  download?: true;
}

export function operation<const Definition extends Operation>(definition: Definition): Definition {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RequestOf<Op extends Operation> = {
  [Key in Part & keyof Op as object extends z.input<Op[Key]> ? never : Key]: z.input<Op[Key]>;
} & {
  [Key in Part & keyof Op]?: z.input<Op[Key]>;
};

/** What the server's use case receives, once validated. */
export type InputOf<Op extends Operation> = { [Key in Part & keyof Op]: z.output<Op[Key]> };

export type ResponseOf<Op extends Operation> = Op extends { response: infer Schema }
  ? z.output<Schema>
  : void;
