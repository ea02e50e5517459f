import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import type { Messaging, TokenMessage } from 'firebase-admin/messaging';
import type { OutgoingPush, PushSender } from '../core/push-sender';

const SILENCE_MS = 15_000;

const lastingFailures: Record<string, 'unregistered' | 'refused'> = {
  'messaging/registration-token-not-registered': 'unregistered',
  'messaging/invalid-argument': 'refused',
};

/** Firebase's library is large, so it is loaded with the first push. */
export function fcmSender(
  keyFile: string,
  agent = new Agent({ keepAlive: true, timeout: SILENCE_MS }),
): PushSender {
  closeSilentSockets(agent);
  let messaging: Promise<Messaging> | undefined;
  return async (push) => {
    try {
      // Not `sendEach`, whose HTTP/2 session ignores the agent.
      await (await (messaging ??= connect(keyFile, agent))).send(messageOf(push));
      return { outcome: 'sent' };
    } catch (error) {
      const { code = 'unknown' } = error as { code?: string };
      return { outcome: lastingFailures[code] ?? 'failed', code };
    }
  };
}

async function connect(keyFile: string, httpAgent: Agent): Promise<Messaging> {
  const { cert, initializeApp } = await import('firebase-admin/app');
  const { getMessaging } = await import('firebase-admin/messaging');
  // Without a credential the library would look for one at a cloud's metadata address.
  // It is given as a path, because given as an object it fetches tokens without the agent.
  const credential = cert(keyFile, httpAgent);
  return getMessaging(initializeApp({ credential, httpAgent }, randomUUID()));
}

/** The library's request for an access token has no timeout, and every push waits for it. */
function closeSilentSockets(agent: Agent): void {
  const createConnection = agent.createConnection.bind(agent);
  agent.createConnection = (...request) => {
    const socket = createConnection(...request);
    return socket?.once('timeout', () => socket.destroy());
  };
}

function messageOf({ token, title, body, link, channel, tag, ttlMs }: OutgoingPush): TokenMessage {
  const ttlSeconds = Math.ceil(ttlMs / 1000);
  const expiration = Math.floor(Date.now() / 1000) + ttlSeconds;
  return {
    token,
    notification: { title, body },
    data: { link },
    android: {
      priority: 'high',
      ttl: ttlSeconds * 1000,
      notification: { channelId: channel, tag },
    },
    apns: {
      headers: { 'apns-collapse-id': tag, 'apns-expiration': String(expiration) },
      payload: {
        aps: {
          sound: 'default',
          threadId: channel,
          // Without it, a Focus or the scheduled summary holds an urgent alert back.
          ...(channel === 'alerts' && { 'interruption-level': 'time-sensitive' }),
        },
      },
    },
    webpush: {
      headers: { TTL: String(ttlSeconds), Urgency: 'high' },
      notification: { title, body, tag },
    },
  };
}
