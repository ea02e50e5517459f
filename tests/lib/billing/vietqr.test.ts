import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { banks } from '#shared/billing/banks';
import { vietQrPayload } from '#lib/billing/vietqr';

const published = readFileSync(new URL('vietqr-payloads.csv', import.meta.url), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => line.split(','));

test.each(published)(
  'the published payload for %s %s is reproduced',
  (bankBin, bankAccount, amount, message, payload) => {
    expect(vietQrPayload({ bankBin, bankAccount, amount: Number(amount), message })).toBe(payload);
  },
);

test('a message loses its accents and signs, and is cut to 25 characters', () => {
  const message = 'Lương tháng 1/2027 – Đỗ Thị Ánh';
  expect(vietQrPayload({ bankBin: '970436', bankAccount: '1234', message })).toContain(
    '62290825Luong thang 1 2027 Do Thi6304',
  );
});

test('no two banks share a number', () => {
  expect(new Set(banks.map(({ bin }) => bin)).size).toBe(banks.length);
});
