import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Operation } from '#types/contract/operation';
import { Download } from '#services/server/core/use-case';
import { trimmerOf } from './contract-fields';
import { NotModified } from './problems';

/** Gives the answer an ETag, and ends the request with 304 if the caller has it already. */
export function revalidate(reply: FastifyReply, tag: string): void {
  const etag = `W/"${tag}"`;
  reply.header('etag', etag);
  const { headers } = reply.request;
  if ((headers['if-none-match'] ?? headers['known-etag']) === etag) throw new NotModified();
}

/** Makes the function that sends one operation's answers. */
export function answerSender(
  operation: Operation,
): (reply: FastifyReply, answer: unknown) => FastifyReply {
  const trim = operation.response && trimmerOf(operation.response);
  return (reply, answer) => {
    if (answer instanceof Download) return sendDownload(reply, answer);
    if (answer === undefined || !trim)
      return reply.code(operation.status === 202 ? 202 : 204).send();

    const body = Buffer.from(JSON.stringify(trim(answer)));
    if (operation.method === 'GET' && !reply.hasHeader('etag'))
      revalidate(reply, hash('sha1', body, 'base64url'));
    return reply
      .code(operation.status ?? 200)
      .type('application/json; charset=utf-8')
      .send(body);
  };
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
