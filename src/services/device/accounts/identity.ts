import { computed, inject, Injectable, signal, untracked } from '@angular/core';
import { Subject } from 'rxjs';
import type { SignedIn } from '#types/accounts/account';
import type { ProblemCode } from '#types/core/problem';
import { DeviceStorage } from '../platform/device-storage';

const KEY = 'identity';

/** The token and whose it is, as kept on the device. Screens use `Account`. */
@Injectable({ providedIn: 'root' })
export class Identity {
  private readonly storage = inject(DeviceStorage);
  private readonly state = signal<SignedIn | null>(null, {
    equal: (a, b) => JSON.stringify(a) === JSON.stringify(b),
  });

  readonly current = this.state.asReadonly();
  readonly token = computed(() => this.state()?.token);
  /** The id of an account that was signed out, expired or deactivated. */
  readonly accessEnded = new Subject<string>();
  /** A refusal suggests that the role or the active flag has changed. */
  readonly doubted = new Subject<void>();

  constructor() {
    this.storage.onChangeElsewhere(KEY, () => void this.restore());
  }

  async restore(): Promise<void> {
    this.adopt(await this.storage.get<SignedIn>(KEY));
  }

  async set(next: SignedIn | null): Promise<void> {
    const lostAccess = this.adopt(next);
    await (next ? this.storage.set(KEY, next) : this.storage.remove(KEY));
    if (lostAccess) await this.clearCache();
  }

  noteRefusal(code: ProblemCode): void {
    if (code === 'unauthenticated') void this.set(null);
    if (code === 'inactive' || code === 'forbidden') this.doubted.next();
  }

  private adopt(next: SignedIn | null): boolean {
    const last = untracked(this.state);
    this.state.set(next);
    if (!last || (last.id === next?.id && (next.active || !last.active))) return false;
    this.accessEnded.next(last.id);
    return true;
  }

  /** By key, since the store that wrote the cache may not have been loaded in this run. */
  private async clearCache(): Promise<void> {
    for (const key of await this.storage.keys('cache.')) await this.storage.remove(key);
  }
}
