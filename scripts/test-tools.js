import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

const pathFolders = (process.env.PATH ?? '').split(delimiter);

/** Both test runners would leave a two-core machine half idle. The cap bounds memory and connections. */
export const testWorkers = Math.min(availableParallelism(), 6);

/** The browser that tests, benchmarks and screenshots drive. */
export function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    pathFolders.map((folder) => join(folder, name)),
  );
  const onMac = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
  return process.env.CHROMIUM_PATH ?? [...onPath, onMac].find((file) => existsSync(file));
}

export function findPgBouncer() {
  const files = [...pathFolders, '/usr/sbin'].map((folder) => join(folder, 'pgbouncer'));
  return process.env.PGBOUNCER_PATH ?? files.find((file) => existsSync(file));
}

/** The folder that holds PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const debianRoot = '/usr/lib/postgresql';
  const debianFolders = (existsSync(debianRoot) ? readdirSync(debianRoot) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(debianRoot, version, 'bin'));
  return (
    process.env.POSTGRES_BIN ??
    [...debianFolders, ...pathFolders].find((folder) => existsSync(join(folder, 'initdb')))
  );
}
