import type { Margin, MonthMargin } from '#types/pay/month';
import { type ServiceType, serviceTypes } from '#types/sessions/service';
import { priceOf } from '../billing/account';
import { sumOf } from '../billing/money';

interface Sold {
  service: ServiceType;
  packageId: string;
  /** The package's price, for `pricedCount` sessions. */
  price: number | null;
  pricedCount: number | null;
}

function marginOf(parts: readonly Omit<Margin, 'margin'>[]): Margin {
  const sum = (name: keyof (typeof parts)[number]): number => sumOf(parts, (part) => part[name]);
  return {
    sessions: sum('sessions'),
    earned: sum('earned'),
    pay: sum('pay'),
    margin: sum('earned') - sum('pay'),
    withoutPrice: sum('withoutPrice'),
    withoutRate: sum('withoutRate'),
  };
}

/** What completed sessions earned and cost. A package's share is rounded once, as on its account. */
export class MarginTally {
  private readonly packages = new Map<string, Sold & { sessions: number }>();
  private readonly costs = new Map<ServiceType, { pay: number; withoutRate: number }>();

  addSession(session: Sold, pay: number | null): void {
    const sold = this.packages.get(session.packageId) ?? { ...session, sessions: 0 };
    sold.sessions++;
    this.packages.set(session.packageId, sold);
    this.addPay(session.service, pay);
  }

  addPay(service: ServiceType, pay: number | null): void {
    const cost = this.costs.get(service) ?? { pay: 0, withoutRate: 0 };
    if (pay === null) cost.withoutRate++;
    else cost.pay += pay;
    this.costs.set(service, cost);
  }

  result(): Omit<MonthMargin, 'month'> {
    const services = serviceTypes.flatMap((service) => {
      const cost = this.costs.get(service);
      if (!cost) return [];
      const sold = [...this.packages.values()].filter((sold) => sold.service === service);
      const sales = {
        sessions: sumOf(sold, ({ sessions }) => sessions),
        withoutPrice: sumOf(sold, ({ price, sessions }) => (price === null ? sessions : 0)),
        earned: sumOf(sold, (sold) => priceOf(sold, sold.sessions) ?? 0),
      };
      return { service, ...marginOf([{ ...sales, ...cost }]) };
    });
    return { totals: marginOf(services), services };
  }
}
