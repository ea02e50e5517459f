import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import connect from 'postgres';
import { findPostgres } from '../../../scripts/test-tools.js';
import { freePort } from './free-port';

/** PostgreSQL and PgBouncer refuse to run as root. */
export const unprivileged = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

/**
 * A private PostgreSQL on loopback. Unless `durable`, it skips disk syncs, for speed. With `tlsHost`,
 * it answers there too, and has a `certificate` for that address that nobody vouches for.
 */
export async function startPostgres({
  durable = false,
  tlsHost = undefined,
  folder = mkdtempSync(join(tmpdir(), 'nurse-postgres-')),
} = {}) {
  const port = await freePort();
  const data = join(folder, 'data');
  const handOver = (path) => unprivileged && chownSync(path, unprivileged.uid, unprivileged.gid);
  handOver(folder);
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ['-D', data, ...args], {
      ...unprivileged,
      cwd: folder,
      stdio: 'ignore',
    });

  const listening = tlsHost ? `-h 127.0.0.1,${tlsHost} -c ssl=on` : '-h 127.0.0.1';
  const options = `-p ${port} ${listening} -k ${folder} -N 200 ${durable ? '-B 1GB' : '-F'}`;
  const start = () => run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', options);
  const halt = () => run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const [key, certificate] = ['server.key', 'server.crt'].map((name) => join(data, name));
  if (tlsHost) {
    const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:${tlsHost}`;
    execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', certificate], {
      stdio: 'ignore',
    });
    [key, certificate].forEach(handOver);
  }
  start();
  return {
    certificate,
    url: `postgres://postgres@127.0.0.1:${port}`,
    start,
    halt,
    stop() {
      halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

async function administer(serverUrl, statement) {
  const sql = connect(`${serverUrl}/postgres`);
  await sql.unsafe(statement).finally(() => sql.end());
}

/** A new database on that server, empty or copied from a template. */
export async function createDatabase(
  serverUrl,
  { name = `test_${randomUUID().replaceAll('-', '')}`, template = 'template1' } = {},
) {
  await administer(serverUrl, `create database ${name} template ${template}`);
  return {
    url: `${serverUrl}/${name}`,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
