import type { Customer } from '#types/customers/customer';
import { districts } from '#shared/places/districts';
import { provinces } from '#shared/places/provinces';
import { fold } from '../text/search';
import type { Point } from './ride';

export type Destination = Pick<Customer, 'address' | 'district' | 'lat' | 'lng'>;

export const APPLE_MAPS = 'https://maps.apple.com/';

export function appleDirectionsUrl(destination: Destination): string {
  return `${APPLE_MAPS}?daddr=${targetOf(destination)}`;
}

export function motorbikeDirectionsUrl(destination: Destination): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${targetOf(destination)}&travelmode=two-wheeler`;
}

export function mapUrlOf({ lat, lng }: Point): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}

function targetOf(destination: Destination): string {
  const { lat, lng } = destination;
  return lat !== null && lng !== null
    ? `${lat},${lng}`
    : encodeURIComponent(fullAddress(destination));
}

/** Street names repeat across districts, so a map needs the parts that people leave out. */
function fullAddress({ address, district: code }: Destination): string {
  const district = districts.get(code);
  const areas = district ? [district.name, provinces.get(district.province) ?? ''] : [];
  return [address, ...areas.filter((area) => !wordsOf(address).includes(wordsOf(area)))].join(', ');
}

/** With a space on each side of every word, so that "Quận 10" does not hold "Quận 1". */
function wordsOf(text: string): string {
  return ` ${fold(text)} `.replace(/[^a-z0-9]+/g, ' ');
}
