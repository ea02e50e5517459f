import { formatWeekdays } from '#lib/text/format/dates';
import { formatPhone } from '#lib/text/format/numbers';
import { writeDistrict } from '#lib/desk/spreadsheets/cells/places';
import { remembering } from '#lib/desk/spreadsheets/remembering';
import { termMessages } from '#shared/messages/common/terms';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import type { Language } from '#types/people/account';
import type { Work } from '#services/server/core/context';
import { fromJson, type Json } from '#services/server/database/columns';
import type { NurseRow } from '#services/server/database/tables/nurses';
import { type Column, type OutputSheet, sheetOf } from '../files/output';
import { loadProvincesServed } from '../reference';
import { allPages } from './pages';

function listOf<Item>(items: Json<Item[]>, nameOf: (item: Item) => string): string {
  return fromJson(items).map(nameOf).join(', ');
}

export async function nurseSheet({ db }: Work, language: Language): Promise<OutputSheet> {
  const [titles, words, terms] = [
    columnMessages[language],
    fileMessages[language],
    termMessages[language],
  ];
  const served = await loadProvincesServed(db);
  const districtName = remembering((code) => writeDistrict(code, served));
  const columns: Column<NurseRow>[] = [
    { title: titles.fullName, width: 26, value: (nurse) => nurse.fullName },
    { title: titles.phone, value: (nurse) => formatPhone(nurse.phone) },
    { title: titles.districts, width: 36, value: (nurse) => listOf(nurse.districts, districtName) },
    {
      title: titles.skills,
      width: 36,
      value: (nurse) => listOf(nurse.skills, (skill) => terms.shortServices[skill]),
    },
    {
      title: titles.availableDays,
      value: (nurse) => formatWeekdays(fromJson(nurse.availableDays), language) || words.none,
    },
    { title: titles.contractDate, type: 'day', value: (nurse) => nurse.contractDate },
    {
      title: titles.kits,
      width: 50,
      value: (nurse) => listOf(nurse.kits, (kit) => terms.kits[kit]),
    },
    { title: words.status, value: (nurse) => (nurse.active ? words.active : words.inactive) },
  ];
  const pages = allPages(db.selectFrom('nurses').selectAll(), {
    by: 'sortName',
    type: 'text',
    id: 'userId',
  });
  return sheetOf(words.sheets.nurses, columns, pages);
}
