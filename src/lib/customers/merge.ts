import type { BabyRecord } from '#types/customers/customer';
import { limits } from '#shared/limits';
import type { Positions } from '../care/reposition';
import { allBabies, babyOf } from './babies';
import { combineBabies, combineDetails } from './combine';
import { type CustomerDetails, detailsOf } from './details';

export interface Merger {
  details: CustomerDetails;
  /** Where the other record's babies stand now. */
  positions: Positions;
  /** Too many babies, or notes too long, for one record. */
  isTooLarge: boolean;
}

/** Two records of one customer as one. The first one's details stand, and so do its babies' positions. */
export function mergeDetails(kept: CustomerDetails, other: CustomerDetails): Merger {
  const { babies, positions } = combineBabies<BabyRecord>(allBabies(kept), allBabies(other));
  const [first = babyOf({}), ...otherBabies] = babies;
  const details = detailsOf({ ...combineDetails(kept, other), ...first, otherBabies });
  const isTooLarge =
    otherBabies.length > limits.otherBabies ||
    [details.notes, details.offerNote].some((note) => note.length > limits.notesLength);
  return { details, positions, isTooLarge };
}
