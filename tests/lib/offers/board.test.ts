import { expect, test } from 'vitest';
import { keepInPlace } from '#lib/offers/board';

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
