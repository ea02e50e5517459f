import { customerReader } from '#lib/imports/customer-row';
import { openWorkbook } from '#lib/imports/workbook';
import { Roster } from '#lib/spreadsheets/cells/roster';
import { readTables } from '#services/server/spreadsheets/read-tables';

const roster = new Roster([{ userId: 'lan', fullName: 'Ngọc Lan', phone: '', active: true }]);

/** A customer file as the import reads it on 5 January 2027, before it looks at any record. */
export async function read(bytes, mapping) {
  const workbook = openWorkbook(await readTables(bytes, 'customers'), 'customers', mapping);
  const entries = workbook.rows.map(customerReader(['79'], roster, '2027-01-05')).filter(Boolean);
  return {
    records: entries.map(({ customer, packages, nurse }) => ({
      customer,
      pattern: packages[0],
      packages,
      nurse,
    })),
    numbers: workbook.rows.map((row) => row.number),
    problems: [...workbook.problems, ...workbook.rows.flatMap((row) => row.problems)],
    warnings: workbook.rows.flatMap((row) => row.warnings),
    layouts: workbook.layouts,
  };
}
