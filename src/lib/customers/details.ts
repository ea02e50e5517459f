import type { Customer, CustomerChanges, NewCustomer } from '#types/customers/customer';
import { type Babies, babyOf } from './babies';

/** What a coordinator types about a customer. */
export type CustomerDetails = Babies &
  Pick<Customer, Exclude<keyof NewCustomer, 'consent' | 'babyId' | keyof Babies>>;

type Required = Pick<CustomerDetails, 'motherName' | 'phone' | 'address' | 'district' | 'service'>;

export function detailsOf(customer: Required & CustomerChanges): CustomerDetails {
  return {
    motherName: customer.motherName,
    ...babyOf(customer),
    otherBabies: (customer.otherBabies ?? []).map(babyOf),
    phone: customer.phone,
    contactName: customer.contactName ?? null,
    contactPhone: customer.contactPhone ?? null,
    address: customer.address,
    district: customer.district,
    ward: customer.ward ?? null,
    lat: customer.lat ?? null,
    lng: customer.lng ?? null,
    landmark: customer.landmark ?? null,
    service: customer.service,
    notes: customer.notes ?? '',
    offerNote: customer.offerNote ?? '',
  };
}

/** A new address loses the old one's coordinates and landmark, and a new district its ward, unless new ones come too. */
export function applyChanges(before: CustomerDetails, changes: CustomerChanges): CustomerDetails {
  const after = detailsOf({ ...before, ...changes });
  const newDistrict = after.district !== before.district;
  const samePoint = after.lat === before.lat && after.lng === before.lng;
  const moved = (newDistrict || after.address !== before.address) && !changes.keepCoordinates;
  if (moved && samePoint) after.lat = after.lng = null;
  if (moved && after.landmark === before.landmark) after.landmark = null;
  if (newDistrict && changes.ward === undefined) after.ward = null;
  return after;
}
