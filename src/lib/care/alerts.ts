import type { AlertLevel, Finding } from '#types/care/alert';
import type { DangerSign, Outcome } from '#types/care/outcome';
import { HOUR } from '../time/vietnam-time';
import { allReadings } from './outcome';
import { judgeVitals } from './vitals';
import { type BirthFacts, judgeWeight, type Occasion } from './weights';

export const FEVER_FROM_C = 38;
const WARM_FROM_C = 37.6;
export const COLD_BELOW_C = 35.5;

const watchSigns: readonly DangerSign[] = ['baby_eye_pus', 'mother_wound', 'mother_urine'];

/**
 * What is worrying in an outcome or an observation. The phone's warning and the server's alert both
 * come from here. `babies` is empty in adult care, where the adult is a patient.
 */
export function judgeOutcome(
  outcome: Outcome,
  babies: readonly BirthFacts[],
  occasion?: Occasion,
): Finding[] {
  const readings = allReadings(outcome);
  const findings = readings.flatMap((own, baby) => [
    ...judgeTemperature(own.babyTempC, baby),
    ...judgeTemperature(own.outOfRangeTempC, baby),
    ...judgeWeight(own.babyWeightG, baby, babies[baby] ?? {}, occasion),
    ...own.babySigns.map((sign) => signFinding(sign, { baby })),
  ]);
  if (outcome.tempOutOfRange && readings.every((own) => own.outOfRangeTempC === null))
    findings.push({ level: 'urgent', kind: 'temp_out_of_range' });

  const adult = babies.length === 0 ? 'patient' : 'mother';
  const signs = outcome.dangerSigns.map((sign) => {
    if (!isBabySign(sign)) return signFinding(sign, adult === 'patient' ? { adult } : {});
    // A sign that names no baby can only be an only child's.
    return signFinding(sign, babies.length === 1 ? { baby: 0 } : {});
  });
  return [...findings, ...judgeVitals(outcome.vitals, adult), ...findingsBeyond(signs, findings)];
}

/** What an outcome shows with no birth weights or earlier weights to go by. */
export function judgeByItself(outcome: Outcome, babyNames: readonly unknown[]): Finding[] {
  return judgeOutcome(
    outcome,
    babyNames.map(() => ({})),
  );
}

export function isBabySign(sign: DangerSign): boolean {
  return sign.startsWith('baby_');
}

export function levelOfSign(sign: DangerSign): AlertLevel {
  return watchSigns.includes(sign) ? 'watch' : 'urgent';
}

export function levelOf(findings: readonly Finding[]): AlertLevel | null {
  if (findings.length === 0) return null;
  return findings.some((finding) => finding.level === 'urgent') ? 'urgent' : 'watch';
}

/** WHO refers a newborn above 37.5 °C, so a warm baby is worth a call and a push, though not an alarm. */
export function isWorthACall(findings: readonly Finding[]): boolean {
  return findings.some(({ level, kind }) => level === 'urgent' || kind === 'warm');
}

/** Those of `findings` that are not among `others`. */
export function findingsBeyond(
  findings: readonly Finding[],
  others: readonly Finding[],
): Finding[] {
  return findings.filter((finding) => !others.some((other) => isSame(finding, other)));
}

/**
 * Whether an observation's alert also speaks for the same finding in the session's outcome. After
 * "Tell the office now" it must not ring twice; hours after it was dealt with, it is news again.
 */
export function stillSpeaksAt(time: number, acknowledgedAt: number | null): boolean {
  return acknowledgedAt === null || acknowledgedAt >= time - HOUR;
}

function isSame(a: Finding, b: Finding): boolean {
  return (
    a.kind === b.kind &&
    a.sign === b.sign &&
    a.value === b.value &&
    a.diastolic === b.diastolic &&
    (a.baby === b.baby || (a.kind === 'danger_sign' && isFirstOrNone(a) && isFirstOrNone(b)))
  );
}

/** 1.0.0 stored an only child's signs with no baby. */
function isFirstOrNone({ baby = 0 }: Finding): boolean {
  return baby === 0;
}

function signFinding(sign: DangerSign, whose: Pick<Finding, 'baby' | 'adult'>): Finding {
  return { level: levelOfSign(sign), kind: 'danger_sign', ...whose, sign };
}

function judgeTemperature(value: number | null, baby: number): Finding[] {
  if (value === null) return [];
  if (value >= FEVER_FROM_C) return [{ level: 'urgent', kind: 'fever', baby, value }];
  if (value < COLD_BELOW_C) return [{ level: 'urgent', kind: 'cold', baby, value }];
  return value >= WARM_FROM_C ? [{ level: 'watch', kind: 'warm', baby, value }] : [];
}
