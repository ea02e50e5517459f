import { FormArray, FormControl, FormGroup } from '@angular/forms';
import type { BabySign, DangerSign, Vitals } from '#types/care/outcome';
import { limits } from '#shared/limits';
import type { TypedBaby } from '#lib/care/typed-outcome';

export type BabyControls = { [Name in keyof TypedBaby]: FormControl<TypedBaby[Name]> };
export type VitalControls = Record<keyof Vitals, FormControl<string>>;

export interface OutcomeControls extends BabyControls {
  otherBabies: FormArray<FormGroup<BabyControls>>;
  vitals: FormGroup<VitalControls>;
  motherNotes: FormControl<string>;
  issues: FormControl<string>;
  dangerSigns: FormControl<DangerSign[]>;
  tempOutOfRange: FormControl<boolean>;
}

export function textControl(): FormControl<string> {
  return new FormControl('', { nonNullable: true });
}

function babyControls(): BabyControls {
  return {
    babyWeightG: textControl(),
    babyTempC: textControl(),
    babySigns: new FormControl<BabySign[]>([], { nonNullable: true }),
    confirmedWeightG: new FormControl<number | null>(null),
    confirmedTempC: new FormControl<number | null>(null),
  };
}

/**
 * Spread these into a form, whose value is then a `TypedOutcome`. They are named as in the API, so
 * errors find their fields, and each baby has her position's, so any draft fits.
 */
export function outcomeControls(): OutcomeControls {
  return {
    ...babyControls(),
    otherBabies: new FormArray(
      Array.from({ length: limits.otherBabies }, () => new FormGroup(babyControls())),
    ),
    vitals: new FormGroup({
      tempC: textControl(),
      pulse: textControl(),
      systolic: textControl(),
      diastolic: textControl(),
      spo2: textControl(),
    }),
    motherNotes: textControl(),
    issues: textControl(),
    dangerSigns: new FormControl<DangerSign[]>([], { nonNullable: true }),
    tempOutOfRange: new FormControl(false, { nonNullable: true }),
  };
}
