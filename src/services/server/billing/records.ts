import type { AccountRecords, Shares } from '#lib/billing/account';
import { accountOf, hasMoney } from '#lib/billing/account';
import { chunked, groupBy } from '#lib/core/collections';
import type { Work } from '../core/context';
import { fromJson, ROWS_PER_INSERT } from '../database/columns';
import type { Db } from '../database/database';
import type { PaymentRow } from '../database/tables/billing';
import type { CustomerRow } from '../database/tables/customers';
import type { PackageRow } from '../database/tables/packages';
import { executeTogether } from '../database/together';

export type StoredRecords = AccountRecords<
  PackageRow,
  Omit<PaymentRow, 'shares'> & { shares: Shares }
>;

/** All that these customers' balances are worked out from, each one's earliest first. */
export async function loadAccounts(
  db: Db,
  customerIds: readonly string[],
): Promise<(customerId: string) => StoredRecords> {
  const [packages, sessions, payments] = await executeTogether(
    db,
    db.selectFrom('packages').selectAll().where('customerId', 'in', customerIds),
    db
      .selectFrom('sessions')
      .select(['id', 'customerId', 'packageId', 'status', 'makeUp', 'makeUpFor', 'forgiven'])
      .where('customerId', 'in', customerIds),
    db.selectFrom('payments').selectAll().where('customerId', 'in', customerIds),
  );
  const byCustomer = <Row extends { customerId: string }>(rows: Row[]): Map<string, Row[]> =>
    groupBy(rows, (row) => row.customerId);
  const packagesOf = byCustomer(packages.sort((a, b) => a.createdAt - b.createdAt));
  const sessionsOf = byCustomer(sessions);
  const paymentsOf = byCustomer(
    payments
      .sort((a, b) => a.paidAt - b.paidAt || (a.id < b.id ? -1 : 1))
      .map((row) => ({ ...row, shares: fromJson(row.shares) })),
  );
  return (id) => ({
    packages: packagesOf.get(id) ?? [],
    sessions: sessionsOf.get(id) ?? [],
    payments: paymentsOf.get(id) ?? [],
  });
}

export async function loadAccount(db: Db, customerId: string): Promise<StoredRecords> {
  return (await loadAccounts(db, [customerId]))(customerId);
}

/**
 * Copies locked customers' balances onto their rows, where lists can sort by them. It follows every
 * write to a price, a payment or the sessions that are charged. A nurse is never asked to collect
 * more than is owed.
 */
export async function rebalance(
  { db, now }: Work,
  customers: readonly CustomerRow[],
): Promise<void> {
  for (const batch of chunked(customers, ROWS_PER_INSERT)) {
    const recordsOf = await loadAccounts(
      db,
      batch.map(({ id }) => id),
    );
    const updates = batch.map((customer) => {
      const records = recordsOf(customer.id);
      const { balance } = accountOf(records);
      const hasCrossedZero = Math.sign(balance) !== Math.sign(customer.balance ?? 0);
      const toCollect = Math.min(customer.collectAmount ?? 0, balance);
      const columns = {
        balance: hasMoney(records) ? balance : null,
        balanceSince: hasCrossedZero ? now : customer.balanceSince,
        collectAmount: toCollect > 0 ? toCollect : null,
        collectAt: toCollect > 0 ? customer.collectAt : null,
      };
      Object.assign(customer, columns);
      return db.updateTable('customers').set(columns).where('id', '=', customer.id);
    });
    await executeTogether(db, ...updates);
  }
}
