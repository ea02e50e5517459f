import type { Language } from '#types/accounts/account';
import type { DangerSign, Vitals } from '#types/care/outcome';
import type { BabyAway, Sex } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { findingMessages } from '#shared/messages/care/findings';
import { termMessages } from '#shared/messages/core/terms';
import {
  changedFieldMessages,
  historyMessages,
  valueMessages,
} from '#shared/messages/customers/history';
import { wards } from '#shared/places/wards';
import { describeVitals } from '../care/describe';
import type { FieldChanges } from '../core/changes';
import { districtName } from '../places/district-name';
import { formatDay } from '../text/format/dates';
import { formatNumber, formatPhone } from '../text/format/numbers';

type Format = (value: never, language: Language) => string;

const grams = (value: number, language: Language): string => `${formatNumber(value, language)} g`;

const degrees = (value: number, language: Language): string =>
  `${formatNumber(value, language)} °C`;

const signNames = (signs: DangerSign[], language: Language): string =>
  signs.map((sign) => findingMessages[language].signs[sign]).join(', ');

const formats: Record<string, Format> = {
  phone: formatPhone,
  contactPhone: formatPhone,
  district: districtName,
  ward: (code: string) => wards.get(code)?.name ?? code,
  service: (service: ServiceType, language) => termMessages[language].services[service],
  babyBirthDate: (day: string, language) => formatDay(day, language, 'date'),
  babySex: (sex: Sex, language) => valueMessages[language].sexes[sex],
  birthWeightG: grams,
  babyWeightG: grams,
  babyTempC: degrees,
  outOfRangeTempC: degrees,
  babyAway: (reason: BabyAway, language) => findingMessages[language].away[reason],
  babySigns: signNames,
  dangerSigns: signNames,
  vitals: (vitals: Vitals, language) => describeVitals(vitals, language),
  otherBabies: (babies: object[], language) =>
    babies.map((baby) => describeValues(baby, language) || '?').join('; '),
};

/** "Địa chỉ: 7 Kỳ Đồng → 9 Lê Lợi" for each field of a customer or a report that has a name. */
export function describeChanges(changes: FieldChanges, language: Language): string[] {
  const blank = historyMessages[language].blank;
  return Object.entries(changedFieldMessages[language]).flatMap(([field, name]) => {
    const values = changes[field]?.map((value) => describeValue(field, value, language) || blank);
    return values ? `${name}: ${values.join(' → ')}` : [];
  });
}

/** A record's named fields, each as its name and its value in words. */
export function describeFields(record: object, language: Language): [string, string][] {
  const values = new Map(Object.entries(record));
  return Object.entries(changedFieldMessages[language]).map(([field, name]) => [
    name,
    describeValue(field, values.get(field), language),
  ]);
}

function describeValues(record: object, language: Language): string {
  return Object.entries(record)
    .map(([field, value]) => describeValue(field, value, language))
    .filter(Boolean)
    .join(', ');
}

function describeValue(field: string, value: unknown, language: Language): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return valueMessages[language][value ? 'yes' : 'no'];
  return (formats[field] ?? String)(value as never, language);
}
