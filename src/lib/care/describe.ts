import type { Language } from '#types/accounts/account';
import type { Alert, Finding } from '#types/care/alert';
import type { BabyOutcome, Vitals } from '#types/care/outcome';
import type { BabyRecord } from '#types/customers/customer';
import { findingMessages } from '#shared/messages/care/findings';
import { bareName } from '../customers/babies';
import { formatNumber } from '../text/format/numbers';
import { daysBetween } from '../time/vietnam-time';
import { isBabySign } from './alerts';
import { temperatureOf } from './outcome';
import type { BabyNames } from './subjects';

const AGE_IN_MONTHS_FROM_DAYS = 61;
const DAYS_PER_MONTH = 30.4375;

/** "Bé Bông"; without a name "Bé", or "Bé thứ hai" among twins. */
export function describeBaby(names: BabyNames, index: number, language: Language): string {
  const words = findingMessages[language];
  const name = bareName(names[index]);
  if (name) return words.namedBaby(name);
  const isOneOfSeveral = names.length > 1 || index > 0;
  return (isOneOfSeveral && words.nthBaby[index]) || words.subjects.baby;
}

/** "9 ngày tuổi". Nothing before the birth, or without its date. */
export function describeAge(birthDate: string | null, day: string, language: Language): string {
  const words = findingMessages[language];
  const days = birthDate ? daysBetween(birthDate, day) : -1;
  if (days < 0) return '';
  if (days === 0) return words.bornToday;
  if (days < AGE_IN_MONTHS_FROM_DAYS) return words.daysOld(days);
  return words.monthsOld(Math.floor(days / DAYS_PER_MONTH));
}

/** "Bé Bông, 9 ngày tuổi", or "Bé Na, Bé Mít, 9 ngày tuổi", of those in care. Nothing if nothing is known. */
export function describeBabies(
  babies: readonly BabyRecord[],
  day: string,
  language: Language,
): string {
  const names = babies.map((baby) => baby.babyName);
  const eldest = babies.find((baby) => !baby.babyAway);
  const age = describeAge(eldest?.babyBirthDate ?? null, day, language);
  if (babies.length === 1 && !names[0] && !age) return '';
  const labels = babies.map(
    (baby, index) => !baby.babyAway && describeBaby(names, index, language),
  );
  return [...labels, age].filter(Boolean).join(', ');
}

/** "3.240 g · 36,8 °C", or whichever was measured. */
export function describeReadings(readings: Partial<BabyOutcome>, language: Language): string {
  const tempC = temperatureOf(readings);
  return [
    readings.babyWeightG && `${formatNumber(readings.babyWeightG, language)} g`,
    tempC && `${formatNumber(tempC, language)} °C`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "37,2 °C · mạch 80 · huyết áp 120/80 · SpO₂ 97%", or whichever was measured. */
export function describeVitals(vitals: Vitals | null | undefined, language: Language): string {
  if (!vitals) return '';
  const words = findingMessages[language];
  const { tempC, pulse, systolic, diastolic, spo2 } = vitals;
  return [
    tempC !== null && `${formatNumber(tempC, language)} °C`,
    pulse !== null && words.pulse(pulse),
    (systolic ?? diastolic) !== null && words.pressure(describePressure(systolic, diastolic)),
    spo2 !== null && `SpO₂ ${spo2}%`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Bé Bông sốt 38,5 °C" */
export function describeFinding(finding: Finding, names: BabyNames, language: Language): string {
  const words = findingMessages[language];
  const { kind, value, diastolic, sign } = finding;
  if (kind === 'temp_out_of_range') return words.tempOutOfRange;
  const subject = describeSubject(finding, names, language);
  if (kind === 'danger_sign') {
    const name = sign && words.signs[sign];
    return name ? `${subject}: ${name.toLowerCase()}` : words.unknown;
  }
  const isPressure = kind === 'low_pressure' || kind === 'high_pressure';
  const reading = isPressure
    ? describePressure(value, diastolic)
    : formatNumber(value ?? 0, language);
  return words[kind]?.(subject, reading) ?? words.unknown;
}

/** All findings on one line, the urgent ones first. */
export function describeFindings(
  findings: readonly Finding[],
  names: BabyNames,
  language: Language,
): string {
  return urgentFirst(findings)
    .map((finding) => describeFinding(finding, names, language))
    .join(' · ');
}

/** An alert's findings, and whether its report has since been corrected. */
export function describeAlert(
  alert: Pick<Alert, 'findings' | 'correctedAt'>,
  names: BabyNames,
  language: Language,
): string {
  const findings = describeFindings(alert.findings, names, language);
  return alert.correctedAt ? findingMessages[language].corrected(findings) : findings;
}

export function urgentFirst(findings: readonly Finding[]): Finding[] {
  return [...findings].sort((a, b) => Number(b.level === 'urgent') - Number(a.level === 'urgent'));
}

function describePressure(systolic?: number | null, diastolic?: number | null): string {
  return diastolic == null ? String(systolic) : `${systolic ?? '?'}/${diastolic}`;
}

function describeSubject(
  { baby, adult, sign }: Finding,
  names: BabyNames,
  language: Language,
): string {
  const { subjects, whichBaby } = findingMessages[language];
  if (adult) return subjects[adult];
  if (sign && !isBabySign(sign)) return names.length === 0 ? subjects.patient : subjects.mother;
  if (baby === undefined && names.length > 1) return whichBaby;
  return describeBaby(names, baby ?? 0, language);
}
