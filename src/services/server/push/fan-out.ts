import type { Notice } from '#types/push/notice';
import { chunked, groupBy } from '#lib/core/collections';
import { announce } from '#lib/push/announce';
import { pushLifetimes } from '#lib/push/delivery';
import type { Services, Work } from '../core/context';
import { newId } from '../core/ids';
import { fromJson, ROWS_PER_INSERT, toFlag, toJson } from '../database/columns';
import { inTransaction } from '../database/transaction';
import { audienceOf } from './audience';

/** Few enough that requests get the database between transactions. */
const NOTICES_AT_ONCE = 5;

/** Turns the oldest notices into a delivery for each device, and gives how many it took. */
export function fanOut({ db, clock }: Services): Promise<number> {
  return inTransaction(db, async (db) => {
    const oldest = await db
      .selectFrom('notices')
      .selectAll()
      .orderBy('createdAt')
      .limit(NOTICES_AT_ONCE)
      .forUpdate()
      .skipLocked()
      .execute();
    for (const { id, notice, createdAt } of oldest) {
      await addDeliveries({ db, now: clock() }, fromJson(notice), createdAt);
      await db.deleteFrom('notices').where('id', '=', id).execute();
    }
    return oldest.length;
  });
}

async function addDeliveries(work: Work, notice: Notice, createdAt: number): Promise<void> {
  const audience = await audienceOf(work, notice);
  if (!audience) return;
  const devices = await work.db
    .selectFrom('pushTokens')
    .innerJoin('tokens', 'tokens.hash', 'pushTokens.tokenHash')
    .select(['tokenHash', 'language'])
    .where('tokens.userId', 'in', audience.userIds)
    // A sign-out at this moment waits, and then takes its delivery with it.
    .forKeyShare('pushTokens')
    .execute();

  for (const [language, readers] of groupBy(devices, (device) => device.language)) {
    const delivery = {
      announcement: toJson(announce(audience.news, language)),
      bulk: toFlag(notice.kind === 'offer'),
      dueAt: createdAt,
      expiresAt: createdAt + pushLifetimes[notice.kind],
    };
    const rows = readers.map(({ tokenHash }) => ({ ...delivery, id: newId(), tokenHash }));
    for (const chunk of chunked(rows, ROWS_PER_INSERT))
      await work.db.insertInto('deliveries').values(chunk).execute();
  }
}
