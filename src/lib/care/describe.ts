import type { Language } from '#types/accounts/account';
import type { Alert, Finding } from '#types/care/alert';
import type { DangerSign, Readings } from '#types/care/outcome';
import type { Baby } from '#types/customers/customer';
import { findingMessages } from '#shared/messages/care/findings';
import { formatNumber } from '../text/format/numbers';
import { daysBetween } from '../time/vietnam-time';
import type { BabyNames } from './subjects';

const AGE_IN_MONTHS_FROM_DAYS = 61;
const DAYS_PER_MONTH = 30.4375;

/** "Bé Bông"; without a name "Bé", or "Bé thứ hai" among twins. */
export function describeBaby(names: BabyNames, index: number, language: Language): string {
  const words = findingMessages[language];
  // Families often give the name as "Bé Bông" already.
  const name = names[index]?.replace(/^(?:em bé|bé|baby)\s+/i, '');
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

/** "Bé Bông, 9 ngày tuổi", or "Bé Na, Bé Mít, 9 ngày tuổi". Nothing if nothing is known. */
export function describeBabies(babies: readonly Baby[], day: string, language: Language): string {
  const names = babies.map((baby) => baby.babyName);
  const age = describeAge(babies[0]?.babyBirthDate ?? null, day, language);
  if (babies.length === 1 && !names[0] && !age) return '';
  const labels = babies.map((_, index) => describeBaby(names, index, language));
  return [...labels, age].filter(Boolean).join(', ');
}

/** "3.240 g · 36,8 °C", or whichever was measured. */
export function describeReadings({ babyWeightG, babyTempC }: Readings, language: Language): string {
  return [
    babyWeightG && `${formatNumber(babyWeightG, language)} g`,
    babyTempC && `${formatNumber(babyTempC, language)} °C`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Bé Bông sốt 38,5 °C" */
export function describeFinding(finding: Finding, names: BabyNames, language: Language): string {
  const words = findingMessages[language];
  const { kind, baby = 0, value = 0, sign } = finding;
  if (kind === 'danger_sign') return sign ? describeSign(sign, names, language) : words.unknown;
  if (kind === 'temp_out_of_range') return words.tempOutOfRange;
  return (
    words[kind]?.(describeBaby(names, baby, language), formatNumber(value, language)) ??
    words.unknown
  );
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

function describeSign(sign: DangerSign, names: BabyNames, language: Language): string {
  const { signs, subjects, unknown } = findingMessages[language];
  const adult = names.length === 0 ? subjects.patient : subjects.mother;
  const subject = sign.startsWith('baby_') ? subjects.baby : adult;
  return signs[sign] ? `${subject}: ${signs[sign].toLowerCase()}` : unknown;
}
