import { describeBaby, describeFinding, describeReadings } from '#lib/care/describe';
import { isAdultCare } from '#lib/customers/babies';
import { formatPhone } from '#lib/text/format/numbers';
import { spanOfMonth } from '#lib/desk/reports/month';
import { bookedMinutes, isHoliday, isLateSynced, minutesLate } from '#lib/desk/reports/work';
import type { RosterNurse } from '#lib/desk/spreadsheets/cells/roster';
import { clockOf, dayOf } from '#lib/time/vietnam-time';
import { termMessages } from '#shared/messages/common/terms';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import type { DayRange } from '#types/people/leave';
import type { Language } from '#types/people/account';
import type { Outcome } from '#types/sessions/report';
import type { Work } from '#services/server/core/context';
import { fromJson } from '#services/server/database/columns';
import type { SessionRow } from '#services/server/database/tables/sessions';
import { loadClosures } from '#services/server/people/leave/closures';
import { type Column, type OutputSheet, sheetOf } from '../files/output';
import { loadNurses } from '../reference';
import { workedColumns } from '../reports/tally';
import { allPages } from './pages';

type Visit = Pick<SessionRow, (typeof workedColumns)[number] | 'id' | 'missedReason'> & {
  motherName: string | null;
  phone: string | null;
  nurse: RosterNurse | undefined;
  outcome: Outcome | undefined;
};

interface Scope {
  /** Every session that there has been, unless given. */
  month?: string;
  /** The monthly report goes to the accountant, who has no need of health data. */
  withCare: boolean;
}

function momentOf(time: number | null): string | null {
  return time === null ? null : `${dayOf(time)} ${clockOf(time)}`;
}

function workColumns(language: Language, closures: readonly DayRange[]): Column<Visit>[] {
  const [titles, words, terms] = [
    columnMessages[language],
    fileMessages[language],
    termMessages[language],
  ];
  const mark = (isSo: boolean): string => (isSo ? words.yes : '');
  return [
    { title: words.day, type: 'day', value: (visit) => dayOf(visit.startAt) },
    { title: titles.clock, width: 7, value: (visit) => clockOf(visit.startAt) },
    { title: titles.nurse, width: 26, value: ({ nurse }) => nurse?.fullName },
    { title: words.nursePhone, value: ({ nurse }) => nurse && formatPhone(nurse.phone) },
    { title: words.customer, width: 26, value: (visit) => visit.motherName },
    { title: titles.service, value: (visit) => terms.shortServices[visit.service] },
    { title: words.status, width: 21, value: (visit) => terms.sessionStatuses[visit.status] },
    { title: words.minutes, type: 'number', value: bookedMinutes },
    { title: words.startedAt, type: 'moment', value: (visit) => momentOf(visit.startedAt) },
    { title: words.endedAt, type: 'moment', value: (visit) => momentOf(visit.endedAt) },
    { title: words.reportedAt, type: 'moment', value: (visit) => momentOf(visit.reportedAt) },
    { title: words.lateMin, type: 'number', value: minutesLate },
    { title: words.lateSynced, width: 8, value: (visit) => mark(isLateSynced(visit)) },
    {
      title: words.holiday,
      width: 8,
      value: (visit) => mark(isHoliday(dayOf(visit.startAt), closures)),
    },
  ];
}

function describeTwins({ otherBabies }: Outcome, language: Language): string {
  return otherBabies
    .flatMap((readings, index) => {
      const measured = describeReadings(readings, language);
      return measured ? `${describeBaby([], index + 1, language)}: ${measured}` : [];
    })
    .join('; ');
}

function describeSigns({ outcome, service }: Visit, language: Language): string | undefined {
  const babies = isAdultCare(service) ? [] : [null];
  return outcome?.dangerSigns
    .map((sign) =>
      describeFinding({ level: 'urgent', kind: 'danger_sign', sign }, babies, language),
    )
    .join('; ');
}

function careColumns(language: Language): Column<Visit>[] {
  const words = fileMessages[language];
  return [
    { title: words.customerPhone, value: ({ phone }) => phone && formatPhone(phone) },
    { title: words.weight, type: 'number', value: ({ outcome }) => outcome?.babyWeightG },
    { title: words.temperature, type: 'number', value: ({ outcome }) => outcome?.babyTempC },
    {
      title: words.otherBabies,
      value: ({ outcome }) => outcome && describeTwins(outcome, language),
    },
    { title: words.dangerSigns, width: 36, value: (visit) => describeSigns(visit, language) },
    { title: words.missedReason, value: (visit) => visit.missedReason },
    { title: words.careNotes, width: 36, value: ({ outcome }) => outcome?.motherNotes },
    { title: words.issues, width: 36, value: ({ outcome }) => outcome?.issues },
    { title: words.sessionId, width: 38, value: (visit) => visit.id },
  ];
}

async function* visits({ db }: Work, { month, withCare }: Scope): AsyncGenerator<Visit[], void> {
  const nurses = await loadNurses(db);
  const { start, end } = month ? spanOfMonth(month) : { start: undefined, end: undefined };
  let sessions = db
    .selectFrom('sessions')
    // With an inner join, SQLite starts from the customers and sorts every session for one page.
    .leftJoin('customers', 'customers.id', 'sessions.customerId')
    .select(workedColumns.map((column) => `sessions.${column}` as const))
    .select(['sessions.id', 'missedReason', 'motherName', 'phone'])
    .$if(withCare, (query) => query.select('outcome'));
  if (end !== undefined) sessions = sessions.where('startAt', '<', end);
  const order = { by: 'sessions.startAt', type: 'number', id: 'sessions.id' } as const;
  for await (const page of allPages(sessions, order, start)) {
    yield page.map((visit) => ({
      ...visit,
      nurse: nurses.get(visit.nurseId ?? ''),
      outcome: visit.outcome ? fromJson(visit.outcome) : undefined,
    }));
  }
}

/** One row a session, earliest first. */
export async function sessionSheet(
  work: Work,
  language: Language,
  scope: Scope,
): Promise<OutputSheet> {
  const columns = [
    ...workColumns(language, await loadClosures(work.db, '')),
    ...(scope.withCare ? careColumns(language) : []),
  ];
  return sheetOf(fileMessages[language].sheets.sessions, columns, visits(work, scope));
}
