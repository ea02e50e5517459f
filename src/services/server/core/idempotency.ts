import type { Db } from '../database/database';
import type { Context, Work } from './context';
import { Refusal } from './refusal';
import { digest } from './secrets';

/** A request that carried an `Idempotency-Key`. Its body is never kept: it may hold health data. */
export interface Intent {
  userId: string;
  key: string;
  operation: string;
  requestHash: string;
}

export function intentOf(context: Context, operation: string, input: object): Intent | null {
  const { actor, idempotencyKey } = context;
  if (idempotencyKey === undefined) return null;
  const { file, ...fields } = input as { file?: { bytes: Buffer } };
  const requestHash = digest(JSON.stringify([fields, file && digest(file.bytes)]));
  return { userId: actor.id, key: idempotencyKey, operation, requestHash };
}

/** A key that is taken, also by a twin that commits meanwhile, fails the transaction. */
export async function rememberResult(
  { db, now }: Work,
  intent: Intent,
  resultId: string,
): Promise<void> {
  await db
    .insertInto('idempotencyKeys')
    .values({ resultId, createdAt: now, ...intent })
    .execute();
}

/** Without a `requestHash`, any request for the same operation counts as the same. */
export async function findEarlierResult(
  db: Db,
  { userId, key, operation, requestHash }: Omit<Intent, 'requestHash'> & Partial<Intent>,
): Promise<string | null> {
  const earlier = await db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (!earlier) return null;
  if (earlier.operation !== operation || (requestHash && earlier.requestHash !== requestHash)) {
    throw new Refusal('key_reused', { errors: [{ field: 'Idempotency-Key', code: 'invalid' }] });
  }
  return earlier.resultId;
}
