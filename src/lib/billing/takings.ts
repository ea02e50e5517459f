import { type PaymentKind, type PaymentMethod, paymentMethods } from '#types/billing/account';
import type { Flow, Takings } from '#types/billing/reports';
import { serviceTypes } from '#types/sessions/service';
import type { Shares } from './account';
import { sumOf } from './money';

interface Taking {
  kind: PaymentKind;
  method: PaymentMethod | null;
  amount: number;
  shares: Shares;
}

/** For entries that stand. Both methods are always listed, and the services that have any. */
export function takingsOf(entries: readonly Taking[]): Takings {
  function flowOf(amountOf: (entry: Taking) => number): Flow {
    const sum = (kind: PaymentKind): number =>
      sumOf(entries, (entry) => (entry.kind === kind ? amountOf(entry) : 0));
    const [received, refunded] = [sum('payment'), sum('refund')];
    return { received, refunded, net: received - refunded };
  }
  return {
    total: flowOf(({ amount }) => amount),
    byMethod: paymentMethods.map((method) => ({
      method,
      ...flowOf((entry) => (entry.method === method ? entry.amount : 0)),
    })),
    byService: serviceTypes
      .map((service) => ({ service, ...flowOf(({ shares }) => shares[service] ?? 0) }))
      .filter(({ received, refunded }) => received + refunded > 0),
  };
}
