import type { Language } from '#types/accounts/account';
import type { DayRange } from '#types/leave/leave';
import { termMessages } from '#shared/messages/core/terms';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { wards } from '#shared/places/wards';
import { groupBy } from '#lib/core/collections';
import { remembering } from '#lib/core/remembering';
import { MOST_HOURS } from '#lib/imports/package-cells';
import { packageBehind } from '#lib/imports/remaining-package';
import type { PackagePattern } from '#lib/packages/expand';
import { writeBabiesAway, writeOtherBabies } from '#lib/spreadsheets/cells/babies';
import { writeDistrict } from '#lib/spreadsheets/cells/places';
import { Roster } from '#lib/spreadsheets/cells/roster';
import { formatDuration, formatWeekdays } from '#lib/text/format/dates';
import { formatPhone } from '#lib/text/format/numbers';
import { dayOf } from '#lib/time/vietnam-time';
import { loadServiceArea } from '../company/service-area';
import type { Work } from '../core/context';
import { babiesOf } from '../customers/present';
import { fromJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import type { SessionRow } from '../database/tables/sessions';
import { loadClosures } from '../leave/closures';
import { loadNurses } from '../nurses/directory';
import { type Column, type OutputSheet, sheetOf } from '../spreadsheets/output';
import { allPages } from './pages';

/** A row: a customer, with what is left of one of her packages if a row can say it. */
interface ExportedCustomer extends CustomerRow {
  pattern: PackagePattern | undefined;
  /** A row above has a package of the same service. */
  isRenewal: boolean;
  /** On her first row: the sessions left that no row can say. */
  irregular: number;
}

type SessionLeft = Pick<SessionRow, 'packageId' | 'nurseId' | 'service' | 'startAt' | 'endAt'>;

interface Names {
  district: (code: string) => string;
  nurse: (id: string) => string;
}

function rowsOf(
  customer: CustomerRow,
  left: readonly SessionLeft[],
  closures: readonly DayRange[],
): ExportedCustomer[] {
  const packages = [...groupBy(left, ({ packageId }) => packageId).values()].flatMap((sessions) => {
    const [{ service, nurseId } = customer] = sessions;
    const hasOneNurse = sessions.every((session) => session.nurseId === nurseId);
    const pattern = hasOneNurse ? packageBehind(sessions, service, closures) : undefined;
    return pattern ? { pattern, service, nurseId } : [];
  });
  const irregular = packages.reduce((rest, { pattern }) => rest - pattern.count, left.length);
  if (packages.length === 0)
    return [{ ...customer, pattern: undefined, isRenewal: false, irregular }];
  return packages.map((row, index) => ({
    ...customer,
    ...row,
    isRenewal: packages.findIndex(({ service }) => service === row.service) < index,
    irregular: index === 0 ? irregular : 0,
  }));
}

async function* customers({ db, now }: Work): AsyncGenerator<ExportedCustomer[], void> {
  const closures = await loadClosures(db, dayOf(now));
  const customers = db.selectFrom('customers').selectAll().where('erasedAt', 'is', null);
  for await (const page of allPages(customers, { by: 'createdAt', type: 'number', id: 'id' })) {
    const sessions = await db
      .selectFrom('sessions')
      .select(['customerId', 'packageId', 'nurseId', 'service', 'status', 'startAt', 'endAt'])
      .where(
        'customerId',
        'in',
        page.map(({ id }) => id),
      )
      .where('startAt', '>=', now)
      .execute();
    const scheduled = sessions
      .filter(({ status }) => status === 'scheduled')
      .sort((a, b) => a.startAt - b.startAt);
    const byCustomer = groupBy(scheduled, (session) => session.customerId);
    yield page.flatMap((customer) => rowsOf(customer, byCustomer.get(customer.id) ?? [], closures));
  }
}

function packageColumns(language: Language): Column<ExportedCustomer>[] {
  const titles = columnMessages[language];
  const length = (minutes: number): string | number =>
    minutes > MOST_HOURS ? minutes : formatDuration(minutes, language);
  return [
    { title: titles.firstDay, type: 'day', value: ({ pattern }) => pattern?.firstDay },
    { title: titles.clock, width: 7, value: ({ pattern }) => pattern?.clock },
    { title: titles.count, type: 'number', value: ({ pattern }) => pattern?.count },
    {
      title: titles.durationMin,
      type: 'number',
      value: ({ pattern }) => pattern && length(pattern.durationMin),
    },
    {
      title: titles.weekdays,
      value: ({ pattern }) => pattern && formatWeekdays(pattern.weekdays, language),
    },
  ];
}

/** The template's columns first, so that the file can be imported again. */
function columns(language: Language, names: Names): Column<ExportedCustomer>[] {
  const [titles, words, terms] = [
    columnMessages[language],
    fileMessages[language],
    termMessages[language],
  ];
  return [
    { title: titles.motherName, width: 26, value: (customer) => customer.motherName },
    { title: titles.babyName, value: (customer) => customer.babyName },
    { title: titles.babyBirthDate, type: 'day', value: (customer) => customer.babyBirthDate },
    { title: titles.phone, value: (customer) => formatPhone(customer.phone) },
    { title: titles.address, width: 36, value: (customer) => customer.address },
    { title: titles.district, value: (customer) => names.district(customer.district) },
    { title: titles.service, value: (customer) => terms.shortServices[customer.service] },
    { title: titles.notes, width: 36, value: (customer) => customer.notes },
    ...packageColumns(language),
    { title: titles.nurse, width: 26, value: ({ nurseId }) => nurseId && names.nurse(nurseId) },
    { title: titles.ward, value: ({ ward }) => ward && wards.get(ward)?.name },
    {
      title: titles.coordinates,
      value: ({ lat, lng }) => (lat === null ? null : `${lat}, ${lng}`),
    },
    { title: titles.babySex, value: ({ babySex }) => babySex && words.sexes[babySex] },
    { title: titles.birthWeightG, type: 'number', value: (customer) => customer.birthWeightG },
    {
      title: titles.otherBabies,
      value: (customer) => writeOtherBabies(fromJson(customer.otherBabies), words.sexes),
    },
    { title: titles.offerNote, value: (customer) => customer.offerNote },
    { title: words.status, value: (customer) => terms.customerStatuses[customer.status] },
    { title: words.visitsDone, type: 'number', value: (customer) => customer.visitsDone },
    { title: words.visitsTotal, type: 'number', value: (customer) => customer.visitsTotal },
    {
      title: words.irregular,
      type: 'number',
      value: ({ irregular }) => irregular || null,
    },
    { title: titles.contactName, value: (customer) => customer.contactName },
    {
      title: titles.contactPhone,
      value: ({ contactPhone }) => contactPhone && formatPhone(contactPhone),
    },
    { title: titles.babyAway, value: (customer) => writeBabiesAway(babiesOf(customer), language) },
    { title: titles.renewal, value: ({ isRenewal }) => (isRenewal ? 'x' : null) },
  ];
}

export async function customerSheet(work: Work, language: Language): Promise<OutputSheet> {
  const served = await loadServiceArea(work.db);
  const nurses = await loadNurses(work.db);
  const roster = new Roster([...nurses.values()]);
  const names = {
    district: remembering((code) => writeDistrict(code, served)),
    nurse: remembering((id) => {
      const nurse = nurses.get(id);
      return nurse ? roster.write(nurse) : '';
    }),
  };
  return sheetOf(
    fileMessages[language].sheets.customers,
    columns(language, names),
    customers(work),
  );
}
