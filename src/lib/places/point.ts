import type { Customer } from '#types/customers/customer';
import { districtCentres } from '#shared/places/district-centres';
import { wards } from '#shared/places/wards';
import type { Point } from './ride';

export type Place = Pick<Customer, 'lat' | 'lng' | 'ward' | 'district'>;

/** Coordinates if known, else the ward's centre, else the district's. */
export function pointOf({ lat, lng, ward, district }: Place): Point {
  if (lat !== null && lng !== null) return { lat, lng };
  const centre = (ward ? wards.get(ward) : undefined) ?? districtCentres.get(district);
  if (!centre) throw new RangeError(`No district has the code ${district}.`);
  return centre;
}
