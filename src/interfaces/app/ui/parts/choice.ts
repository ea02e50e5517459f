import type { IconName } from './icons';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown after the label in a segment. */
  count?: number;
}

/** Choices from a list of values and their words: `choicesOf(kits, terms().kits)`. */
export function choicesOf<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
