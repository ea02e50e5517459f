import type { AdjustmentKind } from '#types/pay/adjustment';
import type { PayEntry, PayStatus } from '#types/pay/payslip';
import type { ServiceType } from '#types/sessions/service';
import { groupBy } from '../core/collections';
import { spanOfMonth } from '../time/month';
import { toIso } from '../time/vietnam-time';
import { type Priceable, type Tariff, totalOf } from './price';

/** Where a company's months stand. */
export interface Books {
  firstClosed: string | null;
  lastClosed: string | null;
  /** Null until there is a rate. */
  nextToClose: string | null;
}

export function statusOf(month: string, { firstClosed, nextToClose }: Books): PayStatus {
  if (nextToClose !== null && month >= nextToClose) return 'open';
  return firstClosed !== null && month >= firstClosed ? 'closed' : 'none';
}

export function sessionEntry(
  tariff: Tariff,
  session: Priceable & { id: string; nurseId: string | null },
): PayEntry {
  const price = tariff.price(session.nurseId, session);
  return {
    kind: 'session',
    at: toIso(session.startAt),
    amount: price ? price.amount : null,
    sessionId: session.id,
    service: session.service,
    working: price?.working,
  };
}

export interface StandingAdjustment {
  id: string;
  nurseId: string;
  kind: AdjustmentKind;
  at: number;
  amount: number | null;
  sessionId: string | null;
  service: ServiceType | null;
}

export function adjustmentEntry(tariff: Tariff, adjustment: StandingAdjustment): PayEntry {
  const { id, nurseId, kind, at, amount, sessionId, service } = adjustment;
  const entry = { kind, at: toIso(at), amount, adjustmentId: id };
  if (sessionId === null || service === null) return entry;
  const rate = tariff.rateAt(nurseId, service, at);
  return { ...entry, amount: rate?.wastedTrip ?? null, sessionId, service };
}

/** With the time, since a reopened session may be done again in another month. */
function keyOf({ adjustmentId, sessionId, at }: PayEntry): string {
  return `${adjustmentId ?? sessionId} ${at}`;
}

/**
 * The lines that make up the difference between some closed months as they are now (`fresh`) and
 * all that closed payslips have said of them (`frozen`, in the order of closing).
 */
export function changesSince(frozen: readonly PayEntry[], fresh: readonly PayEntry[]): PayEntry[] {
  const said = groupBy(
    frozen.filter(({ adjustmentId, sessionId }) => adjustmentId ?? sessionId),
    keyOf,
  );
  const changes: PayEntry[] = [];
  for (const entry of fresh) {
    const before = said.get(keyOf(entry)) ?? [];
    said.delete(keyOf(entry));
    const paidBefore = totalOf(before);
    const amount = (entry.amount ?? 0) - paidBefore;
    if (before.length === 0 || before.at(-1)?.change === 'withdrawn')
      changes.push({ ...entry, change: 'late' });
    else if (amount !== 0) changes.push({ ...entry, amount, change: 'repriced', paidBefore });
  }
  for (const before of said.values()) {
    const [last, paidBefore] = [before.at(-1), totalOf(before)];
    if (!last || paidBefore === 0) continue;
    const { working, ...entry } = last;
    changes.push({ ...entry, amount: -paidBefore, change: 'withdrawn', paidBefore });
  }
  return changes;
}

export function earliestFirst(entries: PayEntry[]): PayEntry[] {
  return entries.sort((a, b) => (a.at < b.at ? -1 : Number(a.at > b.at)));
}

/** What a closed payslip left to the month after it. */
export function carriedIn(month: string, carriedOut: number): PayEntry[] {
  if (carriedOut === 0) return [];
  return [{ kind: 'carried_in', at: toIso(spanOfMonth(month).start), amount: -carriedOut }];
}

/** A payslip as it is frozen: a total below zero is brought to zero. */
export function closed(
  month: string,
  open: readonly PayEntry[],
): { entries: PayEntry[]; total: number; carriedOut: number } {
  const total = totalOf(open);
  if (total >= 0) return { entries: [...open], total, carriedOut: 0 };
  const at = toIso(spanOfMonth(month).end - 1);
  const entries: PayEntry[] = [...open, { kind: 'carried_out', at, amount: -total }];
  return { entries, total: 0, carriedOut: -total };
}

export function countsOf(entries: readonly PayEntry[]): {
  sessions: number;
  unpriced: number;
  carried: number;
} {
  const counts = { sessions: 0, unpriced: 0, carried: 0 };
  for (const { kind, amount, change } of entries) {
    if (change) counts.carried++;
    else if (kind === 'session') counts.sessions++;
    if (amount === null) counts.unpriced++;
  }
  return counts;
}
