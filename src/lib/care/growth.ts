import type { Sex } from '#types/customers/customer';
import { type Lms, whoWeightForAge } from '#shared/care/who-weight-for-age';

/** The curves that WHO's own charts draw. */
export const chartedPercentiles = [
  { percentile: 3, z: -1.8808 },
  { percentile: 15, z: -1.0364 },
  { percentile: 50, z: 0 },
  { percentile: 85, z: 1.0364 },
  { percentile: 97, z: 1.8808 },
] as const;

function kilogramsAt([l, m, s]: Lms, z: number): number {
  return m * (1 + l * s * z) ** (1 / l);
}

/** In grams. Null outside WHO's table, which covers the first two years. */
export function weightAtZScore(sex: Sex, ageDays: number, z: number): number | null {
  const lms = whoWeightForAge[sex]?.[ageDays];
  return lms ? kilogramsAt(lms, z) * 1000 : null;
}

/** Standard deviations from the median for that age. Null outside WHO's table. */
export function zScoreOf(sex: Sex, ageDays: number, weightG: number): number | null {
  const lms = whoWeightForAge[sex]?.[ageDays];
  if (!lms) return null;
  const [l, m, s] = lms;
  const kilograms = weightG / 1000;
  const z = ((kilograms / m) ** l - 1) / (l * s);
  if (Math.abs(z) <= 3) return z;

  // WHO continues the tails in a straight line, one unit for each gap between 2 and 3 SD.
  const side = Math.sign(z);
  const atThree = kilogramsAt(lms, 3 * side);
  return 3 * side + (kilograms - atThree) / Math.abs(atThree - kilogramsAt(lms, 2 * side));
}
