import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatPoint, readMapLink } from '#lib/customers/map-link';

const home = { lat: 10.7812, lng: 106.6851 };

describe('a pasted map link', () => {
  test.each([
    'https://www.google.com/maps/place/K%E1%BB%B3+%C4%90%E1%BB%93ng/@10.79,106.67,17z/data=!3m1!4b1!4m6!3m5!8m2!3d10.7812!4d106.6851!16s',
    'https://www.google.com/maps/place/Nha/@10.79,106.67,17z/data=!4m9!3d10.1!4d106.1!3m5!8m2!3d10.7812!4d106.6851',
    'https://www.google.com/maps/@10.7812,106.6851,18z',
    'https://maps.google.com/?q=10.7812,106.6851',
    'https://www.google.com/maps/search/?api=1&query=10.7812%2C106.6851',
    'https://www.google.com/maps/search/10.7812,+106.6851?entry=tts',
    'https://www.google.com/maps/dir/10.70,106.60/10.7812,106.6851/@10.75,106.65,13z',
    'https://www.google.com/maps/dir/?api=1&origin=10.70,106.60&destination=10.7812,106.6851',
    'https://maps.apple.com/?address=7%20K%E1%BB%B3%20%C4%90%E1%BB%93ng&ll=10.7812,106.6851&q=Nh%C3%A0',
    'https://maps.apple.com/place?coordinate=10.7812%2C106.6851&name=Nh%C3',
    'Nhà em ở đây nha chị:\nhttps://maps.google.com/maps?q=10.7812,106.6851&z=17 ',
    'geo:10.7812,106.6851',
    ' (10.7812, 106.6851) ',
    '10,7812, 106,6851',
    `10°46'52.32"N 106°41'06.36"E`,
    `10°46'52.32"B 106°41'06.36"Đ`,
  ])('gives the pin and not the middle of the map: %s', (link) => {
    expect(readMapLink(link)).toEqual({ point: home });
  });

  test.each([
    ['https://maps.app.goo.gl/Xy12AbCd', 'short_link'],
    ['https://maps.apple/p/Ab12Cd', 'short_link'],
    ['https://www.google.com/maps/search/7+Ky+Dong', 'no_coordinates'],
    ['https://www.google.com/maps/dir/Cho+Ben+Thanh/Ky+Dong/@10.75,106.65,13z', 'no_coordinates'],
    ['7 Kỳ Đồng, Quận 3', 'no_coordinates'],
    ['106.6851, 10.7812', 'outside_vietnam'],
  ])('says why it has no place: %s', (link, problem) => {
    expect(readMapLink(link)).toEqual({ problem });
  });

  test('saved coordinates read back as they were, and no text breaks it', () => {
    const angle = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        angle(8, 23),
        angle(102, 110),
        fc.string({ unit: 'binary' }),
        (lat, lng, text) => {
          expect(readMapLink(formatPoint({ lat, lng }))).toEqual({ point: { lat, lng } });
          expect(() => readMapLink(`%${text}`)).not.toThrow();
        },
      ),
    );
  });
});
