import table from './provinces.json';

/** Names by code. */
export const provinces: ReadonlyMap<string, string> = new Map(table as [string, string][]);
