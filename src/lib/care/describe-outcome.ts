import type { Language } from '#types/accounts/account';
import type { Outcome } from '#types/care/outcome';
import { findingMessages } from '#shared/messages/care/findings';
import { judgeByItself } from './alerts';
import { describeBaby, describeFinding, describeReadings, describeVitals } from './describe';
import { allReadings } from './outcome';
import type { BabyNames } from './subjects';

/** "Bé Na: 2.400 g · 36,8 °C" for each baby who was measured. An only child needs no name. */
function describeEachBaby(outcome: Outcome, names: BabyNames, language: Language): string[] {
  const named = names.length > 1 || outcome.otherBabies.length > 0;
  return allReadings(outcome).flatMap((readings, position) => {
    const measured = describeReadings(readings, language);
    if (!measured) return [];
    return named ? `${describeBaby(names, position, language)}: ${measured}` : measured;
  });
}

/** Each baby's readings, and then the adult's. */
export function describeMeasurements(
  outcome: Outcome,
  names: BabyNames,
  language: Language,
): string[] {
  const vitals = describeVitals(outcome.vitals, language);
  const whose = names.length > 0 ? `${findingMessages[language].subjects.mother}: ` : '';
  return [...describeEachBaby(outcome, names, language), ...(vitals ? [whose + vitals] : [])];
}

/** "Bé Na: co giật" for each ticked sign. */
export function describeSigns(outcome: Outcome, names: BabyNames, language: Language): string[] {
  return judgeByItself(outcome, names)
    .filter(({ kind }) => kind === 'danger_sign')
    .map((finding) => describeFinding(finding, names, language));
}

/** All that it says, a line at a time. */
export function describeOutcome(outcome: Outcome, names: BabyNames, language: Language): string[] {
  return [
    ...describeMeasurements(outcome, names, language),
    ...describeSigns(outcome, names, language),
    ...[outcome.motherNotes, outcome.issues].filter((text) => text !== null),
  ];
}
