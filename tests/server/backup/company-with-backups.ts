import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '#lib/time/vietnam-time';
import { dailyBackup } from '#services/server/backup/daily';
import { runIfDue } from '#services/server/core/job-runner';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { company } from '#tests/support/fixture';
import { uploadPhoto } from '#tests/support/photos';
import { installation, scratchFolder } from '#tests/support/processes/running-company';

/** A company whose database a backup's own connection can open too. */
export async function companyWithBackups(settings = {}, overrides = {}) {
  const env = {
    ...(await installation()),
    BACKUP_DIR: scratchFolder(),
    BACKUP_KEEP: '3',
    ...settings,
  };
  const db = connect(databaseLocationOf(env));
  const office = await company({ env, services: { db, ...overrides } });
  const files = () => readdirSync(env.BACKUP_DIR, { recursive: true }).sort();
  const backUp = (stopping?) => runIfDue(office.services, dailyBackup, stopping);

  return {
    ...office,
    env,
    backUp,
    archives: () => files().filter((name) => name.includes('.tar.gz')),
    shelved: () => files().filter((name) => name.endsWith('.jpg')),
    inFolder: (name) => join(env.BACKUP_DIR, name),
    async backUpDays(count) {
      for (let day = 0; day < count; day++) {
        office.clock.advance(DAY);
        await backUp();
      }
    },
    /** Gives a nurse a new portrait, and gives its id. */
    async portray(nurse) {
      const photoUrl = await uploadPhoto(nurse);
      await nurse.call('updateProfile', { body: { photoUrl } });
      return photoUrl.split('/').at(-1);
    },
    troubles: async () =>
      (await office.coordinator.call('listAttention')).items.filter(
        ({ kind }) => kind === 'server_trouble',
      ),
  };
}
