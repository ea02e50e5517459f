import type { Language } from '#types/accounts/account';
import type { Outcome, Vitals } from '#types/care/outcome';
import { limits } from '#shared/limits';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { describeBaby } from './describe';
import { observationErrors, outcomeOf } from './outcome';
import { parseVital } from './readings';
import type { BabyNames } from './subjects';
import {
  rareTemperature,
  readingError,
  readingNames,
  readingUnits,
  readOutcome,
  type TypedBaby,
  typedBabies,
  type TypedOutcome,
  typeOutcome,
  vitalNames,
} from './typed-outcome';

/**
 * All that a form says, though nobody has put its errors right: for an urgent word to the office,
 * or a draft whose visit is ending another way. What is no reading goes into the issues as typed.
 */
export function readUnfinished(
  draft: Partial<TypedOutcome>,
  names: BabyNames,
  language: Language,
): Outcome {
  const words = outcomeMessages[language];
  // A draft of 1.0.0 lacks the newer fields.
  const blank = typeOutcome(outcomeOf({}), language);
  const whole = (baby: Partial<TypedBaby>): TypedBaby => {
    const filled = { ...blank, ...baby };
    return { ...filled, confirmedTempC: rareTemperature(filled) };
  };
  const typed = {
    ...blank,
    ...draft,
    ...whole(draft),
    otherBabies: (draft.otherBabies ?? []).map(whole),
  };
  const outcome = readOutcome(typed);

  const ofBabies = typedBabies(typed).flatMap((baby, position) =>
    readingNames
      .filter((name) => readingError(baby, name))
      .map((name) =>
        words.movedReading(
          describeBaby(names, position, language),
          words.readings[name],
          `${baby[name].trim()} ${readingUnits[name]}`,
        ),
      ),
  );
  const reversed = observationErrors(outcome).some(({ code }) => code === 'pressure_order');
  const isUnreadable = (name: keyof Vitals): boolean =>
    !!parseVital(name, typed.vitals[name]).error || (reversed && name === 'diastolic');
  const ofVitals = vitalNames
    .filter(isUnreadable)
    .map((name) => `${words.vitals[name]}: ${typed.vitals[name].trim()}`);

  return outcomeOf({
    ...outcome,
    vitals: reversed ? { ...outcome.vitals, diastolic: null } : outcome.vitals,
    issues: [typed.issues, ...ofBabies, ...ofVitals].join('\n').slice(0, limits.notesLength),
    // An impossible temperature may be a mistyped fever.
    tempOutOfRange:
      typed.tempOutOfRange ||
      typedBabies(typed).some((baby) => readingError(baby, 'babyTempC') === 'out_of_range'),
  });
}
