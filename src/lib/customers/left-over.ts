import { normalizePhone } from '#types/core/fields';
import { changesBetween } from '../core/changes';
import { fold } from '../text/search';
import type { TypedCustomer } from './typed-customer';

type Identity = Pick<TypedCustomer, 'motherName' | 'phone'>;

/** Every name and phone number that the draft had is typed over, which a correction never does. */
export function isAnotherCustomer(draft: Identity, typed: Identity): boolean {
  const pairs = [
    { before: fold(draft.motherName).trim(), now: fold(typed.motherName).trim() },
    { before: normalizePhone(draft.phone), now: normalizePhone(typed.phone) },
  ].filter(({ before }) => before);
  return (
    pairs.length > 0 &&
    pairs.every(({ before, now }) => !before.includes(now) && !now.includes(before))
  );
}

/** Gives `values` for the fields that still hold what `earlier` did, and leaves out the rest. */
export function whereUnchanged(
  earlier: TypedCustomer,
  typed: TypedCustomer,
  values: TypedCustomer,
): Partial<TypedCustomer> {
  const changed = changesBetween(earlier, typed);
  return Object.fromEntries(Object.entries(values).filter(([field]) => !(field in changed)));
}
