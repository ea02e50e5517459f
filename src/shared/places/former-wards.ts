import table from './former-wards.json' with { type: 'json' };

/** A named ward of Ho Chi Minh City before July 2025. It only leads to its district. */
export interface FormerWard {
  name: string;
  district: string;
}

export const formerWards: readonly FormerWard[] = (table as [string, string][]).map(
  ([name, district]) => ({ name, district }),
);
