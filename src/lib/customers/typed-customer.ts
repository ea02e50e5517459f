import type { Language } from '#types/accounts/account';
import type { FieldError } from '#types/core/problem';
import type { BabyAway, BabyInput, Customer, NewCustomer, Sex } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { limits } from '#shared/limits';
import { type Parsed, parseWeight } from '../care/readings';
import { changesBetween, type FieldChanges } from '../core/changes';
import { formatNumber } from '../text/format/numbers';
import { babyField, isAdultCare } from './babies';
import { detailsOf } from './details';
import { formatPoint, readMapLink } from './map-link';

export interface TypedBaby {
  /** Null for a baby who is being added. */
  babyId: string | null;
  /** Blank while she is in care. */
  babyAway: BabyAway | '';
  babyName: string;
  babyBirthDate: string;
  babySex: Sex | null;
  birthWeightG: string;
}

/** A customer as she stands in the form. */
export interface TypedCustomer extends TypedBaby {
  service: ServiceType;
  motherName: string;
  phone: string;
  contactName: string;
  contactPhone: string;
  address: string;
  district: string;
  ward: string | null;
  mapLink: string;
  landmark: string;
  babyCount: number;
  /** Room for every possible baby; `babyCount` says how many are meant. */
  otherBabies: TypedBaby[];
  notes: string;
  offerNote: string;
  consent: boolean;
}

export function typeCustomer(customer: Customer, language: Language): TypedCustomer {
  const { service, motherName, phone, address, district, ward, lat, lng } = customer;
  return {
    service,
    motherName,
    phone,
    contactName: customer.contactName ?? '',
    contactPhone: customer.contactPhone ?? '',
    address,
    district,
    ward,
    mapLink: lat === null || lng === null ? '' : formatPoint({ lat, lng }),
    landmark: customer.landmark ?? '',
    ...typeBaby(customer, language),
    babyCount: customer.otherBabies.length + 1,
    otherBabies: Array.from({ length: limits.otherBabies }, (_, index) =>
      typeBaby(customer.otherBabies[index] ?? {}, language),
    ),
    notes: customer.notes,
    offerNote: customer.offerNote,
    consent: customer.consentAt !== null,
  };
}

/** Adult care hides the baby fields, so it says nothing of them. Twins share a birthday unless told. */
export function readCustomer(typed: TypedCustomer): NewCustomer {
  const { service, motherName, phone, address, district, ward, notes, offerNote, consent } = typed;
  const link = readMapLink(typed.mapLink);
  const point = link.problem ? { lat: null, lng: null } : link.point;
  const babies = !isAdultCare(service) && {
    ...readBaby(typed),
    otherBabies: otherBabiesOf(typed).map((baby) =>
      readBaby({ ...baby, babyBirthDate: baby.babyBirthDate || typed.babyBirthDate }),
    ),
  };
  const customer = {
    service,
    motherName,
    phone,
    address,
    district,
    ward,
    notes,
    offerNote,
    consent,
  };
  const contact = {
    contactName: typed.contactName,
    contactPhone: typed.contactPhone.trim() || null,
  };
  return { ...customer, ...contact, ...point, landmark: typed.landmark, ...babies };
}

export function typedCustomerErrors(typed: TypedCustomer): FieldError[] {
  const babies = isAdultCare(typed.service) ? [] : [typed, ...otherBabiesOf(typed)];
  const errors = babies.flatMap((baby, index): FieldError[] => {
    const { error } = parseBirthWeight(baby);
    return error ? [{ field: babyField(index, 'birthWeightG'), code: error }] : [];
  });
  const unreadable = typed.mapLink.trim() && readMapLink(typed.mapLink).problem;
  return unreadable ? [...errors, { field: 'mapLink', code: 'coordinates' }] : errors;
}

/** After a stale save: what she changed stays hers, and the rest takes her colleague's values. */
export function mergeTyped(
  opened: TypedCustomer,
  typed: TypedCustomer,
  latest: TypedCustomer,
): TypedCustomer {
  const hers = Object.entries(changesBetween(opened, typed)).map(([field, [, value]]) => [
    field,
    value,
  ]);
  const merged = { ...latest, ...Object.fromEntries(hers) } as TypedCustomer;
  // A ward and coordinates belong to the address that they came with.
  if (merged.district !== latest.district) merged.ward = typed.ward;
  if (merged.address !== latest.address) merged.mapLink = typed.mapLink;
  return merged;
}

/** What a colleague changed between two readings of a customer. */
export function customerChanges(before: Customer, after: Customer): FieldChanges {
  const factsOf = (customer: Customer): object => ({
    ...detailsOf(customer),
    consent: customer.consentAt !== null,
  });
  return changesBetween(factsOf(before), factsOf(after));
}

function otherBabiesOf(typed: TypedCustomer): TypedBaby[] {
  return typed.otherBabies.slice(0, typed.babyCount - 1);
}

function parseBirthWeight(baby: TypedBaby): Parsed {
  return parseWeight(baby.birthWeightG, limits.birthWeightG);
}

function typeBaby(baby: BabyInput, language: Language): TypedBaby {
  return {
    babyId: baby.babyId ?? null,
    babyAway: baby.babyAway ?? '',
    babyName: baby.babyName ?? '',
    babyBirthDate: baby.babyBirthDate ?? '',
    babySex: baby.babySex ?? null,
    birthWeightG: baby.birthWeightG ? formatNumber(baby.birthWeightG, language) : '',
  };
}

function readBaby(baby: TypedBaby): BabyInput {
  return {
    ...(baby.babyId && { babyId: baby.babyId, babyAway: baby.babyAway || null }),
    babyName: baby.babyName,
    babyBirthDate: baby.babyBirthDate || null,
    babySex: baby.babySex,
    birthWeightG: parseBirthWeight(baby).value,
  };
}
