import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cashHeld } from '#lib/billing/cash';
import { paymentCodeOf, paymentCodesIn } from '#lib/billing/payment-code';

const anyCode = fc.uuid().map(paymentCodeOf);

test('a code has nine characters, none of which looks like another', () => {
  fc.assert(fc.property(anyCode, (code) => /^[^015 8BGILOQSUZ]{9}$/.test(code)));
});

test('a code is found behind a bank’s prefix, in any case and with a space in it', () => {
  fc.assert(
    fc.property(anyCode, fc.nat(9), (code, cut) => {
      const typed = `${code.slice(0, cut)} ${code.slice(cut)}`.toLowerCase();
      expect(paymentCodesIn(`MBVCB.4429.3372.ha ck${typed}.CT tu 0071`)).toContain(code);
    }),
  );
});

test('one wrong character, or two swapped, is no code', () => {
  fc.assert(
    fc.property(anyCode, anyCode, fc.nat(7), (code, other, at) => {
      const slip = code.slice(0, at) + other[at] + code.slice(at + 1);
      const swap = code.slice(0, at) + code[at + 1] + code[at] + code.slice(at + 2);
      for (const typed of [slip, swap].filter((typed) => typed !== code))
        expect(paymentCodesIn(typed)).toEqual([]);
    }),
  );
});

test('a hand-in covers the oldest cash first', () => {
  const receipts = [
    { amount: 300, paidAt: 2 },
    { amount: 500, paidAt: 1 },
  ];
  expect(cashHeld(receipts, [{ amount: 499 }])).toEqual({ inHand: 301, since: 1 });
  expect(cashHeld(receipts, [{ amount: 500 }])).toEqual({ inHand: 300, since: 2 });
  expect(cashHeld(receipts, [{ amount: 800 }])).toEqual({ inHand: 0, since: null });
});
