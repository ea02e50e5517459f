import type { NurseContact } from '#types/calendar/calendar';
import type { Namesake } from '#types/nurses/namesake';
import { distinct, groupBy } from '../core/collections';
import { shortName } from '../text/names';

const PHONE_DIGITS = 3;

/** What to call a nurse so that she is not taken for another. */
export interface NurseNames {
  short(id: string | null, fullName: string): string;
  full(id: string | null, fullName: string): string;
}

type Label = (nurse: NurseContact) => string;

const short: Label = ({ fullName }) => shortName(fullName);
const full: Label = ({ fullName }) => fullName;
const withSurname: Label = ({ fullName }) => {
  const [surname, ...rest] = fullName.trim().split(/\s+/);
  return rest.length > 0 ? `${surname} ${shortName(fullName)}` : fullName;
};

/** The label with the end of the phone number, and then with all of it. */
function withPhone(label: Label): Label[] {
  return [
    (nurse) => `${label(nurse)} (…${nurse.phone.slice(-PHONE_DIGITS)})`,
    (nurse) => `${label(nurse)} (${nurse.phone})`,
  ];
}

/** Gives each nurse the first of her labels that nobody else could be taken for. */
function firstOwnLabel(nurses: readonly NurseContact[], labels: Label[]): Label {
  const textsOf = (nurse: NurseContact): string[] => distinct(labels.map((label) => label(nurse)));
  const bearers = groupBy(nurses.flatMap(textsOf), (text) => text.toLowerCase());
  return (nurse) =>
    textsOf(nurse).find((text) => bearers.get(text.toLowerCase())?.length === 1) ?? nurse.fullName;
}

/** Those of a roster whose short name is not theirs alone. */
export function tellApart(roster: readonly NurseContact[]): Namesake[] {
  const shortLabel = firstOwnLabel(roster, [short, withSurname, ...withPhone(short)]);
  const fullLabel = firstOwnLabel(roster, [full, ...withPhone(full)]);
  return roster
    .filter((nurse) => shortLabel(nurse) !== short(nurse))
    .map((nurse) => ({
      id: nurse.id,
      fullName: nurse.fullName,
      shortLabel: shortLabel(nurse),
      fullLabel: fullLabel(nurse),
    }));
}

export function nurseNames(namesakes: readonly Namesake[] = []): NurseNames {
  const byId = new Map<string | null, Namesake>(namesakes.map((nurse) => [nurse.id, nurse]));
  /** A nurse who has been renamed or erased since must not keep her old labels. */
  const find = (id: string | null, fullName: string): Namesake | undefined =>
    byId.get(id)?.fullName === fullName ? byId.get(id) : undefined;
  return {
    short: (id, fullName) => find(id, fullName)?.shortLabel ?? shortName(fullName),
    full: (id, fullName) => find(id, fullName)?.fullLabel ?? fullName,
  };
}
