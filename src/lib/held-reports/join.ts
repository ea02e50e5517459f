import type { BabyOutcome, Outcome } from '#types/care/outcome';
import { allReadings, outcomeOf, temperatureOf } from '../care/outcome';
import { distinct } from '../core/collections';

function joinBaby(office: Partial<BabyOutcome> = {}, hers: Partial<BabyOutcome> = {}): BabyOutcome {
  const { babyTempC = null, outOfRangeTempC = null } = temperatureOf(hers) === null ? office : hers;
  return {
    babyWeightG: hers.babyWeightG ?? office.babyWeightG ?? null,
    babyTempC,
    outOfRangeTempC,
    babySigns: [...(hers.babySigns ?? []), ...(office.babySigns ?? [])],
  };
}

/** A nurse's own report over what the office wrote for her. What she left blank stays as it was. */
export function joinOutcomes(office: Outcome, hers: Outcome): Outcome {
  const [theirs, own] = [allReadings(office), allReadings(hers)];
  const [first, ...otherBabies] = Array.from(
    { length: Math.max(theirs.length, own.length) },
    (_, position) => joinBaby(theirs[position], own[position]),
  );
  const measured = Object.entries(hers.vitals ?? {}).filter(([, value]) => value !== null);
  return outcomeOf({
    ...first,
    otherBabies,
    vitals: { ...office.vitals, ...Object.fromEntries(measured) },
    motherNotes: hers.motherNotes ?? office.motherNotes,
    issues: distinct([hers.issues, office.issues]).join('\n'),
    dangerSigns: [...hers.dangerSigns, ...office.dangerSigns],
    tempOutOfRange: hers.tempOutOfRange || office.tempOutOfRange,
  });
}
