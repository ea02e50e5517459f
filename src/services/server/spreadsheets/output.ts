/** A `day` is `2027-01-31` and a `moment` is `2027-01-31 09:30`, in Vietnam. */
export type ColumnType = 'text' | 'number' | 'day' | 'moment';

export type Value = string | number | null | undefined;

export interface Heading {
  title: string;
  /** Text unless given. */
  type?: ColumnType;
  /** In characters. */
  width?: number;
}

export interface Column<Item> extends Heading {
  value: (item: Item) => Value;
}

type Pages<Item> = AsyncIterable<readonly Item[]> | Iterable<readonly Item[]>;

/** A sheet to write. Its rows arrive a page at a time, so a file of any length needs little memory. */
export interface OutputSheet {
  name: string;
  headings: readonly Heading[];
  pages: Pages<readonly Value[]>;
}

export function sheetOf<Item>(
  name: string,
  columns: readonly Column<Item>[],
  pages: Pages<Item>,
): OutputSheet {
  async function* rows(): AsyncGenerator<Value[][], void> {
    for await (const page of pages)
      yield page.map((item) => columns.map(({ value }) => value(item)));
  }
  return { name, headings: columns, pages: rows() };
}
