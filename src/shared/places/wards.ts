import table from './wards.json' with { type: 'json' };

// 170 kB: the app loads this only with the district picker.

export interface Ward {
  code: string;
  name: string;
  /** The former districts that it covers, the largest part first. */
  districts: string[];
  lat: number;
  lng: number;
}

export const wards: ReadonlyMap<string, Ward> = new Map(
  (table as [string, string, string[], number, number][]).map(
    ([code, name, districts, lat, lng]) => [code, { code, name, districts, lat, lng }],
  ),
);
