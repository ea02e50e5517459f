import { ConfirmedStore } from '#services/device/outbox/confirmed-store';
import { createDisk, mount } from './disk';

/**
 * The disk of an Android phone or an iPhone. Its Preferences answer from memory and are written
 * whole afterwards, and a write that fails tells nobody.
 */
export function createNativeDisk() {
  const disk = {
    ...createDisk(),
    written: new Map(),
    entryFiles: new Map(),
    /** The process ends, and with it all that was only in memory. */
    reboot() {
      disk.values.clear();
      for (const [key, text] of disk.written) disk.values.set(key, text);
    },
    mount: (guard) => mountNative(disk, guard),
  };
  return disk;
}

function mountNative(disk, guard) {
  const { storage, files } = mount(disk, guard);
  const thenWrite =
    (change) =>
    async (...parameters) => {
      await change(...parameters);
      if (!disk.isFull) disk.written = new Map(disk.values);
    };
  const preferences = {
    ...storage,
    set: thenWrite(storage.set),
    remove: thenWrite(storage.remove),
  };
  const entryFiles = {
    names: async () => [...disk.entryFiles.keys()],
    read: async (name) => disk.entryFiles.get(name),
    async write(name, text) {
      guard();
      if (disk.isFull) throw new Error('No space left on device');
      disk.entryFiles.set(name, text);
    },
    remove: async (name) => void disk.entryFiles.delete(name),
  };
  return { storage: new ConfirmedStore(preferences, entryFiles), files };
}
