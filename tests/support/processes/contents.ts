import { inSnapshot, readTable, tableNames } from '#services/server/database/snapshot';

/** Every row of every table, in an order that does not depend on the database. */
export function contentsOf(db) {
  return inSnapshot(db, async (snapshot) => {
    const tables = {};
    for (const table of await tableNames(snapshot)) {
      tables[table] = [];
      for await (const rows of readTable(snapshot, table))
        tables[table].push(...rows.map((row) => JSON.stringify(row)));
      tables[table].sort();
    }
    return tables;
  });
}
