import { FormArray, FormControl, FormGroup } from '@angular/forms';
import type { Customer, Sex } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { limits } from '#shared/limits';
import type { TypedBaby, TypedCustomer } from '#lib/customers/typed-customer';
import { textControl } from '#interfaces/app/ui/care/form/outcome-controls';

type ControlsOf<Value> = { [Name in keyof Value]: FormControl<Value[Name]> };

export type BabyControls = ControlsOf<TypedBaby>;

export type CustomerControls = ControlsOf<Omit<TypedCustomer, 'otherBabies'>> & {
  otherBabies: FormArray<FormGroup<BabyControls>>;
  keepCoordinates: FormControl<boolean>;
  /** The record that the edit began from. A draft keeps it, so an old draft is seen to be stale. */
  opened: FormControl<Customer | null>;
};

function babyControls(): BabyControls {
  return {
    babyId: new FormControl<string | null>(null),
    babyAway: new FormControl<TypedBaby['babyAway']>('', { nonNullable: true }),
    babyName: textControl(),
    babyBirthDate: textControl(),
    babySex: new FormControl<Sex | null>(null),
    birthWeightG: textControl(),
  };
}

export function customerControls(): CustomerControls {
  return {
    service: new FormControl<ServiceType>('newborn_bath', { nonNullable: true }),
    motherName: textControl(),
    phone: textControl(),
    contactName: textControl(),
    contactPhone: textControl(),
    address: textControl(),
    district: textControl(),
    ward: new FormControl<string | null>(null),
    mapLink: textControl(),
    landmark: textControl(),
    ...babyControls(),
    babyCount: new FormControl(1, { nonNullable: true }),
    otherBabies: new FormArray(
      Array.from({ length: limits.otherBabies }, () => new FormGroup(babyControls())),
    ),
    notes: textControl(),
    offerNote: textControl(),
    consent: new FormControl(false, { nonNullable: true }),
    keepCoordinates: new FormControl(false, { nonNullable: true }),
    opened: new FormControl<Customer | null>(null),
  };
}
