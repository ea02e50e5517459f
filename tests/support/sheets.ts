import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import readXlsxFile from 'read-excel-file/node';
import writeXlsxFile from 'write-excel-file/node';

const customer = {
  'Tên mẹ': 'Trần Thu Hà',
  'Tên bé': 'Bông',
  'Ngày sinh bé': '28/12/2026',
  'Số điện thoại': '0912345678',
  'Địa chỉ': '12 Cao Thắng, hẻm 3',
  Quận: 'Q3',
  'Dịch vụ': 'Tắm bé',
  'Ghi chú': '',
  'Ngày bắt đầu': '7/1/2027',
  Giờ: '9h30',
  'Số buổi': '3',
  'Thời lượng': '',
  Thứ: '',
  'Điều dưỡng': '',
};

const nurse = {
  'Họ tên': 'Võ Hải Yến',
  'Số điện thoại': '0987654321',
  'Khu vực': 'Q1, Q3',
  'Kỹ năng': 'Tắm bé, chăm mẹ',
  'Ngày làm việc': 'T2-T7',
  'Ngày ký hợp đồng': '1/6/2026',
  'Dụng cụ': 'Tắm bé',
};

/** A header, and a row for each set of changes to `usual`. Each row has a phone of its own. */
function rowsOf(usual, changes) {
  const phone = (index) => `0${Number(usual['Số điện thoại']) + index}`;
  const records = changes.map((change, index) => ({
    ...usual,
    'Số điện thoại': phone(index),
    ...change,
  }));
  return [Object.keys(records[0] ?? usual), ...records.map(Object.values)];
}

export const customerRows = (changes) => rowsOf(customer, changes);
export const nurseRows = (changes) => rowsOf(nurse, changes);

export function csvOf(rows, options = {}) {
  return Buffer.from(stringify(rows, options));
}

/** A workbook from `{ name: rows }`, written by another library than the one under test. */
export function xlsxOf(sheets) {
  const all = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeXlsxFile(all).toBuffer();
}

export function csvRecords(bytes) {
  return parse(bytes, { bom: true, columns: true });
}

/** Each sheet's rows by its name, as objects keyed by the header. */
export async function xlsxRecords(bytes) {
  const sheets = await readXlsxFile(bytes);
  return Object.fromEntries(
    sheets.map(({ sheet, data: [header, ...rows] }) => [
      sheet,
      rows.map((row) => Object.fromEntries(header.map((title, index) => [title, row[index]]))),
    ]),
  );
}
