import type { NewCustomer } from '#types/customers/customer';
import type { Difference, ImportField } from '#types/imports/import';
import { isSameBaby, knownBabies } from '../customers/combine';
import { phonesOf } from '../customers/identity';
import { keyOf } from '../spreadsheets/cells/cell';

type Value = string | number | readonly number[] | null | undefined;

/** A cell that the file leaves blank differs from nothing. */
export function differenceIn(field: ImportField, stored: Value, inFile: Value): Difference[] {
  const [before, after] = [String(stored ?? ''), String(inFile ?? '')];
  if (after === '' || after === before || keyOf(after) === keyOf(before)) return [];
  return [{ field, stored: before, inFile: after }];
}

function babyDifferences(stored: NewCustomer, inFile: NewCustomer): Difference[] {
  const known = knownBabies(stored);
  return knownBabies(inFile).flatMap((baby) => {
    const same = known.find((other) => isSameBaby(baby, other));
    const names = (same ? [same] : known).map(({ babyName }) => babyName).filter(Boolean);
    return [
      ...(same?.babyName ? [] : differenceIn('babyName', names.join(', '), baby.babyName)),
      ...(['babyBirthDate', 'babySex', 'birthWeightG'] as const).flatMap((field) =>
        differenceIn(field, (same ?? known[0])?.[field], baby[field]),
      ),
    ];
  });
}

/** What a row says about a customer that her record does not. */
export function customerDifferences(stored: NewCustomer, inFile: NewCustomer): Difference[] {
  const newPhone = phonesOf(inFile).find((phone) => !phonesOf(stored).includes(phone));
  return [
    ...(['address', 'district', 'contactName'] as const).flatMap((field) =>
      differenceIn(field, stored[field], inFile[field]),
    ),
    ...differenceIn('contactPhone', stored.contactPhone, newPhone),
    ...babyDifferences(stored, inFile),
    ...(['notes', 'offerNote'] as const).flatMap((field) =>
      stored[field]?.includes(inFile[field] ?? '')
        ? []
        : differenceIn(field, stored[field], inFile[field]),
    ),
  ];
}
