import { describe, expect, test } from 'vitest';
import { NewCustomer } from '#types/customers/customer';
import { applyChanges, detailsOf } from '#lib/customers/details';
import {
  mergeTyped,
  readCustomer,
  typeCustomer,
  typedCustomerErrors,
} from '#lib/customers/typed-customer';

const details = detailsOf({
  motherName: 'Trần Thu Hà',
  phone: '0912345678',
  address: '7 Kỳ Đồng',
  district: '770',
  service: 'newborn_bath',
  lat: 10.7812,
  lng: 106.6851,
  birthWeightG: 2400,
  otherBabies: [{ babyName: 'Gạo', birthWeightG: 850 }],
});
const opened = typeCustomer({ ...details, consentAt: null }, 'vi');
const saved = (typed) => applyChanges(details, NewCustomer.parse(readCustomer(typed)));

describe('the customer form', () => {
  test.each(['vi', 'en'])('opening and saving it changes nothing (%s)', (language) => {
    const typed = typeCustomer({ ...details, consentAt: null }, language);

    expect(typedCustomerErrors(typed)).toEqual([]);
    expect(saved(typed)).toEqual(details);
  });

  test('hidden baby fields neither stop a save nor change what is stored', () => {
    const adult = { ...opened, service: 'elderly_care', birthWeightG: '2,4' };

    expect(typedCustomerErrors(adult)).toEqual([]);
    expect(saved(adult)).toEqual({ ...details, service: 'elderly_care' });
  });

  test('after a stale save her changes win, and a colleague’s pin does not land on her address', () => {
    const typed = { ...opened, address: '9 Lê Lợi', notes: 'Tầng 3' };
    const latest = { ...opened, notes: 'Có chó', phone: '0987654321', mapLink: '10.5, 106.5' };

    expect(mergeTyped(opened, typed, latest)).toEqual({ ...typed, phone: '0987654321' });
  });
});
