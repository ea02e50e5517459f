import type { AlertLevel, Finding } from '#types/care/alert';
import type { Outcome } from '#types/care/outcome';
import type { Baby } from '#types/customers/customer';
import { allReadings } from './outcome';

export const FEVER_FROM_C = 38;
const WARM_FROM_C = 37.6;
export const COLD_BELOW_C = 35.5;
const WEIGHT_LOSS_OVER_PERCENT = 10;

/** What is worrying in a report. The phone's warning and the server's alert both come from here. */
export function judgeOutcome(
  outcome: Outcome,
  babies: readonly Pick<Baby, 'birthWeightG'>[],
): Finding[] {
  const findings = allReadings(outcome).flatMap(({ babyTempC, babyWeightG }, baby) => [
    ...judgeTemperature(babyTempC, baby),
    ...judgeWeight(babyWeightG, babies[baby]?.birthWeightG ?? null, baby),
  ]);
  if (outcome.tempOutOfRange) findings.push({ level: 'urgent', kind: 'temp_out_of_range' });
  for (const sign of outcome.dangerSigns)
    findings.push({ level: 'urgent', kind: 'danger_sign', sign });
  return findings;
}

export function levelOf(findings: readonly Finding[]): AlertLevel | null {
  if (findings.length === 0) return null;
  return findings.some((finding) => finding.level === 'urgent') ? 'urgent' : 'watch';
}

/** Those of `findings` that are not among `others`. */
export function findingsBeyond(
  findings: readonly Finding[],
  others: readonly Finding[],
): Finding[] {
  const keyOf = ({ kind, baby, value, sign }: Finding): string => [kind, baby, value, sign].join();
  const known = new Set(others.map(keyOf));
  return findings.filter((finding) => !known.has(keyOf(finding)));
}

function judgeTemperature(value: number | null, baby: number): Finding[] {
  if (value === null) return [];
  if (value >= FEVER_FROM_C) return [{ level: 'urgent', kind: 'fever', baby, value }];
  if (value < COLD_BELOW_C) return [{ level: 'urgent', kind: 'cold', baby, value }];
  return value >= WARM_FROM_C ? [{ level: 'watch', kind: 'warm', baby, value }] : [];
}

function judgeWeight(weightG: number | null, birthWeightG: number | null, baby: number): Finding[] {
  if (weightG === null || birthWeightG === null) return [];
  const lostPercent = ((birthWeightG - weightG) * 100) / birthWeightG;
  if (lostPercent <= WEIGHT_LOSS_OVER_PERCENT) return [];
  return [{ level: 'watch', kind: 'weight_loss', baby, value: Math.round(lostPercent * 10) / 10 }];
}
