import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AnyPhone, MobilePhone, Name } from '#types/core/fields';
import { NewCustomer } from '#types/customers/customer';
import { validate } from '#lib/core/validation';
import { formatPhone } from '#lib/text/format/numbers';

test('a mobile number is the same however it is typed', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' ', '.', '-', '\u00a0', '\u2011', '–', '\u200b'), {
    minLength: 9,
    maxLength: 9,
  });
  fc.assert(
    fc.property(
      fc.stringMatching(/^[35789]\d{8}$/),
      fc.constantFrom('0', '+84', '84', '(+84) ', '+84 0'),
      gaps,
      (digits, prefix, between) => {
        const typed = prefix + [...digits].map((digit, index) => between[index] + digit).join('');
        expect(MobilePhone.parse(typed)).toBe(`0${digits}`);
      },
    ),
  );
});

test.each([
  '912345678',
  '841234567',
  '091234567',
  '09123456789',
  '0112345678',
  '09123456a8',
  '02838000000',
])('%s is not a mobile number', (typed) => {
  expect(validate(MobilePhone, typed).errors).toEqual([{ field: '', code: 'mobile_phone' }]);
});

test('a family’s number may be a landline', () => {
  expect(AnyPhone.parse('(028) 3800 0000')).toBe('02838000000');
});

test.each(['+82 10 5550 0123', '0082-10-5550-0123', '+82 (0)10 5550 0123', '＋８２1055500123'])(
  'a family may have the foreign number %s, and staff may not',
  (typed) => {
    expect(AnyPhone.parse(typed)).toBe('+821055500123');
    expect(validate(MobilePhone, typed).errors).toEqual([{ field: '', code: 'mobile_phone' }]);
  },
);

test.each(['+82 10', '+84 12 345 678', '+0912345678', '821055500123'])('%s is no number', (typed) =>
  expect(validate(AnyPhone, typed).errors).toEqual([{ field: '', code: 'phone' }]),
);

test.each(['0912 345 678', '028 3822 9999', '+82 10 5550 0123', '+886 91234 5678'])(
  '%s is shown as it is read aloud',
  (shown) => expect(formatPhone(AnyPhone.parse(shown))).toBe(shown),
);

test('text keeps its spelling, trimmed and in NFC', () => {
  expect(Name.parse(' Đặng Thị Huệ '.normalize('NFD'))).toBe('Đặng Thị Huệ');
});

test('each bad field gets one error that names its cause', () => {
  const typed = {
    motherName: '  ',
    phone: '123',
    address: 'x'.repeat(501),
    district: 'Quận 3',
    service: 'massage',
    otherBabies: [{ birthWeightG: 9 }],
  };
  expect(validate(NewCustomer, typed).errors).toEqual([
    { field: 'motherName', code: 'required' },
    { field: 'phone', code: 'phone' },
    { field: 'address', code: 'too_long' },
    { field: 'district', code: 'district' },
    { field: 'service', code: 'invalid' },
    { field: 'otherBabies.0.birthWeightG', code: 'out_of_range' },
  ]);
});
