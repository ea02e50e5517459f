import type { OwnCash } from '#types/billing/cash';
import type { OutboxEntry } from '#types/outbox/entry';
import { sumOf } from './money';

/** The id of the payment that an outbox entry makes: its key, in the shape of a UUID. */
export function receiptIdOf(key: string): string {
  return key.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}

/** A nurse's cash as the server last told it, with the receipts that it had not yet counted. */
export function withCashEntries(
  known: OwnCash | undefined,
  entries: readonly OutboxEntry[],
): OwnCash {
  const { asked = [], inHand = 0, received = [] } = known ?? {};
  const counted = new Set(received.map(({ id }) => id));
  const uncounted = entries
    .flatMap((entry) =>
      entry.kind === 'cash'
        ? {
            id: receiptIdOf(entry.key),
            sessionId: entry.visit.id,
            amount: entry.amount,
            voided: false,
          }
        : [],
    )
    .filter(({ id }) => !counted.has(id));
  return {
    asked: asked.flatMap((request) => {
      const taken = sumOf(uncounted, ({ sessionId, amount }) =>
        sessionId === request.sessionId ? amount : 0,
      );
      if (taken === 0) return request;
      // The code holds the whole sum, which is no longer what is to be paid.
      return taken < request.amount ? { ...request, amount: request.amount - taken, qr: null } : [];
    }),
    inHand: inHand + sumOf(uncounted, ({ amount }) => amount),
    received: [...received, ...uncounted],
  };
}
