/** For work that is asked of a few values thousands of times: each is worked out once. */
export function remembering<Value, Key = string>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? work(key);
    known.set(key, value);
    return value;
  };
}
