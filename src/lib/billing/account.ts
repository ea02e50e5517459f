import type { PaymentKind } from '#types/billing/account';
import type { ServiceType } from '#types/sessions/service';
import type { Session } from '#types/sessions/session';
import { lastInLine } from '../sessions/make-up';
import { isBought } from '../sessions/numbering';
import { shareOf, splitInProportion, sumOf } from './money';

export interface PricedPackage {
  id: string;
  service: ServiceType;
  usedBefore: number;
  /** `price` over `pricedCount` is the unit, which an extension leaves unrounded and unchanged. */
  price: number | null;
  pricedCount: number | null;
}

export type ChargedSession = Pick<
  Session,
  'id' | 'packageId' | 'status' | 'makeUp' | 'makeUpFor'
> & {
  /** Set when its make-up is waived, if the family is not to pay for it. */
  forgiven?: number | null;
};

export interface Entry {
  kind: PaymentKind;
  amount: number;
  voidedAt: number | null;
}

export interface AccountRecords<Package = PricedPackage, Payment = Entry> {
  packages: readonly Package[];
  sessions: readonly ChargedSession[];
  payments: readonly Payment[];
}

export interface WorkedAccount<Package> {
  lines: (Package & { chargedCount: number; charged: number })[];
  charged: number;
  paid: number;
  balance: number;
}

/** What `count` of a package's sessions cost. */
export function priceOf(
  { price, pricedCount }: Pick<PricedPackage, 'price' | 'pricedCount'>,
  count: number,
): number | null {
  return price === null || !pricedCount ? null : shareOf(price, count, pricedCount);
}

/** A make-up costs nothing: the session that it stands in for is charged, unless it is forgiven. */
function isCharged(session: ChargedSession, sessions: readonly ChargedSession[]): boolean {
  if (!isBought(session)) return false;
  if (session.status !== 'missed') return true;
  const last = lastInLine(session, sessions);
  return !(last.makeUp === 'waived' && last.forgiven);
}

/** What an entry adds to what a family has paid. */
export function paidBy({ kind, amount }: Pick<Entry, 'kind' | 'amount'>): number {
  if (kind === 'adjustment') return 0;
  return kind === 'refund' ? -amount : amount;
}

/** The one place where a balance is worked out. */
export function accountOf<Package extends PricedPackage>({
  packages,
  sessions,
  payments,
}: AccountRecords<Package>): WorkedAccount<Package> {
  const chargedSessions = sessions.filter((session) => isCharged(session, sessions));
  const lines = packages.map((bought) => {
    const own = chargedSessions.filter(({ packageId }) => packageId === bought.id);
    const chargedCount = bought.usedBefore + own.length;
    return { ...bought, chargedCount, charged: priceOf(bought, chargedCount) ?? 0 };
  });
  const standing = payments.filter(({ voidedAt }) => voidedAt === null);
  const adjustments = standing.filter(({ kind }) => kind === 'adjustment');
  const charged =
    sumOf(lines, (line) => line.charged) + sumOf(adjustments, (entry) => entry.amount);
  const paid = sumOf(standing, paidBy);
  return { lines, charged, paid, balance: charged - paid };
}

/** Whether money has come into it at all. */
export function hasMoney({ packages, payments }: AccountRecords): boolean {
  return payments.length > 0 || packages.some(({ price }) => price !== null);
}

export type Shares = Partial<Record<ServiceType, number>>;

export type SharedEntry = Entry & { shares: Shares };

/**
 * Which services a new entry is for: a payment goes to those still unpaid, and a refund comes from
 * those overpaid, in proportion. With nothing to go by, it is for the latest package's service.
 */
export function sharesOf(
  entry: Pick<Entry, 'kind' | 'amount'>,
  records: AccountRecords<PricedPackage, SharedEntry>,
  usualService: ServiceType,
): Shares {
  const direction = Math.sign(paidBy(entry));
  if (direction === 0) return {};
  const unpaid = new Map<ServiceType, number>();
  const add = (service: ServiceType, amount: number): unknown =>
    unpaid.set(service, (unpaid.get(service) ?? 0) + amount);
  for (const { service, charged } of accountOf(records).lines) add(service, charged);
  for (const { kind, shares } of records.payments.filter(({ voidedAt }) => voidedAt === null)) {
    for (const [service, amount] of Object.entries(shares))
      add(service as ServiceType, -paidBy({ kind, amount }));
  }
  const open = [...unpaid].filter(([, amount]) => amount * direction > 0);
  if (open.length === 0)
    return { [records.packages.at(-1)?.service ?? usualService]: entry.amount };
  const parts = splitInProportion(
    entry.amount,
    open.map(([, amount]) => Math.abs(amount)),
  );
  return Object.fromEntries(open.map(([service], index) => [service, parts[index]]));
}
