import { computed, inject, Injectable, signal, untracked } from '@angular/core';
import { Subject } from 'rxjs';
import type { SignedIn } from '#types/accounts/account';
import type { Problem, SignOutCause } from '#types/core/problem';
import { DeviceStorage } from '../platform/device-storage';

const KEY = 'identity';
const ENDED_KEY = 'signedOut';

/** Whom the server signed out of this device, and why. */
export interface EndedSignIn {
  accountId: string;
  phone: string | null;
  cause?: SignOutCause;
}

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

  /** Kept until someone signs in, since the app may be closed before anyone looks at it. */
  ended(): Promise<EndedSignIn | null> {
    return this.storage.get<EndedSignIn>(ENDED_KEY);
  }

  async forgetEnded(): Promise<void> {
    await this.storage.remove(ENDED_KEY);
  }

  noteRefusal({ code, signOutCause }: Problem): void {
    if (code === 'unauthenticated') void this.end(signOutCause);
    if (code === 'inactive' || code === 'forbidden') this.doubted.next();
  }

  private async end(cause: SignOutCause | undefined): Promise<void> {
    const last = untracked(this.state);
    if (!last) return;
    const ended: EndedSignIn = { accountId: last.id, phone: last.phone, cause };
    // A full phone is signed out all the same.
    await Promise.all([this.storage.set(ENDED_KEY, ended).catch(console.warn), this.set(null)]);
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
