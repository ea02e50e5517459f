import table from './district-centres.json' with { type: 'json' };

/** Means of ward centres: good for estimating a ride, not for navigation. */
export const districtCentres: ReadonlyMap<string, { lat: number; lng: number }> = new Map(
  (table as [string, number, number][]).map(([code, lat, lng]) => [code, { lat, lng }]),
);
