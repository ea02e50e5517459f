import { OUTBOX_PREFIX } from './entry-log';
import type { KeyValueStore } from './phone';

export interface TextFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** Whole or not at all. Rejects if the phone cannot keep it. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/**
 * A phone's Preferences answer from memory, write later and report no failure. This keeps each
 * outbox entry in a file too, and puts back at the next start what Preferences never wrote.
 */
export class ConfirmedStore implements KeyValueStore {
  private recovery: Promise<void> | undefined;

  constructor(
    private readonly preferences: KeyValueStore,
    private readonly files: TextFiles,
  ) {}

  async get<Value>(key: string): Promise<Value | null> {
    if (isEntry(key)) await this.recovered();
    return this.preferences.get(key);
  }

  async set(key: string, value: unknown): Promise<void> {
    if (isEntry(key)) {
      const isNew = (await this.get(key)) === null;
      await this.files.write(key, JSON.stringify(value)).catch((error: unknown) => {
        // An entry that comes back in an earlier state is only sent again.
        if (isNew) throw error;
      });
    }
    await this.preferences.set(key, value);
  }

  async remove(key: string): Promise<void> {
    if (isEntry(key)) await this.files.remove(key);
    await this.preferences.remove(key);
  }

  async keys(prefix: string): Promise<string[]> {
    await this.recovered();
    return this.preferences.keys(prefix);
  }

  private recovered(): Promise<void> {
    return (this.recovery ??= this.recover());
  }

  private async recover(): Promise<void> {
    const kept = new Set(await this.preferences.keys(OUTBOX_PREFIX));
    for (const name of await this.files.names())
      if (!kept.has(name))
        await this.preferences.set(name, JSON.parse(await this.files.read(name)));
  }
}

function isEntry(key: string): boolean {
  return key.startsWith(OUTBOX_PREFIX);
}
