/** Where photos' bytes are kept, by id. The database says whose they are. */
export interface PhotoStore {
  /** Resolves once the photo would survive a crash. */
  put(id: string, jpeg: Buffer): Promise<void>;
  get(id: string): Promise<Buffer | null>;
  /** Succeeds also when the photo is gone already. */
  delete(id: string): Promise<void>;
}
