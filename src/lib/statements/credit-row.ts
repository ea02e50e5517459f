import type { Transfer } from '#types/statements/statement';
import { limits, moneyLimits } from '#shared/limits';
import type { Row } from '../imports/row';
import { plain } from '../spreadsheets/cells/cell';
import { readAmount } from '../spreadsheets/cells/numbers';
import { clockFromMinutes } from '../spreadsheets/cells/times';

const OUTGOING = /^(?:-|(?:d|dr|debit|no|ghi no|tien ra|chi|rut)\b)/;
const CLOCK = /(?<![\d:+])([01]?\d|2[0-3]):([0-5]\d)(?::[\d.]+)?(?: ?(am|pm|sa|ch)\b)?/;

/** A row in which money came in. */
export interface Credit extends Omit<Transfer, 'id'> {
  row: Row;
  sender: string;
}

/** Midnight is how a sheet writes a day without a time. */
function clockIn(cell: string): string | null {
  const [, hour, minute, half] = CLOCK.exec(cell.toLowerCase()) ?? [];
  const hours = half ? (Number(hour) % 12) + (['pm', 'ch'].includes(half) ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  return minutes > 0 ? clockFromMinutes(minutes) : null;
}

/** Whatever the payer or her bank wrote. Nobody can mend it, so it is never refused. */
function wordsIn({ sheet, source }: Row, field: 'message' | 'reference' | 'sender'): string {
  const cell = sheet.cell(source, field).slice(0, limits.notesLength);
  return cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed();
}

/** Undefined for a debit, and for a row that has a problem. */
export function readCredit(row: Row, today: string): Credit | undefined {
  const { sheet, source } = row;
  if (OUTGOING.test(plain(sheet.cell(source, 'direction')))) return undefined;
  const amount = row.read('credit', readAmount);
  if (amount === undefined || amount <= 0) return undefined;
  if (amount > moneyLimits.most) row.refuse('credit', 'out_of_range');

  const paidOn = row.day('paidOn') ?? row.refuse('paidOn', 'required');
  if (paidOn && paidOn > today) row.refuse('paidOn', 'in_future');
  if (!paidOn || !row.isGood) return undefined;
  return {
    row,
    paidOn,
    clock: clockIn(sheet.cell(source, 'paidOn')),
    amount,
    message: wordsIn(row, 'message'),
    reference: wordsIn(row, 'reference'),
    sender: wordsIn(row, 'sender'),
  };
}
