import type { ColumnMap, ImportField } from '#types/imports/import';

export function fieldAt({ columns }: ColumnMap, index: number): ImportField | undefined {
  return (Object.keys(columns) as ImportField[]).find((field) => columns[field] === index);
}

/** Gives a column to a field, or to none. A field has one column, and a column one field. */
export function withColumn(
  map: ColumnMap,
  index: number,
  field: ImportField | undefined,
): ColumnMap {
  const others = Object.entries(map.columns).filter(([, column]) => column !== index);
  return {
    headerRow: map.headerRow,
    columns: { ...Object.fromEntries(others), ...(field && { [field]: index }) },
  };
}

/** Names a row in a request, by its sheet's position from 0 and its own number. */
export function markOf(sheet: number, row: number): string {
  return `${sheet}:${row}`;
}
