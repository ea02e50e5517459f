import { expect, test } from 'vitest';
import { addDays, dayOf, MINUTE } from '#lib/time/vietnam-time';
import { runIfDue } from '#services/server/core/job-runner';
import { releaseImportNotices } from '#services/server/imports/held-notices';
import {
  installation,
  runningCompany,
  withDatabase,
} from '#tests/support/processes/running-company';
import { csvOf, customerRows } from '#tests/support/sheets';

const [ROWS, SESSIONS] = [100, 50];

function fileFor(nurse) {
  const rows = Array.from({ length: ROWS }, (_, index) => ({
    'Ngày bắt đầu': addDays(dayOf(Date.now()), 2 + Math.floor(index / 10) * SESSIONS),
    Giờ: `${7 + (index % 10)}h`,
    'Số buổi': SESSIONS,
    'Điều dưỡng': nurse.phone,
  }));
  return csvOf(customerRows(rows));
}

async function countIn(db, table) {
  return (await db.selectFrom(table).select(db.fn.countAll().as('rows')).executeTakeFirst()).rows;
}

test(
  'after a kill in the middle of an import, the nurse is told of what was booked, and the file goes on',
  { timeout: 60_000 },
  async () => {
    const company = await runningCompany(await installation());
    const { coordinator } = company;
    const nurse = await company.addNurse();
    const file = fileFor(nurse);
    const params = await coordinator.call('importCustomers', { file });

    const written = await withDatabase(company.env, async (services) => {
      const { db } = services;
      // One row is kept back, so that the import is unfinished however late the kill comes.
      const query = { limit: ROWS - 1 };
      const writing = coordinator.call('continueImport', { params, query }).catch(() => undefined);
      await expect
        .poll(() => countIn(db, 'customers'), { interval: 5, timeout: 30_000 })
        .toBeGreaterThan(0);
      await company.server().stop('SIGKILL');
      await writing;

      await runIfDue({ ...services, clock: () => Date.now() + MINUTE }, releaseImportNotices);
      const customers = await countIn(db, 'customers');
      const notices = await db.selectFrom('notices').select('notice').execute();
      expect(await countIn(db, 'sessions')).toBe(customers * SESSIONS);
      expect(notices.map(({ notice }) => JSON.parse(notice))).toMatchObject([
        { nurseId: nurse.id, count: customers * SESSIONS },
      ]);
      return customers;
    });

    await company.restart();
    expect(
      await coordinator.call('importCustomers', { file, query: { commit: true } }),
    ).toMatchObject({
      created: ROWS - written,
      skipped: written,
      problems: [],
    });
  },
);
