import { Socket } from 'node:net';
import type { FastifyRequest } from 'fastify';
import type { Operation } from '#types/contract/operation';
import { limits } from '#shared/limits';
import { validate } from '#lib/core/validation';
import { invalid, Refusal } from '#services/server/core/refusal';
import type { Upload } from '#services/server/core/use-case';

/** A request's parts, checked against its operation. */
export async function readInput(operation: Operation, request: FastifyRequest): Promise<object> {
  const input: Record<string, unknown> = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = operation[part];
    if (!schema) continue;
    const result = validate(
      schema,
      part === 'query' ? filledIn(request.query) : (request[part] ?? {}),
    );
    if (result.errors)
      throw part === 'params' ? new Refusal('not_found') : new Refusal('invalid', result);
    input[part] = result.value;
  }
  if (operation.uploadBytes) input.file = await readUpload(request, operation.uploadBytes);
  return input;
}

/** `?q=&status=` asks for no filter. */
function filledIn(query: unknown): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

/** The size that a request says it has, or else the most that it may have. */
export function statedUploadBytes({ headers }: FastifyRequest, fileSize: number): number {
  const bytes = Number(headers['content-length'] ?? fileSize);
  // The margin is for the multipart framing around the file.
  if (bytes > fileSize + 10_000) throw new Refusal('too_large');
  return bytes;
}

async function readUpload(request: FastifyRequest, fileSize: number): Promise<Upload> {
  if (!request.isMultipart()) throw invalid('file', 'required');
  // A phone that has lost its signal would otherwise keep its room for minutes.
  const socket = request.raw.socket instanceof Socket ? request.raw.socket : undefined;
  socket?.setTimeout(limits.uploadSilenceSeconds * 1_000);
  try {
    const file = await request.file({
      limits: { fileSize, files: 1, fields: 10, fieldSize: 1_000 },
    });
    if (file) return { name: file.filename, bytes: await file.toBuffer() };
  } catch (error) {
    throw new Refusal(
      (error as { statusCode?: number }).statusCode === 413 ? 'too_large' : 'malformed',
    );
  } finally {
    socket?.setTimeout(0);
  }
  throw invalid('file', 'required');
}

export function readIdempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined || request.method === 'GET') return undefined;
  if (typeof key !== 'string' || !/^[ -~]{1,200}$/.test(key))
    throw invalid('Idempotency-Key', 'invalid');
  return key;
}
