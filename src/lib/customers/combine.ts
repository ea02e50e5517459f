import type { NewCustomer } from '#types/customers/customer';
import { bareName } from './babies';
import { isSameName, phonesOf } from './identity';

export type BabyFacts = Pick<
  NewCustomer,
  'babyName' | 'babyBirthDate' | 'babySex' | 'birthWeightG'
>;

const babyFields = ['babyName', 'babyBirthDate', 'babySex', 'birthWeightG'] as const;

export function isBabyField(field: string): boolean {
  return babyFields.some((name) => name === field);
}

function isKnown(baby: BabyFacts): boolean {
  return babyFields.some((field) => baby[field]);
}

/** The babies about whom anything is known. */
export function knownBabies(customer: BabyFacts & { otherBabies?: BabyFacts[] }): BabyFacts[] {
  const { babyName, babyBirthDate, babySex, birthWeightG, otherBabies = [] } = customer;
  return [{ babyName, babyBirthDate, babySex, birthWeightG }, ...otherBabies].filter(isKnown);
}

/** By name or, without two names, unless sex or birth weight tells them apart. */
export function isSameBaby(one: BabyFacts, other: BabyFacts): boolean {
  if (one.babyName && other.babyName)
    return isSameName(bareName(one.babyName), bareName(other.babyName));
  return (['babySex', 'birthWeightG'] as const).every(
    (field) => !one[field] || !other[field] || one[field] === other[field],
  );
}

/**
 * The first list's babies in their places, with blanks filled in, and then the second's others.
 * `positions` says where each of the second list stands.
 */
export function combineBabies<Baby extends BabyFacts>(
  first: readonly Baby[],
  second: readonly Baby[],
): { babies: Baby[]; positions: number[] } {
  const babies = [...first];
  const positions: number[] = [];
  for (const baby of second) {
    const same = first.findIndex((other, at) => !positions.includes(at) && isSameBaby(baby, other));
    const position = same < 0 ? babies.length : same;
    const known = babies[position] ?? baby;
    const facts = babyFields.map((field) => [field, known[field] ?? baby[field]]);
    babies[position] = { ...known, ...Object.fromEntries(facts) } as Baby;
    positions.push(position);
  }
  return { babies, positions };
}

function combineNotes(first = '', second = ''): string {
  return first.includes(second) ? first : [first, second].filter(Boolean).join('\n');
}

/** Two accounts of one customer. The first stands, and the second fills its blanks and adds to it. */
export function combineDetails(first: NewCustomer, second: NewCustomer): NewCustomer {
  const [baby, ...otherBabies] = combineBabies(knownBabies(first), knownBabies(second)).babies;
  const contactPhone =
    first.contactPhone ?? phonesOf(second).find((phone) => phone !== first.phone);
  const isHisNumber = (contactPhone ?? null) === (second.contactPhone ?? null);
  const place =
    first.address === second.address && first.district === second.district ? second : {};
  const { ward, lat, lng, landmark }: Partial<NewCustomer> = place;
  return {
    ...first,
    ...baby,
    otherBabies,
    contactPhone,
    contactName: first.contactName ?? (isHisNumber ? second.contactName : null),
    ward: first.ward ?? ward,
    lat: first.lat ?? lat,
    lng: first.lng ?? lng,
    landmark: first.landmark ?? landmark,
    notes: combineNotes(first.notes, second.notes),
    offerNote: combineNotes(first.offerNote, second.offerNote),
  };
}
