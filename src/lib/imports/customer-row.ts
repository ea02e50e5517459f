import { type BabyAway, NewCustomer } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { remembering } from '../core/remembering';
import type { BabyFacts } from '../customers/combine';
import { readBabiesAway, readBabyNames, readOtherBabies } from '../spreadsheets/cells/babies';
import type { Reading } from '../spreadsheets/cells/cell';
import { readCoordinates, readGrams } from '../spreadsheets/cells/numbers';
import { readPhone, readPhones } from '../spreadsheets/cells/phones';
import { type Area, readArea, readWard } from '../spreadsheets/cells/places';
import type { Roster, RosterNurse } from '../spreadsheets/cells/roster';
import { readServices, readSex, readTick } from '../spreadsheets/cells/terms';
import { readHours } from '../spreadsheets/cells/times';
import { readWeekdays } from '../spreadsheets/cells/weekdays';
import { addDays } from '../time/vietnam-time';
import { readMoneyCells, type RowMoney } from './money-cells';
import { type PackageReaders, readPackages, readSizes, type RowPackage } from './package-cells';
import type { Row } from './row';

/** In days from today. A date without a year lies in the twelve months from its `earliest`. */
const days = { earliestStart: -182, earliestBirth: -270, oldestBaby: -12 * 365, latestDue: 366 };

/** What one row says: who the customer is, and her package for each service that it names. */
export interface CustomerEntry {
  row: Row;
  customer: NewCustomer;
  packages: RowPackage[];
  money: RowMoney | undefined;
  nurse: RosterNurse | undefined;
  /** The office says that this is a further package, and not an earlier row corrected. */
  isRenewal: boolean;
  /** The babies whom it adds to a record, once it has been judged. */
  twins?: BabyFacts[];
}

type CellReader<Value> = (cell: string) => Reading<Value>;

/** For the columns that repeat a few values. */
interface Readers extends PackageReaders {
  births: { earliest: string; oldest: string; latest: string };
  area: CellReader<Area>;
  services: CellReader<ServiceType[]>;
  nurse: CellReader<RosterNurse>;
}

/** "Ngày sinh" may as well be the mother's. */
function readBirthDate(row: Row, { births }: Readers): string | undefined {
  const day = row.day('babyBirthDate', births.earliest);
  const isBabys = day === undefined || (day >= births.oldest && day <= births.latest);
  return isBabys ? day : row.refuse('babyBirthDate', 'not_a_baby');
}

function readBabies(row: Row, readers: Readers): object {
  const [babyName, ...twins] = readBabyNames(row.name('babyName'));
  const babyBirthDate = readBirthDate(row, readers);
  const otherBabies = [
    ...twins.map((twin) => ({ babyName: twin, babyBirthDate })),
    ...(row.read('otherBabies', readOtherBabies) ?? []),
  ];
  const away = row.read('babyAway', readBabiesAway) ?? [];
  if (away.some(([position]) => position > otherBabies.length))
    row.refuse('babyAway', 'unknown_baby');
  const awayAt = (at: number): BabyAway | undefined =>
    away.find(([position]) => position === at)?.[1];
  return {
    babyName,
    babyBirthDate,
    babySex: row.read('babySex', readSex),
    birthWeightG: row.read('birthWeightG', readGrams),
    babyAway: awayAt(0),
    otherBabies: otherBabies.map((baby, index) => ({ ...baby, babyAway: awayAt(index + 1) })),
  };
}

/** Words in the phone's cell that name no contact are kept in the notes. */
function readContacts(row: Row): object {
  const phones = row.read('phone', readPhones);
  const second = row.read('contactPhone', readPhone);
  if (second && (phones?.contactPhone ?? second) !== second) row.refuse('phone', 'three_phones');
  return {
    phone: phones?.phone,
    contactPhone: second ?? phones?.contactPhone,
    contactName: row.name('contactName') || phones?.contactName,
    notes: [row.note('notes'), phones?.hasRemark && row.line('phone')].filter(Boolean).join('\n'),
  };
}

function readCustomer(
  row: Row,
  service: ServiceType | undefined,
  readers: Readers,
): NewCustomer | undefined {
  const area = row.read('district', readers.area);
  const details = {
    motherName: row.name('motherName'),
    address: row.line('address'),
    district: area?.district,
    service,
    ward: area && (row.read('ward', (cell) => readWard(cell, area.district)) ?? area.ward),
    offerNote: row.note('offerNote'),
  };
  const point = row.read('coordinates', readCoordinates);
  return row.check(
    NewCustomer,
    Object.assign(details, readBabies(row, readers), readContacts(row), point),
  );
}

/** Reads rows into what the customer form and the package form would send. */
export function customerReader(
  served: readonly string[],
  roster: Roster,
  today: string,
): (row: Row) => CustomerEntry | undefined {
  const readers: Readers = {
    earliestStart: addDays(today, days.earliestStart),
    births: {
      earliest: addDays(today, days.earliestBirth),
      oldest: addDays(today, days.oldestBaby),
      latest: addDays(today, days.latestDue),
    },
    area: remembering((cell) => readArea(cell, served)),
    services: remembering(readServices),
    hours: remembering(readHours),
    weekdays: remembering(readWeekdays),
    nurse: remembering((cell) => roster.read(cell)),
  };
  return (row) => {
    const services = row.read('service', readers.services) ?? [];
    const customer = readCustomer(row, services[0], readers);
    const sizes = readSizes(row, services.length || 1);
    const packages = readPackages(row, services, sizes, readers);
    const money = readMoneyCells(row, sizes);
    if (services.length > 1 && packages.length === 0) row.warn('service', 'first_service_only');
    const nurse = row.read('nurse', readers.nurse);
    const isRenewal = row.read('renewal', readTick) === true || row.isMarked;
    return customer && row.isGood
      ? { row, customer, packages, money, nurse, isRenewal }
      : undefined;
  };
}
