import { expect, test } from 'vitest';
import { appleDirectionsUrl, motorbikeDirectionsUrl } from '#lib/places/directions';

const home = { address: '12/3 Lê Lợi & hẻm #5', district: '770', lat: null, lng: null };
const target = (url, name) => new URL(url).searchParams.get(name);

test('directions go to the coordinates when they are known', () => {
  expect(appleDirectionsUrl({ ...home, lat: 10.77, lng: 106.68 })).toBe(
    'https://maps.apple.com/?daddr=10.77,106.68',
  );
});

test('otherwise they go to the address, with its district and city', () => {
  const whole = '12/3 Lê Lợi & hẻm #5, Quận 3, TP. Hồ Chí Minh';
  expect(target(appleDirectionsUrl(home), 'daddr')).toBe(whole);
  expect(target(motorbikeDirectionsUrl(home), 'destination')).toBe(whole);
  expect(target(motorbikeDirectionsUrl(home), 'travelmode')).toBe('two-wheeler');
});

test('a district that was typed is not repeated', () => {
  expect(target(appleDirectionsUrl({ ...home, address: '5 Lê Lợi, quan 3' }), 'daddr')).toBe(
    '5 Lê Lợi, quan 3, TP. Hồ Chí Minh',
  );
});

test('"Quận 10" in an address does not stand for "Quận 1"', () => {
  const address = '5 Lê Lợi, giáp Quận 10';
  expect(target(appleDirectionsUrl({ ...home, district: '760', address }), 'daddr')).toBe(
    `${address}, Quận 1, TP. Hồ Chí Minh`,
  );
});
