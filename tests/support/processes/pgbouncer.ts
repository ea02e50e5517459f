import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { findPgBouncer } from '../../../scripts/test-tools.js';
import { freePort } from './free-port';
import { unprivileged } from './postgres';
import { scratchFolder } from './running-company';

/** PgBouncer on loopback, in session mode, in front of a database. It gives the address through it. */
export async function throughPgBouncer(databaseUrl, moreSettings = '') {
  const url = new URL(databaseUrl);
  const [folder, port] = [scratchFolder(), await freePort()];
  chmodSync(folder, 0o755);
  writeFileSync(join(folder, 'users'), '"postgres" ""', { mode: 0o644 });
  const settings = [
    '[databases]',
    `* = host=127.0.0.1 port=${url.port}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = trust',
    'auth_file = users',
    moreSettings,
  ];
  writeFileSync(join(folder, 'settings'), settings.join('\n'), { mode: 0o644 });
  const pooler = spawn(findPgBouncer(), ['settings'], { cwd: folder, ...unprivileged });
  const exited = once(pooler, 'exit');
  onTestFinished(async () => void (pooler.kill('SIGKILL') && (await exited)));
  await new Promise((resolve, reject) => {
    createInterface({ input: pooler.stderr }).on(
      'line',
      (line) => line.includes('process up') && resolve(null),
    );
    exited.then(() => reject(new Error('PgBouncer did not start')), reject);
  });
  url.port = String(port);
  return url.href;
}
