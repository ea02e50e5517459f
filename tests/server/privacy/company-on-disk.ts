import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { company, databaseEnv } from '#tests/support/fixture';
import { contentsOf } from '#tests/support/processes/contents';
import { scratchFolder } from '#tests/support/processes/running-company';

/** A company on real files, so that the bytes on disk can be searched too. */
export async function companyOnDisk() {
  const env = { DATA_DIR: scratchFolder(), ...(await databaseEnv()) };
  const world = await company({ env, services: { db: connect(databaseLocationOf(env)) } });
  const files = () =>
    readdirSync(env.DATA_DIR, { recursive: true, withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
  return {
    ...world,
    photoCount: () => files().filter(({ name }) => name.endsWith('.jpg')).length,
    /** Those of the words that any table, file or log line still holds. */
    async tracesOf(words) {
      const stored = [
        JSON.stringify(await contentsOf(world.db)),
        ...world.logLines,
        ...files().map((file) => readFileSync(join(file.parentPath, file.name), 'utf8')),
      ].join();
      return words.filter((word) => stored.includes(word));
    },
  };
}
