import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/**
 * A network link on loopback in front of a database. After the first packet that holds
 * `silentAfter`, it passes nothing more and closes nothing, as a pulled cable does.
 */
export async function linkTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const link = { silentAfter: null, silent: false };
  const sockets = [];
  const server = createServer((client) => {
    const database = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [client, database],
      [database, client],
    ]) {
      sockets.push(from.setNoDelay());
      from.on('error', () => undefined);
      from.on('close', () => link.silent || to.destroy());
      from.on('data', (packet) => {
        if (!link.silent) to.write(packet);
        if (link.silentAfter && packet.includes(link.silentAfter)) link.silent = true;
      });
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  url.port = server.address().port;
  return Object.assign(link, { url: url.href });
}
