import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { apiRoot } from '#types/contract/operation';
import { limits } from '#shared/limits';
import type { Services } from '#services/server/core/context';
import { Refusal } from '#services/server/core/refusal';
import { warnOfUntrustedProxy } from './caller';
import { openApiDocument } from './openapi';
import { sendProblem } from './problems';
import { addRoutes } from './routes';
import { addSecurity } from './security';
import { addWebApp } from './web-app';

/** The API and, given the folder of its build, the web app. */
export async function createServer(
  services: Services,
  appFolder?: string,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: services.settings.TRUST_PROXY ?? false,
    bodyLimit: limits.jsonBytes,
    requestTimeout: 300_000,
    // Requests that arrive during a shutdown are still answered, in the contract's shapes.
    return503OnClosing: false,
    frameworkErrors: sendProblem,
  });
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(new Refusal('not_found'), request, reply));
  acceptOnlyJsonOrNothing(app);
  traceRequests(app, services);
  if (!services.settings.TRUST_PROXY) warnOfUntrustedProxy(app);

  await addSecurity(app, services.settings);
  await app.register(multipart);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 4 },
  });

  addRoutes(app, services);
  let openApi: object | undefined;
  app.get(`${apiRoot}/openapi.json`, () => (openApi ??= openApiDocument()));
  if (appFolder) await addWebApp(app, appFolder);
  return app;
}

/** Many clients name a content type even when they send no body, which Fastify would refuse. */
function acceptOnlyJsonOrNothing(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done)),
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : new Refusal('unsupported_type')),
  );
}

function traceRequests(app: FastifyInstance, { clock }: Services): void {
  app.addHook('onRequest', (request, reply, done) => {
    // Phones correct their clocks by the date.
    reply.header('x-request-id', request.id).header('date', new Date(clock()).toUTCString());
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The operation's name, never the address: a search's query holds a name or a phone.
    const { operation } = request.routeOptions.config;
    const entry = { operation, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log[operation && reply.statusCode !== 304 ? 'info' : 'debug'](entry, 'request');
    done();
  });
}
