import { expect, test } from 'vitest';
import { keepInPlace, tidied } from '#lib/offers/board';

const offers = (ids, version = 1) => [...ids].map((id) => ({ id, version }));
const summary = (board) => board.map(({ offer, gone }) => (gone ? `(${offer.id})` : offer.id));

test('a taken offer keeps its place, and a new one comes last', () => {
  const first = keepInPlace([], offers('cba'));

  expect(summary(keepInPlace(first, offers('dca')))).toEqual(['c', '(b)', 'a', 'd']);
});

test('an offer that is open again is shown with its new times', () => {
  const gone = keepInPlace(keepInPlace([], offers('a')), []);

  expect(keepInPlace(gone, offers('a', 2))).toEqual([{ offer: offers('a', 2)[0], gone: false }]);
});

test('an urgent offer moves no card, and goes on top once the board is tidied', () => {
  const [usual, urgent] = [
    { id: 'usual', urgent: false },
    { id: 'urgent', urgent: true },
  ];
  const shown = keepInPlace(keepInPlace([], [usual]), [urgent, usual]);

  expect(shown.map(({ offer }) => offer)).toEqual([usual, urgent]);
  expect(tidied(shown).map(({ offer }) => offer)).toEqual([urgent, usual]);
});
