import { createVerify, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fcmSender } from '#services/server/push/fcm';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const ACCESS_TOKEN = 'loopback-access-token';

export const serviceAccount = {
  type: 'service_account',
  project_id: 'nurse-test',
  client_email: 'push@nurse-test.example',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

// Should a later version of the library go round the agent, it must fail here, not reach Google.
const connectSocket = Socket.prototype.connect;
Socket.prototype.connect = function (...request) {
  const [target, second] = request.flat();
  const host = typeof second === 'string' ? second : target.host;
  if (host && !['127.0.0.1', 'localhost'].includes(host))
    throw new Error(`Tests stay on loopback, not ${host}.`);
  return connectSocket.apply(this, request);
};

/** FCM v1's errors: the HTTP status and Google's general name for each code. */
const errors = {
  INVALID_ARGUMENT: [400, 'INVALID_ARGUMENT'],
  SENDER_ID_MISMATCH: [403, 'PERMISSION_DENIED'],
  UNREGISTERED: [404, 'NOT_FOUND'],
  QUOTA_EXCEEDED: [429, 'RESOURCE_EXHAUSTED'],
  INTERNAL: [500, 'INTERNAL'],
  UNAVAILABLE: [503, 'UNAVAILABLE'],
};

function errorAnswer(errorCode) {
  const [code, status] = errors[errorCode];
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return [code, { error: { code, status, message: errorCode, details } }];
}

function tokenAnswer(form) {
  const [header, claims, signature] = new URLSearchParams(form).get('assertion').split('.');
  const signed = createVerify('RSA-SHA256').update(`${header}.${claims}`);
  return signed.verify(publicKey, signature, 'base64url')
    ? [200, { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 }]
    : [400, { error: 'invalid_grant' }];
}

/**
 * Google's token endpoint and FCM v1's `messages:send`, on loopback. `sender()` is the real one,
 * on an agent whose every connection leads here, whatever host it names.
 */
export async function startFakeFcm() {
  const folder = mkdtempSync(join(tmpdir(), 'nurse-fcm-'));
  const sockets = new Map();
  const fcm = {
    /** The messages that it has accepted. */
    messages: [],
    /** Asked for each message. It may answer an error's code, or `silence`. */
    onMessage: () => undefined,
    onTokenRequest: () => undefined,
    sender() {
      const agent = new Agent({ keepAlive: true });
      agent.createConnection = () => {
        const socket = connect(server.address().port, '127.0.0.1');
        return socket.once('connect', () => sockets.set(socket.localPort, socket));
      };
      // The library keeps one credential, with its agent, for each path.
      const keyFile = join(folder, `${randomUUID()}.json`);
      writeFileSync(keyFile, JSON.stringify(serviceAccount));
      return fcmSender(keyFile, agent);
    },
    stop() {
      server.close();
      server.closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };

  async function answer({ headers, url }, body) {
    const address = headers.host.replace(/:\d+$/, '') + url;
    if (address === 'oauth2.googleapis.com/token') return fcm.onTokenRequest() ?? tokenAnswer(body);
    if (address !== `fcm.googleapis.com/v1/projects/${serviceAccount.project_id}/messages:send`)
      return [400, {}];
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return [401, { error: { status: 'UNAUTHENTICATED' } }];

    const { message } = JSON.parse(body);
    const failure = await fcm.onMessage(message);
    if (failure) return failure === 'silence' ? failure : errorAnswer(failure);
    return [
      200,
      { name: `projects/${serviceAccount.project_id}/messages/${fcm.messages.push(message)}` },
    ];
  }

  const server = createServer(async (request, response) => {
    const result = await answer(request, await text(request));
    // Skips to the end of the caller's wait.
    if (result === 'silence') return sockets.get(request.socket.remotePort).emit('timeout');
    response.writeHead(result[0], { 'content-type': 'application/json' });
    response.end(JSON.stringify(result[1]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return fcm;
}
