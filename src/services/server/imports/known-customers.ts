import { distinct, groupBy } from '#lib/core/collections';
import { detailsOf } from '#lib/customers/details';
import { phonesOf } from '#lib/customers/identity';
import type { CustomerEntry } from '#lib/imports/customer-row';
import { type KnownCustomer, type Origin, startsLike } from '#lib/imports/known-packages';
import type { Rows } from '#lib/imports/same-customer';
import type { Work } from '../core/context';
import type { HistoryEvent } from '../core/history';
import { hasPhoneIn } from '../customers/same-phone';
import { fromJson } from '../database/columns';

/** Keeps how a row began, by which it is known again after its sessions have been moved. */
export function importedEvent(customerId: string, origin: Origin): HistoryEvent {
  return { action: 'imported', subjectId: customerId, facts: { ...origin } };
}

export async function loadOrigins(
  { db }: Work,
  ids: readonly string[],
): Promise<Map<string, Origin[]>> {
  const events = await db
    .selectFrom('history')
    .select(['subjectId', 'details'])
    .where('subjectId', 'in', ids)
    .where('action', '=', 'imported')
    .execute();
  return new Map(
    [...groupBy(events, ({ subjectId }) => subjectId)].map(([id, hers]) => [
      id,
      hers.flatMap(({ details }) => (fromJson(details).facts as Origin | undefined) ?? []),
    ]),
  );
}

async function loadCustomers(work: Work, phones: readonly string[]): Promise<KnownCustomer[]> {
  const rows = await work.db
    .selectFrom('customers')
    .selectAll()
    .where(hasPhoneIn(phones))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const origins = await loadOrigins(work, ids);
  const packages = groupBy(
    await work.db
      .selectFrom('packages')
      .selectAll()
      .where('customerId', 'in', ids)
      .orderBy('createdAt')
      .execute(),
    ({ customerId }) => customerId,
  );
  return rows.map((row) => {
    const unclaimed = origins.get(row.id) ?? [];
    return {
      id: row.id,
      nurseId: row.nurseId,
      hasAccount: row.balance !== null,
      importedAmounts: distinct(unclaimed.map(({ amounts }) => amounts)),
      details: detailsOf({ ...row, otherBabies: fromJson(row.otherBabies) }),
      packages: (packages.get(row.id) ?? []).map((known) => {
        // What 1.0.0 imported names no package, and is her first of that service.
        const index = unclaimed.findIndex(({ packageId, service, firstDay }) =>
          packageId ? packageId === known.id : firstDay && service === known.service,
        );
        const [origin] = index < 0 ? [] : unclaimed.splice(index, 1);
        return { ...known, weekdays: fromJson(known.weekdays), origin, sessions: [] };
      }),
    };
  });
}

async function addSessions({ db }: Work, customers: readonly KnownCustomer[]): Promise<void> {
  if (customers.length === 0) return;
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'packageId', 'service', 'status', 'startAt', 'endAt'])
    .where(
      'customerId',
      'in',
      customers.map(({ id }) => id),
    )
    .orderBy('startAt')
    .execute();
  const byPackage = groupBy(sessions, ({ packageId }) => packageId);
  for (const known of customers.flatMap(({ packages }) => packages))
    known.sessions = byPackage.get(known.id) ?? [];
}

function wasImported({ packages }: CustomerEntry, customers: readonly KnownCustomer[]): boolean {
  const known = customers.flatMap((customer) => customer.packages);
  return (
    customers.length === 1 && packages.every((plan) => known.some((its) => startsLike(its, plan)))
  );
}

/** For each customer of a file, the records that have one of her phones. */
export async function loadWithPhone(
  work: Work,
  groups: readonly Rows[],
): Promise<Map<Rows, KnownCustomer[]>> {
  const phonesIn = (rows: Rows): string[] => rows.flatMap(({ customer }) => phonesOf(customer));
  const customers = await loadCustomers(work, distinct(groups.flatMap(phonesIn)));
  const byPhone = groupBy(
    customers.flatMap((known) => phonesOf(known.details).map((phone) => ({ phone, known }))),
    ({ phone }) => phone,
  );
  const found = groups.map((rows) => {
    const sharing = phonesIn(rows).flatMap((phone) => byPhone.get(phone) ?? []);
    return [rows, distinct(sharing.map(({ known }) => known))] as const;
  });
  // A row that was imported before is known by that alone, which saves loading her sessions.
  const doubtful = found.filter(
    ([rows, known]) => !rows.every((entry) => wasImported(entry, known)),
  );
  await addSessions(work, distinct(doubtful.flatMap(([, known]) => known)));
  return new Map(found);
}
