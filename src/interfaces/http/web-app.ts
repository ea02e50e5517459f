import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The build puts a hash of the content in these names, so they never go stale. */
const HASHED = /-[\w-]{8}\.(?:js|css)(?:\.br)?$/;

/** Serves the built app. Any address that is not a file is one of its screens. */
export async function addWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(files, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.get('/*', (request, reply) => {
    const isScreen = !/^\/api\/|^[^?]*\.\w+(?:\?|$)/.test(request.url);
    return isScreen ? reply.sendFile('index.html') : reply.callNotFound();
  });
}
