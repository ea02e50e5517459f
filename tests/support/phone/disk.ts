/** A phone's Preferences and files, in memory. A test can fill either up. */
export function createDisk(values = {}, files = {}) {
  const disk = {
    values: new Map(Object.entries(values)),
    files: new Map(Object.entries(files)),
    room: { characters: Infinity, files: Infinity },
    isFull: false,
    characters: () => [...disk.values.values()].reduce((sum, text) => sum + text.length, 0),
    /** All that anyone holding the phone could read. */
    text: () => [...disk.values.values()].join('\n'),
  };
  return disk;
}

/** What one run of the app sees of the disk. `guard` may throw, as if the app had been killed. */
export function mount(disk, guard) {
  const guarded = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        async (...parameters) => {
          guard();
          return method(...parameters);
        },
      ]),
    );
  return {
    storage: guarded({
      get: (key) => JSON.parse(disk.values.get(key) ?? 'null'),
      set(key, value) {
        const text = JSON.stringify(value);
        const growth = text.length - (disk.values.get(key)?.length ?? 0);
        if (disk.isFull && !disk.written && growth > 0)
          throw new DOMException('Full', 'QuotaExceededError');
        if (disk.room.characters < Infinity && disk.characters() + growth > disk.room.characters)
          throw new DOMException('Full', 'QuotaExceededError');
        disk.values.set(key, text);
      },
      remove: (key) => void disk.values.delete(key),
      keys: (prefix) => [...disk.values.keys()].filter((key) => key.startsWith(prefix)),
    }),
    files: guarded({
      read: (name) => disk.files.get(name) ?? null,
      write(name, file) {
        if (disk.isFull || disk.files.size >= disk.room.files)
          throw new DOMException('Full', 'QuotaExceededError');
        disk.files.set(name, file);
      },
      remove: (name) => void disk.files.delete(name),
      oldNames: () => [...disk.files.keys()],
    }),
  };
}

/** The disk that a fixture describes: values as JSON, and files in base 64. */
export function diskFrom({ values, files }) {
  const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
  return createDisk(
    mapValues(values, (value) => JSON.stringify(value)),
    mapValues(files, (base64) => new Blob([Buffer.from(base64, 'base64')])),
  );
}
