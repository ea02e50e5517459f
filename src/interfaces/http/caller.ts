import { isIPv6 } from 'node:net';
import type { FastifyInstance } from 'fastify';
import ipaddr from 'ipaddr.js';

const NETWORK_PARTS = 4;

/** Who is calling, for rate limits. On IPv6 one subscriber has a whole /64 to choose from. */
export function networkOf(ip: string): string {
  if (!isIPv6(ip)) return ip;
  const address = ipaddr.process(ip.replace(/%.*/, ''));
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, NETWORK_PARTS).join(':')
    : address.toString();
}

/** For a server with no `TRUST_PROXY`. It says so once. */
export function warnOfUntrustedProxy(app: FastifyInstance): void {
  let warned = false;
  app.addHook('onRequest', ({ headers, log }, _reply, done) => {
    if (!warned && (headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip'])) {
      warned = true;
      log.warn(
        'a request came through a proxy, but TRUST_PROXY is not set: all callers share one limit on sign-ins',
      );
    }
    done();
  });
}
