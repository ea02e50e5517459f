/** A column repeats a few values thousands of times, so each is worked out once. */
export function remembering<Value>(work: (cell: string) => Value): (cell: string) => Value {
  const known = new Map<string, Value>();
  return (cell) => {
    const value = known.get(cell) ?? work(cell);
    known.set(cell, value);
    return value;
  };
}
