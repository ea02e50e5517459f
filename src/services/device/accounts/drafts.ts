import { inject, Injectable, untracked } from '@angular/core';
import { DAY } from '#lib/time/vietnam-time';
import { Clock } from '../core/clock';
import { DeviceStorage } from '../platform/device-storage';
import { Account } from './account';

const PREFIX = 'draft.';
const KEPT_DAYS = 30;

export interface Draft<Value> {
  value: Value;
  /** What the form held before anything was typed. Version 1 did not keep it. */
  base?: Value;
  savedAt: number;
}

/** What was typed and not yet sent. It stays for its author after a sign-out, hidden from others. */
@Injectable({ providedIn: 'root' })
export class Drafts {
  private readonly storage = inject(DeviceStorage);
  private readonly account = inject(Account);
  private readonly clock = inject(Clock);

  async read<Value>(name: string): Promise<Value | null> {
    return (await this.open<Value>(name))?.value ?? null;
  }

  async open<Value>(name: string): Promise<Draft<Value> | null> {
    const key = this.keyOf(name);
    return key ? this.storage.get<Draft<Value>>(key) : null;
  }

  async write(name: string, value: unknown, base?: unknown): Promise<void> {
    const key = this.keyOf(name);
    // A full phone loses the draft, but that must not stop the form from being sent.
    if (key)
      await this.storage.set(key, { value, base, savedAt: this.clock.time() }).catch(console.warn);
  }

  async remove(name: string): Promise<void> {
    const key = this.keyOf(name);
    if (key) await this.storage.remove(key);
  }

  /** Those of whoever is signed in. */
  async names(): Promise<string[]> {
    const prefix = this.keyOf('');
    return prefix ? (await this.storage.keys(prefix)).map((key) => key.slice(prefix.length)) : [];
  }

  /** After an erasure: removes anyone's drafts about these records, and gives their keys. */
  async removeAbout(ids: readonly string[]): Promise<string[]> {
    const all = await this.storage.keys(PREFIX);
    const keys = all.filter((key) => ids.some((id) => key.includes(id)));
    for (const key of keys) await this.storage.remove(key);
    return keys;
  }

  /** A file that belongs to a draft is stored under its key. */
  keyOf(name: string): string | undefined {
    const accountId = untracked(this.account.id);
    return accountId && `${PREFIX}${accountId}.${name}`;
  }

  /** Removes anyone's drafts that have lain for a month, and gives their keys. */
  async removeAbandoned(): Promise<string[]> {
    const oldest = this.clock.time() - KEPT_DAYS * DAY;
    const removed: string[] = [];
    for (const key of await this.storage.keys(PREFIX)) {
      const draft = await this.storage.get<Draft<unknown>>(key);
      if (!draft || draft.savedAt >= oldest) continue;
      await this.storage.remove(key);
      removed.push(key);
    }
    return removed;
  }
}
