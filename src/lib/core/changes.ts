/** Each changed field's value before and after. */
export type FieldChanges = Record<string, [unknown, unknown]>;

/** The fields to which `after` gives a new value. One that it leaves out is unchanged. */
export function changesBetween(before: object, after: object): FieldChanges {
  const old = new Map<string, unknown>(Object.entries(before));
  return Object.fromEntries(
    Object.entries<unknown>({ ...after })
      .filter(([field, value]) => value !== undefined && !isSame(old.get(field), value))
      .map(([field, value]) => [field, [old.get(field), value]]),
  );
}

/** For what JSON can hold. The order of an object's keys does not matter. */
function isSame(a: unknown, b: unknown): boolean {
  if (!isObject(a) || !isObject(b)) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
