import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import connect from 'postgres';
import { findPostgres } from '../../../scripts/test-tools.js';
import { freePort } from './free-port';

/** A private PostgreSQL on loopback. Unless `durable`, it skips disk syncs, for speed. */
export async function startPostgres({
  durable = false,
  folder = mkdtempSync(join(tmpdir(), 'nurse-postgres-')),
} = {}) {
  const port = await freePort();
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ['-D', data, ...args], {
      ...owner,
      cwd: folder,
      stdio: 'ignore',
    });

  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 200 ${durable ? '-B 1GB' : '-F'}`;
  const start = () => run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', options);
  const halt = () => run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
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
