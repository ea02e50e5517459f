import { sumOf } from './money';

/** What a nurse still holds, and since when: a hand-in covers her oldest receipts first. */
export function cashHeld(
  receipts: readonly { amount: number; paidAt: number }[],
  handIns: readonly { amount: number }[],
): { inHand: number; since: number | null } {
  let inHand = 0 - sumOf(handIns, ({ amount }) => amount);
  let since: number | null = null;
  for (const { amount, paidAt } of receipts.toSorted((a, b) => a.paidAt - b.paidAt)) {
    inHand += amount;
    if (inHand > 0) since ??= paidAt;
  }
  return { inHand, since };
}
