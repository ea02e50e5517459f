import type { CustomerPlan } from './customer-plan';

/** A batch writes about this many sessions, where a customer costs as much as a few of them. */
const BATCH_WEIGHT = 1_500;
const CUSTOMER_WEIGHT = 5;

function placeOf({ additions: [first] }: CustomerPlan): string {
  const [plan] = first?.packages ?? [];
  return `${plan?.firstDay} ${first?.nurse?.userId} ${plan?.clock}`;
}

function weightOf({ additions }: CustomerPlan): number {
  return additions
    .flatMap(({ packages }) => packages)
    .reduce((sum, { count }) => sum + count, CUSTOMER_WEIGHT);
}

/** Short batches of like days and few nurses, which read few calendars and write few pages. */
export function batchesOf<Plan extends CustomerPlan>(plans: readonly Plan[]): Plan[][] {
  const inOrder = plans
    .map((plan) => ({ plan, place: placeOf(plan) }))
    .sort((a, b) => Number(a.place > b.place) - Number(a.place < b.place));
  const batches: Plan[][] = [];
  let weight = Infinity;
  for (const { plan } of inOrder) {
    if (weight >= BATCH_WEIGHT) {
      batches.push([]);
      weight = 0;
    }
    batches.at(-1)?.push(plan);
    weight += weightOf(plan);
  }
  return batches;
}
