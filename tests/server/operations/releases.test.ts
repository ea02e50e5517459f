import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restore } from '#services/server/operations/backup/restore';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { contentsOf } from '#tests/support/processes/contents';
import { fetchPhoto } from '#tests/support/photos';
import {
  installation,
  scratchFolder,
  withDatabase,
} from '#tests/support/processes/running-company';
import { startServer } from '#tests/support/server';

// What a company stored with any release must open, whole, in this one.

const releases = readdirSync('tests/fixtures').filter((name) => name.startsWith('release-'));

describe.each(releases)('%s', (release) => {
  const file = (name) => join('tests/fixtures', release, name);
  const facts = JSON.parse(readFileSync(file('facts.json'), 'utf8'));

  async function expectWhole(env, { except = [] } = {}) {
    const server = await startServer({
      now: facts.now,
      env,
      services: { db: connect(databaseLocationOf(env)) },
    });
    onTestFinished(server.stop);
    const tables = await contentsOf(server.db);
    for (const [table, count] of Object.entries(facts.rowCounts)) {
      if (!except.includes(table)) expect(tables[table], table).toHaveLength(count);
    }

    const people = {};
    for (const { role, phone, password } of facts.accounts) {
      people[role] = server.withToken(
        (await server.anonymous.call('signIn', { body: { phone, password } })).token,
      );
    }
    const { degreeImageUrl } = await people.applicant.call('getMyApplication');
    expect((await fetchPhoto(people.coordinator, degreeImageUrl)).status).toBe(200);
    expect(
      (await people.nurse.call('getAgenda')).sessions.some((session) => session.babyWeightG > 0),
    ).toBe(true);
    const { items } = await people.coordinator.call('listAttention');
    expect(items.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['urgent_alert', 'held_report', 'missed']),
    );
  }

  test('its database opens', async () => {
    const DATA_DIR = scratchFolder();
    writeFileSync(
      join(DATA_DIR, 'nurse-scheduling.sqlite'),
      gunzipSync(readFileSync(file('database.sqlite.gz'))),
    );
    cpSync(file('photos'), join(DATA_DIR, 'photos'), { recursive: true });
    await expectWhole({ DATA_DIR });
  });

  test('its backup restores', async () => {
    const env = await installation();
    await withDatabase(env, (services) => restore(services, file('backup.tar.gz')));
    await expectWhole(env, { except: ['counters', 'notices'] });
  });
});
