import type { SelectQueryBuilder } from 'kysely';
import { pushRetryDelay } from '#lib/push/delivery';
import { DAY, HOUR, MINUTE } from '#lib/time/vietnam-time';
import { plausibleNow } from '../core/clock-watch';
import type { Services, Work } from '../core/context';
import { clearFault, noteFault, PUSH_DELIVERY } from '../core/faults';
import type { PushSender, SendResult } from '../core/push-sender';
import { fromJson } from '../database/columns';
import type { Tables } from '../database/tables';
import type { DeliveryRow } from '../database/tables/push';
import { inTransaction } from '../database/transaction';

const SENDS_AT_ONCE = 50;
/** Longer than one send can take with all of the library's own retries. */
const LEASE = 6 * MINUTE;
/** Longer than any lease or retry: a later due time was set by a clock that was wrong. */
const LONGEST_WAIT = HOUR;
/** The most that Firebase takes. */
const LONGEST_LIFE = 28 * DAY;

type Claimed = DeliveryRow & { pushToken: string };
type Attempt = Claimed & { result: SendResult };

export function selectDue({
  db,
  now,
}: Work): SelectQueryBuilder<Tables, 'deliveries', DeliveryRow> {
  // Naming both values of `bulk` lets the index on it and `dueAt` serve.
  return db
    .selectFrom('deliveries')
    .selectAll('deliveries')
    .where('bulk', 'in', [0, 1])
    .where((delivery) => delivery('dueAt', '<=', now).or('dueAt', '>', now + LONGEST_WAIT));
}

/** Sends one batch of what is due, and gives its size. */
export async function deliver(services: Services, send: PushSender): Promise<number> {
  const { db, clock, log } = services;
  const batch = await inTransaction(db, (db) => claim({ db, now: clock() }));
  if (batch.length === 0) return 0;

  const now = await plausibleNow({ db, now: clock() });
  const attempts = await Promise.all(
    batch.map(async (delivery) => ({
      ...delivery,
      result: await attempt(delivery, send, now),
    })),
  );
  await inTransaction(db, async (db) => {
    await settle({ db, now: clock() }, attempts);
    await noteOutcome({ db, now: clock() }, attempts);
  });

  const codes = attempts.flatMap(({ result }) => (result.outcome === 'sent' ? [] : result.code));
  if (codes.length > 0)
    log.warn({ count: codes.length, codes: [...new Set(codes)] }, 'pushes not sent');
  return batch.length;
}

/** Makes a batch this process's own for a while. If it dies, the batch falls due again. */
async function claim(work: Work): Promise<Claimed[]> {
  const batch = await selectDue(work)
    .innerJoin('pushTokens', 'pushTokens.tokenHash', 'deliveries.tokenHash')
    .select('pushToken')
    .orderBy('bulk')
    .orderBy('dueAt')
    .limit(SENDS_AT_ONCE)
    .forUpdate('deliveries')
    .skipLocked()
    .execute();
  await work.db
    .updateTable('deliveries')
    .set({ dueAt: work.now + LEASE })
    .where(
      'id',
      'in',
      batch.map(({ id }) => id),
    )
    .execute();
  return batch;
}

async function attempt(delivery: Claimed, send: PushSender, now: number): Promise<SendResult> {
  const { id: tag, pushToken: token, announcement, expiresAt } = delivery;
  if (expiresAt <= now) return { outcome: 'refused', code: 'expired' };
  return send({
    ...fromJson(announcement),
    token,
    tag,
    ttlMs: Math.min(expiresAt - now, LONGEST_LIFE),
  });
}

async function settle({ db, now }: Work, attempts: Attempt[]): Promise<void> {
  const finished = attempts.filter(({ result }) => result.outcome !== 'failed');
  const dead = attempts.filter(({ result }) => result.outcome === 'unregistered');
  await db
    .deleteFrom('pushTokens')
    .where(
      'pushToken',
      'in',
      dead.map(({ pushToken }) => pushToken),
    )
    .execute();
  await db
    .deleteFrom('deliveries')
    .where(
      'id',
      'in',
      finished.map(({ id }) => id),
    )
    .execute();

  for (const { id, result, failures: before } of attempts) {
    if (result.outcome !== 'failed') continue;
    const failures = before + 1;
    const dueAt = now + pushRetryDelay(failures, Math.random());
    await db.updateTable('deliveries').set({ failures, dueAt }).where('id', '=', id).execute();
  }
}

/** One push that got through shows that Firebase works. */
async function noteOutcome(work: Work, attempts: Attempt[]): Promise<void> {
  const results = attempts.map(({ result }) => result);
  if (results.some(({ outcome }) => outcome === 'sent')) return clearFault(work, PUSH_DELIVERY);
  const [code] = results.flatMap((result) => (result.outcome === 'failed' ? result.code : []));
  if (code) await noteFault(work, PUSH_DELIVERY, code);
}
