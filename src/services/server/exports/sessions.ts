import type { Language } from '#types/accounts/account';
import { termMessages } from '#shared/messages/core/terms';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import type { RosterNurse } from '#lib/spreadsheets/cells/roster';
import type { IsHoliday } from '#lib/holidays/calendar';
import { formatPhone } from '#lib/text/format/numbers';
import { spanOfMonth } from '#lib/time/month';
import { clockOf, dayOf } from '#lib/time/vietnam-time';
import { bookedMinutes, isLateSynced, minutesLate, workedColumns } from '#lib/work/totals';
import type { Work } from '../core/context';
import type { SessionRow } from '../database/tables/sessions';
import { loadHolidays } from '../holidays/holidays';
import { loadNurses } from '../nurses/directory';
import { type Column, type OutputSheet, sheetOf } from '../spreadsheets/output';
import { careColumns, careOf, type ExportedCare } from './care';
import { allPages } from './pages';

type ExportedSession = Pick<SessionRow, (typeof workedColumns)[number]> &
  ExportedCare & {
    motherName: string | null;
    nurse: RosterNurse | undefined;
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

function workColumns(language: Language, isHoliday: IsHoliday): Column<ExportedSession>[] {
  const [titles, words, terms] = [
    columnMessages[language],
    fileMessages[language],
    termMessages[language],
  ];
  const mark = (isSo: boolean): string => (isSo ? words.yes : '');
  return [
    { title: words.day, type: 'day', value: (session) => dayOf(session.startAt) },
    { title: titles.clock, width: 7, value: (session) => clockOf(session.startAt) },
    { title: titles.nurse, width: 26, value: ({ nurse }) => nurse?.fullName },
    { title: words.nursePhone, value: ({ nurse }) => nurse && formatPhone(nurse.phone) },
    { title: words.customer, width: 26, value: (session) => session.motherName },
    { title: titles.service, value: (session) => terms.shortServices[session.service] },
    { title: words.status, width: 21, value: (session) => terms.sessionStatuses[session.status] },
    { title: words.minutes, type: 'number', value: bookedMinutes },
    { title: words.startedAt, type: 'moment', value: (session) => momentOf(session.startedAt) },
    {
      title: words.endedAt,
      type: 'moment',
      value: (session) => momentOf(session.endUnknown ? null : session.endedAt),
    },
    { title: words.reportedAt, type: 'moment', value: (session) => momentOf(session.reportedAt) },
    { title: words.lateMin, type: 'number', value: minutesLate },
    { title: words.lateSynced, width: 8, value: (session) => mark(isLateSynced(session)) },
    {
      title: words.holiday,
      width: 8,
      value: (session) => mark(isHoliday(dayOf(session.startAt))),
    },
  ];
}

/** It comes last, so that the first release's columns keep their places. */
function byOfficeColumn(language: Language): Column<ExportedSession> {
  const { byOffice: title, yes } = fileMessages[language];
  return { title, width: 10, value: (session) => (session.byOffice ? yes : '') };
}

async function* sessions(
  { db }: Work,
  { month, withCare }: Scope,
): AsyncGenerator<ExportedSession[], void> {
  const nurses = await loadNurses(db);
  const { start, end } = month ? spanOfMonth(month) : { start: undefined, end: undefined };
  let sessions = db
    .selectFrom('sessions')
    // With an inner join, SQLite starts from the customers and sorts every session for one page.
    .leftJoin('customers', 'customers.id', 'sessions.customerId')
    .select(workedColumns.map((column) => `sessions.${column}` as const))
    .select(['sessions.id', 'missedReason', 'motherName', 'phone'])
    .$if(withCare, (query) => query.select(['outcome', 'observations', 'babyName', 'otherBabies']));
  if (end !== undefined) sessions = sessions.where('startAt', '<', end);
  const order = { by: 'sessions.startAt', type: 'number', id: 'sessions.id' } as const;
  for await (const page of allPages(sessions, order, start)) {
    yield page.map((session) => ({
      ...session,
      ...careOf(session),
      nurse: nurses.get(session.nurseId ?? ''),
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
    ...workColumns(language, await loadHolidays(work.db)),
    ...(scope.withCare ? careColumns(language) : []),
    byOfficeColumn(language),
  ];
  return sheetOf(fileMessages[language].sheets.sessions, columns, sessions(work, scope));
}
