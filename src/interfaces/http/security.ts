import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '#services/server/core/settings';

/** Where the Android and the iOS app are served from. */
const NATIVE_ORIGINS = ['https://localhost', 'capacitor://localhost'];

const FIREBASE_HOSTS = [
  'https://firebaseinstallations.googleapis.com',
  'https://fcmregistrations.googleapis.com',
];

export async function addSecurity(app: FastifyInstance, settings: Settings): Promise<void> {
  // Not through @fastify/helmet, which builds its middleware anew for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Angular and Ionic add their components' styles as elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: [
          "'self'",
          'blob:',
          'data:',
          ...(settings.FIREBASE_WEB_CONFIG ? FIREBASE_HOSTS : []),
        ],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(cors, {
    origin: NATIVE_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    allowedHeaders: [
      'authorization',
      'content-type',
      'idempotency-key',
      'if-none-match',
      'known-etag',
      'ngsw-bypass',
    ],
    exposedHeaders: ['content-disposition', 'date', 'etag', 'retry-after', 'x-request-id'],
    maxAge: 86_400,
  });
}
