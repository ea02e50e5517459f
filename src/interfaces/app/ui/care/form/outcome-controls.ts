import { FormArray, FormControl, FormGroup } from '@angular/forms';
import type { DangerSign } from '#types/care/outcome';
import { limits } from '#shared/limits';
import type { TypedReadings } from '#lib/care/typed-outcome';

export type ReadingControls = Record<keyof TypedReadings, FormControl<string>>;

export interface OutcomeControls extends ReadingControls {
  otherBabies: FormArray<FormGroup<ReadingControls>>;
  motherNotes: FormControl<string>;
  issues: FormControl<string>;
  dangerSigns: FormControl<DangerSign[]>;
  tempOutOfRange: FormControl<boolean>;
}

export function textControl(): FormControl<string> {
  return new FormControl('', { nonNullable: true });
}

function readingControls(): ReadingControls {
  return { babyWeightG: textControl(), babyTempC: textControl() };
}

/**
 * Spread these into a form, whose value is then a `TypedOutcome`. They are named as in the API, so
 * errors find their fields, and there is room for every possible baby, so any draft fits.
 */
export function outcomeControls(): OutcomeControls {
  return {
    ...readingControls(),
    otherBabies: new FormArray(
      Array.from({ length: limits.otherBabies }, () => new FormGroup(readingControls())),
    ),
    motherNotes: textControl(),
    issues: textControl(),
    dangerSigns: new FormControl<DangerSign[]>([], { nonNullable: true }),
    tempOutOfRange: new FormControl(false, { nonNullable: true }),
  };
}
