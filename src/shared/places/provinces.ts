import table from './provinces.json' with { type: 'json' };

/** Names by code. */
export const provinces: ReadonlyMap<string, string> = new Map(table as [string, string][]);
