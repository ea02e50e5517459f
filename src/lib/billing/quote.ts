import type { PartPrice, Pricing, Quote, ServicePrice } from '#types/billing/price';
import type { Move, Planned } from '../booking/moves';
import { groupBy } from '../core/collections';
import { HOUR } from '../time/vietnam-time';
import {
  accountOf,
  type AccountRecords,
  type ChargedSession,
  hasMoney,
  type PricedPackage,
} from './account';
import { shareOf, splitInProportion, sumOf } from './money';

export interface NewPackage extends PricedPackage, PartPrice {
  price: number;
  /** Before the discount or surcharge. */
  usualPrice: number;
}

function listPriceOf(
  sessions: readonly Planned[],
  list: readonly ServicePrice[],
): number | undefined {
  const listed = list.find(({ service }) => service === sessions[0]?.service);
  if (!listed) return undefined;
  if (listed.per === 'session') return listed.price * sessions.length;
  return shareOf(
    listed.price,
    sumOf(sessions, ({ startAt, endAt }) => endAt - startAt),
    HOUR,
  );
}

/** Prices the packages that a booking starts. One with no price, given or listed, is left out. */
export function priceNewPackages(
  moves: readonly Move[],
  existingIds: ReadonlySet<string>,
  list: readonly ServicePrice[],
  { prices = [], adjustment }: Pricing,
): NewPackage[] {
  const added = moves
    .map(({ after }) => after)
    .filter(({ packageId }) => !existingIds.has(packageId));
  const packages = [...groupBy(added, ({ packageId }) => packageId)].flatMap(([id, sessions]) => {
    const service = sessions[0]?.service;
    const given = prices.find((part) => part.service === service);
    const usualPrice = given?.price ?? listPriceOf(sessions, list);
    if (!service || usualPrice === undefined) return [];
    return { id, service, usualPrice, usedBefore: 0, pricedCount: sessions.length };
  });
  const parts = splitInProportion(
    adjustment?.amount ?? 0,
    packages.map(({ usualPrice }) => usualPrice),
  );
  return packages.map((bought, index) => ({
    ...bought,
    price: bought.usualPrice + (parts[index] ?? 0),
  }));
}

interface Trial {
  /** New sessions, and changes to those that there are. */
  sessions: readonly ChargedSession[];
  packages?: readonly NewPackage[];
  deposit?: number;
}

/** What a change would do to an account; null if money does not come into it. */
export function quoteFor(records: AccountRecords, trial: Trial): Quote | null {
  const { packages = [], deposit = 0 } = trial;
  if (!hasMoney(records) && packages.length === 0 && deposit === 0) return null;
  const sessions = new Map([...records.sessions, ...trial.sessions].map((one) => [one.id, one]));
  const before = accountOf(records);
  const after = accountOf({
    packages: [...records.packages, ...packages],
    sessions: [...sessions.values()],
    payments: records.payments,
  });
  return {
    prices: packages.map(({ service, usualPrice }) => ({ service, price: usualPrice })),
    balanceBefore: before.balance,
    charge: after.charged - before.charged,
    balance: after.balance - deposit,
  };
}
