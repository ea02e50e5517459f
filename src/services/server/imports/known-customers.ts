import type { DayRange } from '#types/leave/leave';
import { distinct, groupBy } from '#lib/core/collections';
import type { CustomerEntry } from '#lib/imports/customer-row';
import { hasPackage, type Origin, type PastSession } from '#lib/imports/remaining-package';
import { plain } from '#lib/spreadsheets/cells/cell';
import type { Work } from '../core/context';
import type { HistoryEvent } from '../core/history';
import { fromJson } from '../database/columns';

function personOf({ phone, motherName }: { phone: string; motherName: string }): string {
  return `${phone} ${plain(motherName)}`;
}

/** Two rows are one customer if they share phone, name, service and start date. */
export function identityOf({ customer, pattern }: CustomerEntry): string {
  return `${personOf(customer)} ${customer.service} ${pattern?.firstDay}`;
}

/** Keeps the row's start date, by which it is known again after the nurse's visits have been moved. */
export function importedEvent(
  customerId: string,
  { customer, pattern }: CustomerEntry,
): HistoryEvent {
  const facts = { service: customer.service, firstDay: pattern?.firstDay ?? '' };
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
    namesakes.filter(({ entry: { pattern, customer }, id, service }) =>
      pattern
        ? hasPackage(
            { origin: origins.get(id), sessions: sessions.get(id) ?? [] },
            pattern,
            closures,
          )
        : service === customer.service,
    );
  // A row that was imported before is known by that alone, which saves loading the nurse's visits.
  const certain = new Set(matching(new Map()));
  const doubtful = namesakes.filter((namesake) => !certain.has(namesake));
  const sessions = await loadSessions(work, distinct(doubtful.map(({ id }) => id)));
  return new Set(matching(sessions).map(({ entry }) => entry));
}
