import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesBetween } from '#lib/core/changes';

test('a field that is left out, or whose keys only stand in another order, has not changed', () => {
  const before = {
    name: 'Hà',
    ward: '27154',
    babies: [{ name: 'Na', sex: null }],
    signs: ['fever'],
  };
  const after = { name: undefined, ward: null, babies: [{ sex: null, name: 'Na' }], signs: [] };

  expect(changesBetween(before, after)).toEqual({ ward: ['27154', null], signs: [['fever'], []] });
});

test('a record never differs from its own copy', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.string(), fc.jsonValue()), (record) => {
      expect(changesBetween(record, structuredClone(record))).toEqual({});
    }),
  );
});
