import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { type Problem, problemStatus } from '#types/core/problem';
import { isOutage } from '#services/server/core/outage';
import { Refusal } from '#services/server/core/refusal';
import { isUniqueViolation, MigratedPast } from '#services/server/database/errors';

/** Thrown by `context.revalidate` when the caller's copy is current. */
export class NotModified extends Error {}

function refusalOf(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isUniqueViolation(error)) return new Refusal('duplicate');
  if (error instanceof MigratedPast) return new Refusal('unavailable', { detail: error.message });
  if (isOutage(error)) return new Refusal('unavailable', { retryAfterSeconds: 5 });
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 415 || statusCode === 406) return new Refusal('unsupported_type');
  if (statusCode === 404) return new Refusal('not_found');
  return new Refusal(statusCode < 500 ? 'malformed' : 'internal');
}

/** Every failure leaves as one shape, and a fault's details stay in the log. */
export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof NotModified) return void reply.code(304).send();

  const { code, details } = refusalOf(error);
  const status = problemStatus[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const problem: Problem = { title: STATUS_CODES[status] ?? '', status, code, ...details };
  reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}
