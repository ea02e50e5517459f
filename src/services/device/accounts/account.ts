import { computed, inject, Injectable, type Signal, untracked } from '@angular/core';
import type { Me, SignedIn } from '#types/accounts/account';
import { getMe, signOut } from '#types/contract/accounts';
import { Api } from '../api/api';
import { poll, quietly, USUAL_POLL_MS } from '../core/polling';
import { Identity } from './identity';

/** Who is signed in. It is known at once from the device, and checked in the background. */
@Injectable({ providedIn: 'root' })
export class Account {
  private readonly identity = inject(Identity);
  private readonly api = inject(Api);

  readonly me: Signal<Me | null> = this.identity.current;
  readonly id = computed(() => this.me()?.id);
  readonly isOwner = computed(() => this.me()?.owner === true);
  readonly token = this.identity.token;

  constructor() {
    poll(() => this.refresh(), { everyMs: USUAL_POLL_MS });
    this.identity.doubted.subscribe(() => void quietly(this.refresh()));
  }

  async restore(): Promise<void> {
    await this.identity.restore();
    void quietly(this.refresh());
  }

  /** Takes the answer of any way of signing in. */
  async enter(signedIn: SignedIn): Promise<void> {
    await this.identity.set(signedIn);
    await this.identity.forgetEnded();
  }

  /** Picks up a new role, application step or deactivation. */
  async refresh(): Promise<void> {
    const token = untracked(this.token);
    if (!token) return;
    const me = await this.api.call(getMe);
    if (token === this.token()) await this.identity.set({ ...me, token });
  }

  /** Works offline too: the device forgets the token, and the server is told if it can be. */
  async signOut(): Promise<void> {
    const token = this.token();
    if (token) void quietly(this.api.call(signOut, {}, { token }));
    await this.identity.set(null);
  }

  /** On sign-out, a 401 or deactivation: the moment for a store to forget what it holds. */
  onAccessEnded(listener: (accountId: string) => void): void {
    this.identity.accessEnded.subscribe(listener);
  }
}
