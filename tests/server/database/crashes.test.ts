import { expect, test } from 'vitest';
import {
  installation,
  runningCompany,
  withDatabase,
} from '#tests/support/processes/running-company';
import { damageIn, startWriteLoad } from '#tests/support/processes/write-load';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `${KILLS} kills under write load lose no acknowledged write`,
  { timeout: KILLS * 40_000 },
  async () => {
    const company = await runningCompany(await installation());
    for (let kill = 0; kill < KILLS; kill++) {
      const load = startWriteLoad(company);
      await load.reach(3 + (kill % 7));
      await company.server().stop('SIGKILL');
      await load.ended();
      await company.restart();

      expect(load.acknowledged.packages.length).toBeGreaterThanOrEqual(3);
      expect(await withDatabase(company.env, ({ db }) => damageIn(db, load.acknowledged))).toEqual({
        lost: [],
        halfWritten: [],
      });
    }
  },
);
