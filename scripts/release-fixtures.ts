// Run once for each release that changes a format: it saves that release's database and backup
// archive, which every later release must open whole.
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { backUp } from '#services/server/backup/backup';
import { readSettings } from '#services/server/core/settings';
import { VERSION } from '#services/server/core/version';
import { createDemo } from '#services/server/demo/demo';
import { openServices } from '#services/server/open-services';
import { contentsOf } from '#tests/support/processes/contents';
import { at } from '#tests/support/server';

const target = `tests/fixtures/release-${VERSION}`;
const DATA_DIR = mkdtempSync(join(tmpdir(), 'nurse-fixture-'));
const now = at('10:00');
const services = await openServices(readSettings({ DATA_DIR }), { clock: () => Date.parse(now) });
const accounts = await createDemo(services, { nurses: 8, customers: 26 });
const rowCounts = Object.entries(await contentsOf(services.db)).map(([table, rows]) => [
  table,
  rows.length,
]);

mkdirSync(target);
await backUp(services, join(target, 'backup.tar.gz'));
await services.db.destroy();
writeFileSync(
  join(target, 'database.sqlite.gz'),
  gzipSync(readFileSync(join(DATA_DIR, 'nurse-scheduling.sqlite'))),
);
cpSync(join(DATA_DIR, 'photos'), join(target, 'photos'), { recursive: true });
writeFileSync(
  join(target, 'facts.json'),
  JSON.stringify({ now, accounts, rowCounts: Object.fromEntries(rowCounts) }, null, 2),
);
rmSync(DATA_DIR, { recursive: true });
