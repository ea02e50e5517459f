import { distinct, groupBy } from '#lib/collections';
import type { ClosedDays } from '#lib/sessions/package';
import { plain } from '#lib/desk/spreadsheets/cells/cell';
import type { CustomerEntry } from '#lib/desk/spreadsheets/customer-row';
import { hasPackage, type PackageHistory } from '#lib/desk/spreadsheets/remaining-package';
import type { Work } from '#services/server/core/context';
import type { HistoryEvent } from '#services/server/core/history';
import { fromJson } from '#services/server/database/columns';

function personOf({ phone, motherName }: { phone: string; motherName: string }): string {
  return `${phone} ${plain(motherName)}`;
}

/** Two rows are one customer if they share phone, name, service and start date. */
export function identityOf({ customer, visits }: CustomerEntry): string {
  return `${personOf(customer)} ${customer.service} ${visits?.firstDay}`;
}

/** Keeps the row's start date, by which it is known again after her visits have been moved. */
export function importedEvent(
  customerId: string,
  { customer, visits }: CustomerEntry,
): HistoryEvent {
  const facts = { service: customer.service, firstDay: visits?.firstDay ?? '' };
  return { action: 'imported', subjectId: customerId, facts };
}

async function loadPasts(
  { db }: Work,
  ids: readonly string[],
): Promise<(id: string) => PackageHistory> {
  const imports = await db
    .selectFrom('history')
    .select(['subjectId', 'details'])
    .where('subjectId', 'in', ids)
    .where('action', '=', 'imported')
    .execute();
  const sessions = await db
    .selectFrom('sessions')
    .select(['customerId', 'service', 'status', 'startAt', 'endAt'])
    .where('customerId', 'in', ids)
    .execute();
  const importsById = groupBy(imports, (entry) => entry.subjectId);
  const sessionsById = groupBy(sessions, (session) => session.customerId);
  return (id) => ({
    imports: (importsById.get(id) ?? []).map(({ details }) => fromJson(details).facts ?? {}),
    sessions: sessionsById.get(id) ?? [],
  });
}

export async function findKnownCustomers(
  work: Work,
  entries: readonly CustomerEntry[],
  closures: readonly ClosedDays[],
): Promise<Set<CustomerEntry>> {
  const phones = entries.map(({ customer }) => customer.phone);
  const withPhone = await work.db
    .selectFrom('customers')
    .select(['id', 'phone', 'motherName', 'service'])
    .where('phone', 'in', phones)
    .execute();
  if (withPhone.length === 0) return new Set();

  const byPerson = groupBy(withPhone, personOf);
  const namesakes = ({ customer }: CustomerEntry): typeof withPhone =>
    byPerson.get(personOf(customer)) ?? [];
  const pastOf = await loadPasts(work, distinct(entries.flatMap(namesakes).map(({ id }) => id)));
  return new Set(
    entries.filter((entry) =>
      namesakes(entry).some(({ id, service }) =>
        entry.visits
          ? hasPackage(pastOf(id), entry.visits, closures)
          : service === entry.customer.service,
      ),
    ),
  );
}
