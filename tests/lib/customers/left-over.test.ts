import { expect, test } from 'vitest';
import { isAnotherCustomer } from '#lib/customers/left-over';

const draft = { motherName: 'Võ Kim Chi', phone: '091 234 5678' };

test.each([
  ['a corrected phone', 'Võ Kim Chi', '0912345679', false],
  ['a corrected name', 'Vũ Kim Chi', '0912345678', false],
  ['fields that are being retyped', '', '09', false],
  ['another name and phone', 'Trần Thu Hà', '098', true],
])('a draft with %s', (_case, motherName, phone, another) => {
  expect(isAnotherCustomer(draft, { motherName, phone })).toBe(another);
});

test('a draft that names nobody belongs to whoever is typed next', () => {
  expect(isAnotherCustomer({ motherName: '', phone: '' }, draft)).toBe(false);
});
