import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as contract from '#types/contract/index';
import { apiRoot, type Operation } from '#types/contract/operation';
import { whyBarred } from '#services/server/accounts/access';
import { RequestMeter } from '#services/server/accounts/request-meter';
import { authenticator } from '#services/server/accounts/tokens';
import type { Actor, Context, Services } from '#services/server/core/context';
import { findEarlierResult } from '#services/server/core/idempotency';
import { Refusal } from '#services/server/core/refusal';
import type { OperationName } from '#services/server/core/use-case';
import { useCases } from '#services/server/use-cases';
import { answerSender, revalidate } from './answers';
import { networkOf } from './caller';
import { readIdempotencyKey, readInput, statedUploadBytes } from './input';
import { UploadRoom } from './upload-room';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before the body is read, on every operation that is not public. */
    actor: Actor;
  }
  interface FastifyContextConfig {
    operation?: OperationName;
  }
}

/** One route for each operation of the contract; there are no others under the API's root. */
export function addRoutes(app: FastifyInstance, services: Services): void {
  const authenticate = authenticator(services.db);
  const meter = new RequestMeter();
  const uploads = new UploadRoom();
  app.decorateRequest('actor');

  async function admit(
    name: OperationName,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('unauthenticated');
    const work = { db: services.db, now: services.clock() };
    const actor = (request.actor = await authenticate(token, work.now));
    await meter.count(work, actor.id);

    const barred = whyBarred(contract[name], actor);
    if (!barred) return;
    // A write that succeeded before her deactivation still counts as done when a nurse's phone repeats it.
    const key = readIdempotencyKey(request);
    if (!key || !(await findEarlierResult(work.db, { userId: actor.id, key, operation: name })))
      throw new Refusal(barred);
    await reply.code(204).send();
  }

  for (const [name, operation] of Object.entries(contract) as [OperationName, Operation][]) {
    const run = useCases[name] as (context: Context, input: object) => Promise<unknown>;
    const sendAnswer = answerSender(operation);
    const respond = async (request: FastifyRequest, reply: FastifyReply): Promise<unknown> => {
      const input = await readInput(operation, request);
      return run(contextOf(services, request, reply), input);
    };
    const { uploadBytes } = operation;
    app.route({
      method: operation.method,
      url: apiRoot + operation.path,
      config: { operation: name },
      onRequest:
        operation.roles === 'public' ? [] : [(request, reply) => admit(name, request, reply)],
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const answer = uploadBytes
          ? uploads.keep(request.actor, statedUploadBytes(request, uploadBytes), () =>
              respond(request, reply),
            )
          : respond(request, reply);
        return sendAnswer(reply, await answer);
      },
    });
  }
}

function contextOf(services: Services, request: FastifyRequest, reply: FastifyReply): Context {
  return {
    services,
    db: services.db,
    now: services.clock(),
    actor: request.actor,
    address: networkOf(request.ip),
    idempotencyKey: readIdempotencyKey(request),
    revalidate: (tag) => revalidate(reply, tag),
  };
}
