import fc from 'fast-check';
import { expect, test } from 'vitest';
import { identifier, recognise } from '#lib/statements/identity';

const transfer = fc.record({
  paidOn: fc.constantFrom('2027-01-03', '2027-01-04'),
  amount: fc.constantFrom(500_000, 700_000),
  message: fc.constantFrom('tam be', 'dat coc'),
  reference: fc.constantFrom('FT1', 'FT2'),
  clock: fc.constantFrom('09:00', '15:00'),
});

/** From the start of a day until some moment, in either order, with or without references and times. */
const anExport = fc.record({
  from: fc.constantFrom('2027-01-03', '2027-01-04'),
  until: fc.nat(12),
  isNewestFirst: fc.boolean(),
  isBare: fc.boolean(),
});

test('however exports of an account overlap, each transfer counts exactly once', () => {
  const property = fc.property(
    fc.array(transfer, { maxLength: 12 }),
    fc.array(anExport),
    (account, exports) => {
      account.sort((a, b) => a.paidOn.localeCompare(b.paidOn));
      const known = [];
      const seen = new Set();
      for (const { from, until, isNewestFirst, isBare } of exports) {
        const shown = account.slice(0, until).filter(({ paidOn }) => paidOn >= from);
        for (const one of shown) seen.add(one);
        const rows = shown.map((one) => (isBare ? { ...one, reference: '', clock: null } : one));
        const inFile = (isNewestFirst ? rows.toReversed() : rows).map(identifier((text) => text));
        const pairs = recognise(inFile, known);
        known.push(...inFile.filter(({ id }) => !pairs.has(id)));
        expect(new Set(known.map(({ id }) => id)).size).toBe(seen.size);
        expect(known).toHaveLength(seen.size);
      }
    },
  );
  fc.assert(property, { seed: 23, numRuns: 500 });
});
