import { FormControl, FormGroup } from '@angular/forms';
import type { Language } from '#types/accounts/account';
import type { Application, Qualification } from '#types/applications/application';
import type { FieldError } from '#types/core/problem';
import type { ServiceType } from '#types/sessions/service';
import { ageErrors, parseYears } from '#lib/applications/requirements';
import { formatNumber } from '#lib/text/format/numbers';

/** The answers as the applicant types them. */
interface Typed {
  fullName: string;
  dob: string;
  phone: string;
  district: string;
  qualification: Qualification | null;
  degreeImageUrl: string | null;
  experienceYears: string;
  skills: ServiceType[];
  statement: string;
  honestyConfirmed: boolean;
}

export type ApplicationForm = FormGroup<{ [Name in keyof Typed]: FormControl<Typed[Name]> }>;

export function applicationForm(phone: string): ApplicationForm {
  const control = <Value>(value: Value): FormControl<Value> =>
    new FormControl(value, { nonNullable: true });
  return new FormGroup({
    fullName: control(''),
    dob: control(''),
    phone: control(phone),
    district: control(''),
    qualification: control<Qualification | null>(null),
    degreeImageUrl: control<string | null>(null),
    experienceYears: control(''),
    skills: control<ServiceType[]>([]),
    statement: control(''),
    honestyConfirmed: control(false),
  });
}

/** A new application after a rejection needs its own declaration. */
export function typedFrom(application: Application, language: Language): Typed {
  return {
    ...application,
    experienceYears: formatNumber(application.experienceYears, language),
    honestyConfirmed: application.status !== 'rejected',
  };
}

export function toAnswers(typed: Typed): object {
  return { ...typed, experienceYears: parseYears(typed.experienceYears) };
}

export function errorsBeyondSchema(typed: Typed, today: string): FieldError[] {
  const errors = ageErrors(today, typed.dob);
  if (!Number.isNaN(parseYears(typed.experienceYears))) return errors;
  return [...errors, { field: 'experienceYears', code: 'not_a_number' }];
}

/** A draft belongs to the version that it started from. */
export function draftNameFor(base: Application | null): string {
  return base ? `application.${base.id}.${base.version}` : 'application';
}
