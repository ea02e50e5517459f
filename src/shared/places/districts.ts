import table from './districts.json' with { type: 'json' };

/** A district as it stood before July 2025. The trade still works by them. */
export interface District {
  code: string;
  name: string;
  province: string;
}

export const HO_CHI_MINH_CITY = '79';

export const districts: ReadonlyMap<string, District> = new Map(
  (table as [string, string, string][]).map(([code, name, province]) => [
    code,
    { code, name, province },
  ]),
);

/** Older districts that people still name: both are part of Thủ Đức. */
export const districtAliases: Readonly<Record<string, readonly string[]>> = {
  '769': ['Quận 2', 'Quận 9'],
};
