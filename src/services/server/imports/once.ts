import type { Context } from '../core/context';
import { findEarlierResult, intentOf, rememberResult } from '../core/idempotency';
import { isUniqueViolation } from '../database/errors';

/**
 * An import is many transactions, so its idempotency key is kept only once it has succeeded.
 * A repeat is told so, and must write nothing.
 */
export async function once<Result>(
  context: Context,
  operation: string,
  input: object,
  isWrite: boolean,
  run: (isRepeat: boolean) => Promise<Result>,
): Promise<Result> {
  const intent = isWrite ? intentOf(context, operation, input) : null;
  if (!intent) return run(false);
  if (await findEarlierResult(context.db, intent)) return run(true);

  const result = await run(false);
  await rememberResult(context, intent, 'company').catch((error: unknown) => {
    // A twin of this request finished first, and the two have shared the rows.
    if (!isUniqueViolation(error)) throw error;
  });
  return result;
}
