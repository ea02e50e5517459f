import type { Finding } from '#types/care/alert';
import type { Baby } from '#types/customers/customer';
import { DAY, dayOf, daysBetween } from '../time/vietnam-time';
import { allReadings } from './outcome';
import type { CareRecord } from './records';

/** A weight is compared with those taken within this time before it. */
export const WEIGHT_MEMORY = 7 * DAY;

const NOTABLE_OVER_PERCENT = 10;
const REGAINED_BY_DAY = 21;

/** When something was measured, and the customer's records around then, earliest first. */
export interface Occasion {
  time: number;
  records: readonly CareRecord[];
}

export type BirthFacts = Partial<Pick<Baby, 'birthWeightG' | 'babyBirthDate'>>;

/** A weight that is far from a recent one. Negative `percent` is a fall. */
export interface WeightJump {
  fromG: number;
  percent: number;
}

/** A fall counts from the week's highest weight. A rise counts from the last, since babies grow. */
export function weightJump(weightG: number, baby: number, occasion: Occasion): WeightJump | null {
  const recent = occasion.records
    .filter(({ time }) => time < occasion.time && time >= occasion.time - WEIGHT_MEMORY)
    .flatMap(({ outcome }) => allReadings(outcome)[baby]?.babyWeightG ?? []);
  const last = recent.at(-1);
  if (last === undefined) return null;

  const highest = Math.max(...recent);
  const fall = percentUnder(highest, weightG);
  if (fall > NOTABLE_OVER_PERCENT) return { fromG: highest, percent: -rounded(fall) };
  const rise = -percentUnder(last, weightG);
  return rise > NOTABLE_OVER_PERCENT ? { fromG: last, percent: rounded(rise) } : null;
}

export function judgeWeight(
  weightG: number | null,
  baby: number,
  { birthWeightG, babyBirthDate }: BirthFacts,
  occasion: Occasion | undefined,
): Finding[] {
  if (weightG === null) return [];
  const findings: Finding[] = [];
  const watch = (kind: Finding['kind'], value: number): unknown =>
    findings.push({ level: 'watch', kind, baby, value });

  if (birthWeightG && weightG < birthWeightG) {
    const lost = percentUnder(birthWeightG, weightG);
    const ageDays =
      occasion && babyBirthDate ? daysBetween(babyBirthDate, dayOf(occasion.time)) : 0;
    if (lost > NOTABLE_OVER_PERCENT) watch('weight_loss', rounded(lost));
    if (ageDays >= REGAINED_BY_DAY) watch('weight_not_regained', birthWeightG - weightG);
  }
  const jump = occasion && weightJump(weightG, baby, occasion);
  if (jump && jump.percent < 0) watch('weight_fall', -jump.percent);
  return findings;
}

function percentUnder(fromG: number, weightG: number): number {
  return ((fromG - weightG) * 100) / fromG;
}

function rounded(percent: number): number {
  return Math.round(percent * 10) / 10;
}
