import { groupBy } from '#lib/collections';
import { formatDuration, formatWeekdays } from '#lib/text/format/dates';
import { formatPhone } from '#lib/text/format/numbers';
import type { VisitPackage } from '#lib/sessions/package';
import { writeOtherBabies } from '#lib/desk/spreadsheets/cells/babies';
import { writeDistrict } from '#lib/desk/spreadsheets/cells/places';
import { Roster } from '#lib/desk/spreadsheets/cells/roster';
import { MOST_HOURS } from '#lib/desk/spreadsheets/customer-row';
import { packageBehind } from '#lib/desk/spreadsheets/remaining-package';
import { remembering } from '#lib/desk/spreadsheets/remembering';
import { dayOf } from '#lib/time/vietnam-time';
import { termMessages } from '#shared/messages/common/terms';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { wards } from '#shared/places/wards';
import type { Language } from '#types/people/account';
import type { Work } from '#services/server/core/context';
import { fromJson } from '#services/server/database/columns';
import type { CustomerRow } from '#services/server/database/tables/customers';
import { loadClosures } from '#services/server/people/leave/closures';
import { type Column, type OutputSheet, sheetOf } from '../files/output';
import { loadNurses, loadProvincesServed } from '../reference';
import { allPages } from './pages';

interface Family extends CustomerRow {
  /** What is left of her package, if one row can say it. */
  visits: VisitPackage | undefined;
  visitsLeft: number;
}

interface Names {
  district: (code: string) => string;
  nurse: (id: string) => string;
}

async function* families({ db, now }: Work): AsyncGenerator<Family[], void> {
  const closures = await loadClosures(db, dayOf(now));
  const customers = db.selectFrom('customers').selectAll().where('erasedAt', 'is', null);
  for await (const page of allPages(customers, { by: 'createdAt', type: 'number', id: 'id' })) {
    const sessions = await db
      .selectFrom('sessions')
      .select(['customerId', 'nurseId', 'service', 'status', 'startAt', 'endAt'])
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
    yield page.map((customer) => {
      const left = byCustomer.get(customer.id) ?? [];
      const hasOneNurse = left.every(({ nurseId }) => nurseId === customer.nurseId);
      const visits = hasOneNurse ? packageBehind(left, customer.service, closures) : undefined;
      return { ...customer, visits, visitsLeft: left.length };
    });
  }
}

function packageColumns(language: Language): Column<Family>[] {
  const titles = columnMessages[language];
  const length = (minutes: number): string | number =>
    minutes > MOST_HOURS ? minutes : formatDuration(minutes, language);
  return [
    { title: titles.firstDay, type: 'day', value: ({ visits }) => visits?.firstDay },
    { title: titles.clock, width: 7, value: ({ visits }) => visits?.clock },
    { title: titles.count, type: 'number', value: ({ visits }) => visits?.count },
    {
      title: titles.durationMin,
      type: 'number',
      value: ({ visits }) => visits && length(visits.durationMin),
    },
    {
      title: titles.weekdays,
      value: ({ visits }) => visits && formatWeekdays(visits.weekdays, language),
    },
  ];
}

/** The template's columns first, so that the file can be imported again. */
function columns(language: Language, names: Names): Column<Family>[] {
  const [titles, words, terms] = [
    columnMessages[language],
    fileMessages[language],
    termMessages[language],
  ];
  return [
    { title: titles.motherName, width: 26, value: (family) => family.motherName },
    { title: titles.babyName, value: (family) => family.babyName },
    { title: titles.babyBirthDate, type: 'day', value: (family) => family.babyBirthDate },
    { title: titles.phone, value: (family) => formatPhone(family.phone) },
    { title: titles.address, width: 36, value: (family) => family.address },
    { title: titles.district, value: (family) => names.district(family.district) },
    { title: titles.service, value: (family) => terms.shortServices[family.service] },
    { title: titles.notes, width: 36, value: (family) => family.notes },
    ...packageColumns(language),
    { title: titles.nurse, width: 26, value: ({ nurseId }) => nurseId && names.nurse(nurseId) },
    { title: titles.ward, value: ({ ward }) => ward && wards.get(ward)?.name },
    {
      title: titles.coordinates,
      value: ({ lat, lng }) => (lat === null ? null : `${lat}, ${lng}`),
    },
    { title: titles.babySex, value: ({ babySex }) => babySex && words.sexes[babySex] },
    { title: titles.birthWeightG, type: 'number', value: (family) => family.birthWeightG },
    {
      title: titles.otherBabies,
      value: (family) => writeOtherBabies(fromJson(family.otherBabies), words.sexes),
    },
    { title: titles.offerNote, value: (family) => family.offerNote },
    { title: words.status, value: (family) => terms.customerStatuses[family.status] },
    { title: words.visitsDone, type: 'number', value: (family) => family.visitsDone },
    { title: words.visitsTotal, type: 'number', value: (family) => family.visitsTotal },
    {
      title: words.irregular,
      type: 'number',
      value: ({ visits, visitsLeft }) => (visits ? null : visitsLeft || null),
    },
  ];
}

export async function customerSheet(work: Work, language: Language): Promise<OutputSheet> {
  const served = await loadProvincesServed(work.db);
  const nurses = await loadNurses(work.db);
  const roster = new Roster([...nurses.values()]);
  const names = {
    district: remembering((code) => writeDistrict(code, served)),
    nurse: remembering((id) => {
      const nurse = nurses.get(id);
      return nurse ? roster.write(nurse) : '';
    }),
  };
  return sheetOf(fileMessages[language].sheets.customers, columns(language, names), families(work));
}
