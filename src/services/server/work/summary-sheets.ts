import type { Language } from '#types/accounts/account';
import type { ServiceType } from '#types/sessions/service';
import type { WorkSummary, WorkTotals } from '#types/work/work-summary';
import { termMessages } from '#shared/messages/core/terms';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import type { RosterNurse } from '#lib/spreadsheets/cells/roster';
import { formatPhone } from '#lib/text/format/numbers';
import { hoursOf, onTimePercent } from '#lib/work/totals';
import { inSlices } from '../core/pacing';
import { type Column, type OutputSheet, sheetOf } from '../spreadsheets/output';

const LINES_AT_ONCE = 500;

interface Line extends WorkTotals {
  name: string;
  phone?: string;
  service?: ServiceType;
}

function figureColumns(language: Language): Column<Line>[] {
  const words = fileMessages[language];
  const columns: Column<Line>[] = [
    { title: words.completed, value: (line) => line.completed },
    { title: words.hours, value: (line) => hoursOf(line.minutes) },
    { title: words.holiday, value: (line) => line.holiday },
    { title: words.lateSynced, value: (line) => line.lateSynced },
    { title: words.missed, value: (line) => line.missed },
    { title: words.cancelled, value: (line) => line.cancelled },
    { title: words.open, value: (line) => line.open },
    { title: words.onTime, value: onTimePercent },
  ];
  return columns.map((column) => ({ ...column, type: 'number' }));
}

/** A line for each nurse, and a line for each of her services, which are paid at different rates. */
export function summarySheets(
  summary: WorkSummary,
  roster: ReadonlyMap<string, RosterNurse>,
  language: Language,
): OutputSheet[] {
  const [titles, words, terms] = [
    columnMessages[language],
    fileMessages[language],
    termMessages[language],
  ];
  const nurses = summary.nurses.map(({ nurseId, nurseName, ...work }) => {
    return { ...work, name: nurseName ?? words.nobody, phone: roster.get(nurseId ?? '')?.phone };
  });
  const services = nurses.flatMap((nurse) => nurse.services.map((work) => ({ ...nurse, ...work })));

  const who: Column<Line>[] = [
    { title: titles.nurse, width: 26, value: (line) => line.name },
    { title: titles.phone, value: ({ phone }) => phone && formatPhone(phone) },
  ];
  const what: Column<Line> = {
    title: titles.service,
    value: ({ service }) => service && terms.shortServices[service],
  };
  const sheet = (name: string, columns: Column<Line>[], lines: Line[]): OutputSheet =>
    sheetOf(
      name,
      [...columns, ...figureColumns(language)],
      inSlices([...lines, { ...summary.totals, name: words.total }], LINES_AT_ONCE),
    );
  return [
    sheet(words.sheets.byNurse, who, nurses),
    sheet(words.sheets.byService, [...who, what], services),
  ];
}
