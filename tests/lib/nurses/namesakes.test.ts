import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nurseNames, tellApart } from '#lib/nurses/namesakes';

const rosterOf = (...fullNames) =>
  fullNames.map((fullName, index) => ({
    id: `n${index}`,
    fullName,
    phone: `0901000${100 + index}`,
  }));

function called(roster, length = 'short') {
  const names = nurseNames(tellApart(roster));
  return roster.map(({ id, fullName }) => names[length](id, fullName));
}

test('two nurses called Mai get their surnames, and nobody else changes', () => {
  expect(called(rosterOf('Nguyễn Thị Mai', 'Trần Thị Mai', 'Lê Ngọc Mai'))).toEqual([
    'Nguyễn Mai',
    'Trần Mai',
    'Ngọc Mai',
  ]);
});

test('nurses with one full name are told apart by their phones', () => {
  const roster = rosterOf('Nguyễn Thị Mai', 'Nguyễn Thị Mai', 'Trần Thị Mai');

  expect(called(roster)).toEqual(['Mai (…100)', 'Mai (…101)', 'Trần Mai']);
  expect(called(roster, 'full')).toEqual([
    'Nguyễn Thị Mai (…100)',
    'Nguyễn Thị Mai (…101)',
    'Trần Thị Mai',
  ]);
});

test('a renamed nurse loses her old label at once', () => {
  const names = nurseNames(tellApart(rosterOf('Nguyễn Thị Mai', 'Trần Thị Mai')));

  expect(names.short('n1', 'Trần Thị Lan')).toBe('Lan');
});

test('no two nurses of any roster are called the same', () => {
  const word = fc.constantFrom('Mai', 'Lê', 'Thị', 'Ngọc');
  const name = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(fc.array(name, { maxLength: 12 }), (fullNames) => {
      for (const length of ['short', 'full'])
        expect(new Set(called(rosterOf(...fullNames), length)).size).toBe(fullNames.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});
