import { ImportedPackage, type SampleRow } from '#types/imports/import';
import type { DayRange } from '#types/leave/leave';
import type { Change } from '#lib/booking/moves';
import { batchesOf } from '#lib/imports/batches';
import { type CustomerEntry, customerReader } from '#lib/imports/customer-row';
import { hasStarted, restOf } from '#lib/imports/remaining-package';
import { Repeats } from '#lib/imports/repeats';
import { expandPackage } from '#lib/packages/expand';
import { Roster } from '#lib/spreadsheets/cells/roster';
import { book } from '../booking/book';
import { loadProvincesServed } from '../company/service-area';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { inSlices } from '../core/pacing';
import type { Refusal } from '../core/refusal';
import { insertCustomer } from '../customers/write';
import { loadClosures } from '../leave/closures';
import { loadNurses } from '../nurses/directory';
import { lockSchedule } from '../sessions/schedule';
import type { BatchResult, Importer } from './importer';
import { findKnownCustomers, identityOf, importedEvent } from './known-customers';
import { refuseOverlaps } from './overlaps';

const ROWS_AT_ONCE = 200;

async function check(
  work: Work,
  entries: readonly CustomerEntry[],
  closures: readonly DayRange[],
): Promise<void> {
  for await (const slice of inSlices(entries, ROWS_AT_ONCE)) {
    for (const { row, pattern } of slice) {
      if (pattern && hasStarted(pattern, closures, work.now))
        row.refuse('firstDay', 'in_past', { remaining: restOf(pattern, closures, work.now) });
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
  { pattern, nurse }: CustomerEntry,
  closures: readonly DayRange[],
): Change[] {
  const nurseId = nurse?.userId ?? null;
  if (!pattern) return nurse ? [{ kind: 'main_nurse', customerId, nurseId }] : [];
  return expandPackage(pattern, closures).map((session) => {
    return { kind: 'add', ...session, startAt: Date.parse(session.startAt), customerId, nurseId };
  });
}

async function write(
  context: Context,
  entries: readonly CustomerEntry[],
  closures: readonly DayRange[],
): Promise<BatchResult> {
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

function sampleOf({ row, customer, pattern, nurse }: CustomerEntry): SampleRow {
  const { motherName: name, phone, district, service } = customer;
  return {
    row: row.number,
    name,
    phone,
    districts: [district],
    services: [service],
    visits: pattern && ImportedPackage.parse(pattern),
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
