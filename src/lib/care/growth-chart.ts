import type { Baby } from '#types/customers/customer';
import { dayOf, daysBetween } from '../time/vietnam-time';
import { COLD_BELOW_C, FEVER_FROM_C } from './alerts';
import { chartedPercentiles, weightAtZScore, zScoreOf } from './growth';
import type { Measurement } from './measurements';

const SHORTEST_AXIS_DAYS = 7;

/** One baby's curves, with one value or null for each day from `firstDay` on. */
export interface GrowthChart {
  /** The birth date or, without one, the day of the first measurement. */
  firstDay: string;
  startsAtBirth: boolean;
  days: number[];
  /** In grams: the day's last, or the birth weight. */
  weights: (number | null)[];
  /** The day's furthest from normal, so that a later reading never hides a fever. */
  temperatures: (number | null)[];
  /** WHO's five percentile curves in grams, lowest first; none without sex and birth date. */
  percentiles: (number | null)[][];
}

export function growthChart(baby: Baby, measurements: readonly Measurement[]): GrowthChart | null {
  const [first] = measurements;
  const last = measurements.at(-1);
  if (!first || !last) return null;

  const birthDate = first.ageDays === null ? null : baby.babyBirthDate;
  const firstDay = birthDate ?? dayOf(first.time);
  const lastDay = Math.max(daysBetween(firstDay, dayOf(last.time)) + 1, SHORTEST_AXIS_DAYS);
  const days = Array.from({ length: lastDay + 1 }, (_, day) => day);
  const weights = days.map((day) => (day === 0 && birthDate ? baby.birthWeightG : null));
  const temperatures = days.map((): number | null => null);
  for (const { time, babyWeightG, babyTempC } of measurements) {
    const day = daysBetween(firstDay, dayOf(time));
    weights[day] = babyWeightG ?? weights[day] ?? null;
    temperatures[day] = furtherFromNormal(babyTempC, temperatures[day] ?? null);
  }

  const sex = birthDate ? baby.babySex : null;
  const percentiles = sex
    ? chartedPercentiles.map(({ z }) => days.map((day) => weightAtZScore(sex, day, z)))
    : [];
  return { firstDay, startsAtBirth: birthDate !== null, days, weights, temperatures, percentiles };
}

/** Null unless the baby's sex, age and weight are all known. */
export function zScoreAt(
  { babySex }: Baby,
  { ageDays, babyWeightG }: Pick<Measurement, 'ageDays' | 'babyWeightG'>,
): number | null {
  if (babySex === null || ageDays === null || babyWeightG === null) return null;
  return zScoreOf(babySex, ageDays, babyWeightG);
}

function furtherFromNormal(a: number | null, b: number | null): number | null {
  if (a === null || b === null) return a ?? b;
  const normal = (FEVER_FROM_C + COLD_BELOW_C) / 2;
  return Math.abs(a - normal) >= Math.abs(b - normal) ? a : b;
}
