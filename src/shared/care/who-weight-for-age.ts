import type { Sex } from '#types/customers/customer';
import table from './who-weight-for-age.json' with { type: 'json' };

/** Skewness, median in kilograms, and coefficient of variation. */
export type Lms = readonly [l: number, m: number, s: number];

/** WHO Child Growth Standards (2006), weight for age: one row for each of days 0 to 730. */
export const whoWeightForAge = table as unknown as Record<Sex, readonly Lms[]>;
