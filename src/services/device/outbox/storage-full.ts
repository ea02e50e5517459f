/** The phone could not save an entry, even after making room. Nothing of it was kept. */
export class StorageFull extends Error {
  constructor(cause: unknown) {
    super('The device’s storage is full.', { cause });
    this.name = 'StorageFull';
  }
}
