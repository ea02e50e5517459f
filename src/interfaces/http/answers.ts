import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { Download } from '#services/server/core/use-case';
import type { Operation } from '#types/contract/operation';
import { NotModified } from './problems';

/** Gives the answer an ETag, and ends the request with 304 if the caller has it already. */
export function revalidate(reply: FastifyReply, tag: string): void {
  const etag = `W/"${tag}"`;
  reply.header('etag', etag);
  if (reply.request.headers['if-none-match'] === etag) throw new NotModified();
}

export function sendAnswer(
  reply: FastifyReply,
  operation: Operation,
  answer: unknown,
): FastifyReply {
  if (answer === undefined) return reply.code(operation.status === 202 ? 202 : 204).send();
  if (answer instanceof Download) return sendDownload(reply, answer);

  const body = Buffer.from(JSON.stringify(answer));
  if (operation.method === 'GET' && !reply.hasHeader('etag'))
    revalidate(reply, hash('sha1', body, 'base64url'));
  return reply
    .code(operation.status ?? 200)
    .type('application/json; charset=utf-8')
    .send(body);
}

function sendDownload(
  reply: FastifyReply,
  { contentType, body, fileName }: Download,
): FastifyReply {
  if (fileName)
    reply.header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]/g, '_')}"`,
    );
  return reply.type(contentType).send(body);
}
