import { createVerify, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { fcmSender } from '#services/server/push/fcm';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const ACCESS_TOKEN = 'loopback-access-token';

export const serviceAccount = {
  projectId: 'nurse-test',
  clientEmail: 'push@nurse-test.example',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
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
      return fcmSender(serviceAccount, agent);
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };

  async function answer({ headers, url }, body) {
    const address = headers.host.replace(/:\d+$/, '') + url;
    if (address === 'oauth2.googleapis.com/token') return fcm.onTokenRequest() ?? tokenAnswer(body);
    if (address !== `fcm.googleapis.com/v1/projects/${serviceAccount.projectId}/messages:send`)
      return [400, {}];
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return [401, { error: { status: 'UNAUTHENTICATED' } }];

    const { message } = JSON.parse(body);
    const failure = await fcm.onMessage(message);
    if (failure) return failure === 'silence' ? failure : errorAnswer(failure);
    return [
      200,
      { name: `projects/${serviceAccount.projectId}/messages/${fcm.messages.push(message)}` },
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
