import type { Change } from '#lib/sessions/changes';
import { expandPackage } from '#lib/sessions/package';
import { batchesOf } from '#lib/desk/spreadsheets/batches';
import { Roster } from '#lib/desk/spreadsheets/cells/roster';
import { type CustomerEntry, customerReader } from '#lib/desk/spreadsheets/customer-row';
import { hasStarted, restOf } from '#lib/desk/spreadsheets/remaining-package';
import { Repeats } from '#lib/desk/spreadsheets/repeats';
import type { DayRange } from '#types/people/leave';
import { ImportedPackage, type SampleRow } from '#types/desk/import';
import { book } from '#services/server/sessions/booking/book';
import { lockSchedule } from '#services/server/sessions/booking/schedule';
import type { Context, Work } from '#services/server/core/context';
import { record } from '#services/server/core/history';
import type { Refusal } from '#services/server/core/refusal';
import { insertCustomer } from '#services/server/customers/write';
import { loadClosures } from '#services/server/people/leave/closures';
import { inSlices } from '../pacing';
import { loadNurses, loadProvincesServed } from '../reference';
import type { Importer, Outcome } from './importer';
import { findKnownCustomers, identityOf, importedEvent } from './known-customers';
import { refuseOverlaps } from './overlaps';

const ROWS_AT_ONCE = 200;

async function check(
  work: Work,
  entries: readonly CustomerEntry[],
  closures: readonly DayRange[],
): Promise<void> {
  for await (const slice of inSlices(entries, ROWS_AT_ONCE)) {
    for (const { row, visits } of slice) {
      if (visits && hasStarted(visits, closures, work.now))
        row.refuse('firstDay', 'in_past', { remaining: restOf(visits, closures, work.now) });
    }
  }
  await refuseOverlaps(
    work,
    entries.filter(({ row }) => row.isGood),
    closures,
  );
}

function changesFor(
  customerId: string,
  { visits, nurse }: CustomerEntry,
  closures: readonly DayRange[],
): Change[] {
  const nurseId = nurse?.userId ?? null;
  if (!visits) return nurse ? [{ kind: 'main_nurse', customerId, nurseId }] : [];
  return expandPackage(visits, closures).map((session) => {
    return { kind: 'add', ...session, startAt: Date.parse(session.startAt), customerId, nurseId };
  });
}

async function write(
  context: Context,
  entries: readonly CustomerEntry[],
  closures: readonly DayRange[],
): Promise<Outcome> {
  const created = new Map<string, CustomerEntry>();
  for (const entry of entries) created.set(await insertCustomer(context, entry.customer), entry);
  await record(context, ...[...created].map(([id, entry]) => importedEvent(id, entry)));

  const schedule = await lockSchedule(context, {
    customerIds: [...created.keys()],
    nurseIds: entries.map(({ nurse }) => nurse?.userId),
  });
  const changes = [...created].flatMap(([id, entry]) => changesFor(id, entry, closures));
  const { notices } = await book(context, schedule, changes, { holdPushes: true });
  return { notices };
}

function refuse({ row }: CustomerEntry, { code, details }: Refusal): void {
  const [error] = details.errors ?? [];
  if (code === 'overlap') row.refuse('nurse', code);
  else row.refuse(error?.field === 'nurseId' ? 'nurse' : 'district', error?.code ?? 'invalid');
}

function sampleOf({ row, customer, visits, nurse }: CustomerEntry): SampleRow {
  const { motherName: name, phone, district, service } = customer;
  return {
    row: row.number,
    name,
    phone,
    districts: [district],
    services: [service],
    visits: visits && ImportedPackage.parse(visits),
    nurseName: nurse?.fullName,
  };
}

export async function customerImporter({ db }: Work): Promise<Importer<CustomerEntry>> {
  const roster = new Roster([...(await loadNurses(db)).values()]);
  const closures = await loadClosures(db, '');
  return {
    read: customerReader(await loadProvincesServed(db), roster),
    repeats: new Repeats(identityOf, 'motherName'),
    findKnown: (work, entries) => findKnownCustomers(work, entries, closures),
    check: (work, entries) => check(work, entries, closures),
    sampleOf,
    batches: batchesOf,
    write: (context, entries) => write(context, entries, closures),
    refuse,
  };
}
