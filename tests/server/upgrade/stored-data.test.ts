import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Migrator } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restore } from '#services/server/backup/restore';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { migrations } from '#services/server/database/migrate';
import { databaseEnv } from '#tests/support/fixture';
import { diskFrom } from '#tests/support/phone/disk';
import { createPhone } from '#tests/support/phone/phone';
import { fetchPhoto } from '#tests/support/photos';
import { contentsOf } from '#tests/support/processes/contents';
import {
  installation,
  scratchFolder,
  withDatabase,
} from '#tests/support/processes/running-company';
import { startServer } from '#tests/support/server';

// What a company and its phones stored with any release must open, whole, in this one.

const releases = readdirSync('tests/fixtures').filter((name) => name.startsWith('release-'));

/** Values that a migration changes on purpose, as `table.column`. */
const migratedColumns = [];

describe.each(releases)('%s', (release) => {
  const file = (name) => join('tests/fixtures', release, name);
  const readJson = (name) => JSON.parse(readFileSync(file(name), 'utf8'));
  const facts = readJson('facts.json');

  function unpackDatabase(DATA_DIR) {
    const location = databaseLocationOf({ DATA_DIR });
    writeFileSync(location.sqliteFile, gunzipSync(readFileSync(file('database.sqlite.gz'))));
    return location;
  }

  async function readRelease() {
    const db = connect(unpackDatabase(scratchFolder()));
    const applied = await db
      .selectFrom('kysely_migration')
      .select('name')
      .orderBy('name')
      .execute();
    const tables = Object.entries(await contentsOf(db).finally(() => db.destroy()));
    return {
      lastMigration: applied.at(-1).name,
      tables: tables.map(([table, rows]) => [table, rows.map((row) => JSON.parse(row))]),
    };
  }

  /** The release's own file or, on PostgreSQL, its rows in the tables that it would have made. */
  async function storedDatabase() {
    const env = { DATA_DIR: scratchFolder(), ...(await databaseEnv({ template: 'template1' })) };
    cpSync(file('photos'), join(env.DATA_DIR, 'photos'), { recursive: true });
    if (!env.DATABASE_URL) return unpackDatabase(env.DATA_DIR) && env;

    const { lastMigration, tables } = await readRelease();
    const db = connect(databaseLocationOf(env));
    await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(
      lastMigration,
    );
    await db.deleteFrom('company').execute();
    for (const [table, rows] of tables)
      if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    await db.destroy();
    return env;
  }

  async function restoredArchive() {
    const env = await installation();
    await withDatabase(env, (services) => restore(services, file('backup.tar.gz')));
    return env;
  }

  async function open(env) {
    const server = await startServer({
      now: facts.now,
      env,
      services: { db: connect(databaseLocationOf(env)) },
    });
    onTestFinished(server.stop);
    return server;
  }

  async function signIn(server, role) {
    const { phone, password } = facts.accounts.find((account) => account.role === role);
    const { id, token } = await server.anonymous.call('signIn', { body: { phone, password } });
    return { id, ...server.withToken(token) };
  }

  describe.each([
    ['its database', storedDatabase, []],
    [
      'its backup',
      restoredArchive,
      ['counters', 'notices', 'company.epoch', 'users.codeHash', 'users.codeExpiresAt'],
    ],
  ])('%s', (_, install, leftBehind) => {
    test('keeps every row and value', async () => {
      const now = await contentsOf((await open(await install())).db);
      const skipped = [...leftBehind, ...migratedColumns];

      for (const [table, rows] of (await readRelease()).tables) {
        if (skipped.includes(table)) continue;
        const columns = Object.keys(rows[0] ?? {}).filter(
          (column) => !skipped.includes(`${table}.${column}`),
        );
        const valuesOf = (row) => JSON.stringify(columns.map((column) => row[column]));
        expect(now[table], table).toHaveLength(facts.rowCounts[table]);
        expect(now[table].map((row) => valuesOf(JSON.parse(row))).sort(), table).toEqual(
          rows.map(valuesOf).sort(),
        );
      }
    });

    test('serves each role', async () => {
      const server = await open(await install());
      const coordinator = await signIn(server, 'coordinator');

      const { degreeImageUrl } = await (await signIn(server, 'applicant')).call('getMyApplication');
      expect((await fetchPhoto(coordinator, degreeImageUrl)).status).toBe(200);
      const { sessions } = await (await signIn(server, 'nurse')).call('getAgenda');
      expect(sessions.some((session) => session.babyWeightG > 0)).toBe(true);
      const { items } = await coordinator.call('listAttention');
      expect(items.map(({ kind }) => kind)).toEqual(
        expect.arrayContaining(['urgent_alert', 'held_report', 'missed']),
      );
    });

    test('takes the unsent reports on its nurse’s phone, once each', async () => {
      const server = await open(await install());
      const saved = readJson('phone-store.json');
      const [nurse, coordinator] = [
        await signIn(server, 'nurse'),
        await signIn(server, 'coordinator'),
      ];
      const count = async (table) =>
        (await server.db.selectFrom(table).select('id').execute()).length;
      server.clock.set(saved.now);

      const app = await createPhone(server, diskFrom(saved)).open(nurse);
      for (const { id, status } of saved.sessions)
        expect(app.session({ id })).toMatchObject({ status, sync: 'pending' });
      expect(await app.sync()).toBeNull();
      const historyRows = await count('history');
      // The same store again, as if every reply had been lost.
      expect(await (await createPhone(server, diskFrom(saved)).open(nurse)).sync()).toBeNull();

      expect(await count('history')).toBe(historyRows);
      expect(await count('heldReports')).toBe(facts.rowCounts.heldReports);
      for (const { hasPhoto, ...session } of saved.sessions) {
        const stored = await coordinator.call('getSession', { params: session });
        expect(stored).toMatchObject({ ...session, nurseId: nurse.id });
        expect(stored.photoUrl !== null).toBe(hasPhoto);
      }
    });
  });
});
