import { everyWeekday } from '#types/core/fields';
import { NewCustomer } from '#types/customers/customer';
import { ImportedPackage } from '#types/imports/import';
import type { ServiceType } from '#types/sessions/service';
import { remembering } from '../core/remembering';
import { isAdultCare } from '../customers/babies';
import type { PackagePattern } from '../packages/expand';
import { readOtherBabies } from '../spreadsheets/cells/babies';
import { type Reading, Unreadable } from '../spreadsheets/cells/cell';
import { readCoordinates, readCount, readGrams, readPhone } from '../spreadsheets/cells/numbers';
import { type Area, readArea, readWard } from '../spreadsheets/cells/places';
import type { Roster, RosterNurse } from '../spreadsheets/cells/roster';
import { readService, readSex } from '../spreadsheets/cells/terms';
import { countsHours, readClock, readDuration } from '../spreadsheets/cells/times';
import { readWeekdays } from '../spreadsheets/cells/weekdays';
import type { Row } from './row';

const USUAL_MINUTES = 60;

/** For a shift with a patient, a bare number up to this is as likely hours as minutes. */
export const MOST_HOURS = 24;

export interface CustomerEntry {
  row: Row;
  customer: NewCustomer;
  pattern: PackagePattern | undefined;
  nurse: RosterNurse | undefined;
}

type CellReader<Value> = (cell: string) => Reading<Value>;

/** For the columns that repeat a few values. */
interface Readers {
  area: CellReader<Area>;
  service: CellReader<ServiceType>;
  weekdays: CellReader<number[]>;
  nurse: CellReader<RosterNurse>;
}

function readCustomer(row: Row, readers: Readers): NewCustomer | undefined {
  const area = row.read('district', readers.area);
  return row.check(NewCustomer, {
    motherName: row.line('motherName'),
    babyName: row.line('babyName'),
    babyBirthDate: row.day('babyBirthDate'),
    phone: row.read('phone', readPhone),
    address: row.line('address'),
    district: area?.district,
    service: row.read('service', readers.service),
    notes: row.text('notes'),
    ward: area && (row.read('ward', (cell) => readWard(cell, area.district)) ?? area.ward),
    ...row.read('coordinates', readCoordinates),
    babySex: row.read('babySex', readSex),
    birthWeightG: row.read('birthWeightG', readGrams),
    otherBabies: row.read('otherBabies', readOtherBabies),
    offerNote: row.text('offerNote'),
  });
}

function readLength(row: Row, service: ServiceType | undefined): number | undefined {
  return row.read('durationMin', (cell) => {
    if (countsHours(row.sheet.titleOf('durationMin'))) return readDuration(cell, 60);
    const isUnclear = service && isAdultCare(service) && Number(cell) <= MOST_HOURS;
    return isUnclear ? new Unreadable('duration') : readDuration(cell);
  });
}

/** A row may have no package, but not a part of one. */
function readPackage(
  row: Row,
  readers: Readers,
  service: ServiceType | undefined,
): ImportedPackage | undefined {
  const needed = {
    firstDay: row.day('firstDay'),
    clock: row.read('clock', readClock),
    count: row.read('count', readCount),
  };
  const durationMin = readLength(row, service) ?? USUAL_MINUTES;
  const weekdays = row.read('weekdays', readers.weekdays) ?? everyWeekday;
  if (Object.values(needed).every((value) => value === undefined)) return undefined;
  for (const field of ['firstDay', 'clock', 'count'] as const) {
    if (needed[field] === undefined) row.refuse(field, 'incomplete_package');
  }
  return row.check(ImportedPackage, { ...needed, durationMin, weekdays });
}

/** Reads rows into what the customer form and the package form would send. */
export function customerReader(
  served: readonly string[],
  roster: Roster,
): (row: Row) => CustomerEntry | undefined {
  const readers = {
    area: remembering((cell) => readArea(cell, served)),
    service: remembering(readService),
    weekdays: remembering(readWeekdays),
    nurse: remembering((cell) => roster.read(cell)),
  };
  return (row) => {
    const customer = readCustomer(row, readers);
    const pattern = readPackage(row, readers, customer?.service);
    const nurse = row.read('nurse', readers.nurse);
    if (!customer || !row.isGood) return undefined;
    return { row, customer, pattern: pattern && { ...pattern, service: customer.service }, nurse };
  };
}
