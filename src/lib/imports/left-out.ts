import { footerWords } from '#shared/imports/words';
import { isBlank, plain } from '../spreadsheets/cells/cell';
import type { TableRow } from '../spreadsheets/table';

// Rows under a header that stand for nobody.

const TOTAL_LABEL =
  /^(?:tong|cong|total|totals|subtotal|grand total|sum)(?:[ :]+(?:cong|so|khach|hang|buoi|ca|nguoi|dieu duong|customers|nurses|sessions|\d+))*[ :]*$/;
const BALANCE_LABEL = /^(?:so du|tong|cong|total|opening|closing|beginning|ending|balance)\b/;
const DATE_LINE = /\bngay\b[\d ./]*(?:\bthang\b|\d\/\d)|^date\b/;
const FOOTER_START = new RegExp(`^\\W*(?:${plain(footerWords).split(', ').join('|')})\\b`);
const WIDEST_FOOTER = 3;

export function holdsPhone(cell: string): boolean {
  return /(?:\d[ .-]?){9}/.test(cell);
}

/** "Tổng cộng" and figures, or figures alone. Mrs Tống has more to her row than that. */
export function isTotal({ cells }: TableRow, hasCount: boolean): boolean {
  const words = cells.filter((cell) => /\p{L}/u.test(cell)).map(plain);
  if (words.length === 0) return hasCount && !cells.some(holdsPhone);
  return TOTAL_LABEL.test(words.join(' ').replace(/\b\d+ /g, ''));
}

/** A statement's "Số dư đầu kỳ" or "Cộng phát sinh", or such a row's figures alone. */
export function isBalance({ cells }: TableRow): boolean {
  const label = cells.find((cell) => /\p{L}/u.test(cell));
  return label === undefined || BALANCE_LABEL.test(plain(label));
}

function couldBeFooter({ cells }: TableRow): boolean {
  return !cells.some(holdsPhone) && cells.filter((cell) => !isBlank(cell)).length <= WIDEST_FOOTER;
}

function opensFooter({ cells }: TableRow): boolean {
  return cells.map(plain).some((cell) => DATE_LINE.test(cell) || FOOTER_START.test(cell));
}

/** The place, date and signatures under a table. A bare name above them is an unfinished record. */
export function footerOf(rows: readonly TableRow[]): TableRow[] {
  const last = rows.slice(rows.findLastIndex((row) => !couldBeFooter(row)) + 1);
  const start = last.findIndex(opensFooter);
  return start < 0 ? [] : last.slice(start);
}
