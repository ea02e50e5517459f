import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasPhrase, togglePhrase } from '#lib/text/phrases';

test('a phrase becomes a sentence of its own, and a second tap takes it out', () => {
  const both = togglePhrase(togglePhrase('', 'Mẹ ổn'), 'Sữa về đều');
  expect(both).toBe('Mẹ ổn. Sữa về đều');
  expect(togglePhrase(both, 'Mẹ ổn')).toBe('Sữa về đều');
});

test('a phrase inside a longer sentence is not taken for the phrase', () => {
  expect(hasPhrase('Không căng ngực', 'căng ngực')).toBe(false);
});

test('adding and removing a phrase keeps what was typed', () => {
  const note = fc
    .array(fc.constantFrom('bé', '3.200', '38,5', ' ', '. ', '\n', '?'))
    .map((parts) => parts.join(''));
  const bare = (text) => text.trim().replace(/\.$/, '').trim();
  fc.assert(
    fc.property(note, (typed) => {
      const added = togglePhrase(typed, 'Mẹ ổn');
      expect(hasPhrase(added, 'Mẹ ổn')).toBe(true);
      expect(bare(togglePhrase(added, 'Mẹ ổn'))).toBe(bare(typed));
    }),
  );
});
