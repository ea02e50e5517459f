import { distinct, groupBy } from '#lib/collections';
import { plain } from '#lib/desk/spreadsheets/cells/cell';
import type { CustomerEntry } from '#lib/desk/spreadsheets/customer-row';
import {
  hasPackage,
  type Origin,
  type PastSession,
} from '#lib/desk/spreadsheets/remaining-package';
import type { DayRange } from '#types/people/leave';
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

async function loadImports({ db }: Work, ids: readonly string[]): Promise<Map<string, Origin>> {
  const imports = await db
    .selectFrom('history')
    .select(['subjectId', 'details'])
    .where('subjectId', 'in', ids)
    .where('action', '=', 'imported')
    .execute();
  return new Map(
    imports.map(({ subjectId, details }) => [subjectId, fromJson(details).facts ?? {}]),
  );
}

async function loadSessions(
  { db }: Work,
  ids: readonly string[],
): Promise<Map<string, PastSession[]>> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['customerId', 'service', 'status', 'startAt', 'endAt'])
    .where('customerId', 'in', ids)
    .execute();
  return groupBy(sessions, (session) => session.customerId);
}

export async function findKnownCustomers(
  work: Work,
  entries: readonly CustomerEntry[],
  closures: readonly DayRange[],
): Promise<Set<CustomerEntry>> {
  const phones = entries.map(({ customer }) => customer.phone);
  const withPhone = await work.db
    .selectFrom('customers')
    .select(['id', 'phone', 'motherName', 'service'])
    .where('phone', 'in', phones)
    .execute();
  if (withPhone.length === 0) return new Set();

  const byPerson = groupBy(withPhone, personOf);
  const namesakes = entries.flatMap((entry) =>
    (byPerson.get(personOf(entry.customer)) ?? []).map(({ id, service }) => ({
      entry,
      id,
      service,
    })),
  );
  const origins = await loadImports(work, distinct(namesakes.map(({ id }) => id)));
  const matching = (sessions: ReadonlyMap<string, PastSession[]>): typeof namesakes =>
    namesakes.filter(({ entry: { visits, customer }, id, service }) =>
      visits
        ? hasPackage(
            { origin: origins.get(id), sessions: sessions.get(id) ?? [] },
            visits,
            closures,
          )
        : service === customer.service,
    );
  // A row that was imported before is known by that alone, which saves loading her visits.
  const certain = new Set(matching(new Map()));
  const doubtful = namesakes.filter((namesake) => !certain.has(namesake));
  const sessions = await loadSessions(work, distinct(doubtful.map(({ id }) => id)));
  return new Set(matching(sessions).map(({ entry }) => entry));
}
