import type { Language } from '#types/accounts/account';
import { termMessages } from '#shared/messages/core/terms';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { remembering } from '#lib/core/remembering';
import { writeDistrict } from '#lib/spreadsheets/cells/places';
import { formatWeekdays } from '#lib/text/format/dates';
import { formatPhone } from '#lib/text/format/numbers';
import { loadServiceArea } from '../company/service-area';
import type { Work } from '../core/context';
import { fromJson, type Json } from '../database/columns';
import type { NurseRow } from '../database/tables/nurses';
import { type Column, type OutputSheet, sheetOf } from '../spreadsheets/output';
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
  const served = await loadServiceArea(db);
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
