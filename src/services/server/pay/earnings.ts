import type { SelectQueryBuilder } from 'kysely';
import type { PayEntry } from '#types/pay/payslip';
import { adjustmentEntry, type StandingAdjustment, sessionEntry } from '#lib/pay/ledger';
import type { Priceable, Tariff } from '#lib/pay/price';
import type { Span } from '#lib/time/vietnam-time';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';

export type Completed = Priceable & { id: string; nurseId: string | null };

/** Few enough that a month of theirs never holds up other requests. */
export const NURSES_AT_ONCE = 20;

export function selectCompleted(
  db: Db,
  { start, end }: Span,
): SelectQueryBuilder<Tables, 'sessions', Completed> {
  return db
    .selectFrom('sessions')
    .select(['id', 'nurseId', 'service', 'startAt', 'endAt', 'extraBabies'])
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .where('status', '=', 'completed');
}

/** Those that count: not voided and, for a wasted trip, of a session that is still her missed one. */
export function selectStanding(
  db: Db,
  { start, end }: Span,
): SelectQueryBuilder<Tables, 'payAdjustments', StandingAdjustment> {
  return db
    .selectFrom('payAdjustments')
    .select(['id', 'nurseId', 'kind', 'at', 'amount', 'sessionId'])
    .select((row) =>
      row
        .selectFrom('sessions')
        .select('service')
        .whereRef('sessions.id', '=', 'sessionId')
        .as('service'),
    )
    .where('at', '>=', start)
    .where('at', '<', end)
    .where('voidedAt', 'is', null)
    .where((row) =>
      row('sessionId', 'is', null).or(
        row.exists(
          row
            .selectFrom('sessions')
            .select('sessions.id')
            .whereRef('sessions.id', '=', 'sessionId')
            .whereRef('sessions.nurseId', '=', 'payAdjustments.nurseId')
            .whereRef('startAt', '=', 'at')
            .where('status', '=', 'missed'),
        ),
      ),
    );
}

/** What some nurses earned in a span of time, worked out afresh from the records. */
export async function earningsOf(
  db: Db,
  tariff: Tariff,
  nurseIds: readonly string[],
  span: Span,
): Promise<Map<string, PayEntry[]>> {
  const earnings = new Map(nurseIds.map((id) => [id, [] as PayEntry[]]));
  for (const session of await selectCompleted(db, span).where('nurseId', 'in', nurseIds).execute())
    earnings.get(session.nurseId ?? '')?.push(sessionEntry(tariff, session));
  for (const row of await selectStanding(db, span).where('nurseId', 'in', nurseIds).execute())
    earnings.get(row.nurseId)?.push(adjustmentEntry(tariff, row));
  return earnings;
}
