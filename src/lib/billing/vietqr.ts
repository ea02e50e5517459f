import type { BankAccount } from '#types/billing/money';
import { fold } from '../text/search';

const NAPAS = 'A000000727';
const TO_AN_ACCOUNT = 'QRIBFTTA';
const DONG = '704';
const MESSAGE_LENGTH = 25;

export interface Transfer extends BankAccount {
  /** Without it, the payer types the amount. */
  amount?: number;
  /** Its accents and signs are dropped, and it is cut to what banks take. */
  message?: string;
}

/** What a VietQR code holds: an EMV merchant-presented payload, as NAPAS fills it in. */
export function vietQrPayload({ bankBin, bankAccount, amount, message = '' }: Transfer): string {
  const hasAmount = amount !== undefined && amount > 0;
  const payee = field('00', bankBin) + field('01', bankAccount);
  const payload = [
    field('00', '01'),
    field('01', hasAmount ? '12' : '11'),
    field('38', field('00', NAPAS) + field('01', payee) + field('02', TO_AN_ACCOUNT)),
    field('53', DONG),
    field('54', hasAmount ? String(amount) : ''),
    field('58', 'VN'),
    field('62', field('08', plainMessage(message))),
    '6304',
  ].join('');
  return payload + checksum(payload);
}

function field(id: string, value: string): string {
  return value && `${id}${String(value.length).padStart(2, '0')}${value}`;
}

function plainMessage(message: string): string {
  return message
    .replace(/\p{Lu}\p{M}*|\p{Ll}\p{M}*/gu, (letter) =>
      /^\p{Lu}/u.test(letter) ? fold(letter).toUpperCase() : fold(letter),
    )
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim()
    .slice(0, MESSAGE_LENGTH)
    .trim();
}

/** CRC-16/CCITT-FALSE. */
function checksum(text: string): string {
  let crc = 0xffff;
  for (const character of text) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}
