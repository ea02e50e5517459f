import { expect, test } from 'vitest';
import { receiptIdOf, withCashEntries } from '#lib/billing/own-cash';
import { moneyInWords } from '#lib/billing/papers';
import { givenPrices, readPricing } from '#lib/billing/typed-pricing';

test.each([
  [15_000, 'Mười lăm nghìn đồng'],
  [1_021_000, 'Một triệu không trăm hai mươi mốt nghìn đồng'],
  [2_000_000_000, 'Hai tỷ đồng'],
  [111, 'Một trăm mười một đồng'],
])('%i is said on a receipt as "%s"', (amount, words) => {
  expect(moneyInWords(amount)).toBe(words);
});

test('a named package that is booked short costs its share, unless a price is typed', () => {
  const sessions = Array(8).fill({ kind: 'add', service: 'newborn_bath' });
  const parts = [{ service: 'newborn_bath', count: 10, price: 2_000_000 }];
  expect(givenPrices('', sessions, parts)[0].price).toBe(1_600_000);
  expect(givenPrices('1tr5', sessions, parts)[0].price).toBe(1_500_000);
});

test('a discount needs a reason, and cannot exceed the price', () => {
  const quote = { prices: [{ service: 'newborn_bath', price: 2_000_000 }] };
  const read = (adjustment) =>
    readPricing({ price: '', direction: 'discount', adjustment, reason: '', deposit: '' }, quote);
  expect(read('7,5%')).toMatchObject({
    pricing: { adjustment: { amount: -150_000 } },
    errors: [{ field: 'reason' }],
  });
  expect(read('3tr').errors).toEqual([{ field: 'adjustment', code: 'out_of_range' }]);
});

test('a phone counts its own cash entry once, before and after the server does', () => {
  const entries = [{ kind: 'cash', key: 'ab'.repeat(16), visit: { id: 's' }, amount: 300 }];
  const before = {
    asked: [{ sessionId: 's', amount: 800, qr: 'code' }],
    inHand: 100,
    received: [],
  };
  const shown = withCashEntries(before, entries);
  expect(shown).toMatchObject({
    inHand: 400,
    asked: [{ amount: 500, qr: null }],
    received: [{ id: receiptIdOf(entries[0].key) }],
  });
  expect(withCashEntries(shown, entries)).toEqual(shown);
});
