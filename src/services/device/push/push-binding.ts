import { inject, Injectable, signal } from '@angular/core';
import { getPushSettings, setPushToken } from '#types/contract/push';
import type { PushSettings } from '#types/push/push';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { Connectivity } from '../core/connectivity';
import { DeviceStorage } from '../platform/device-storage';
import { DEVICE_NOTIFIER } from '../platform/notifier/device-notifier';

/** Set while a server may know this device's push token. */
const BOUND_KEY = 'pushBound';

/** Keeps the server's idea of this device's push token true to whoever is signed in. */
@Injectable({ providedIn: 'root' })
export class PushBinding {
  private readonly notifier = inject(DEVICE_NOTIFIER);
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  private readonly storage = inject(DeviceStorage);
  private readonly online = inject(Connectivity).online;
  private settings?: PushSettings;
  private sent?: { token: string; pushToken: string };

  /** The server has pushes for this kind of device. */
  readonly offered = signal(false);
  /** Firebase gave no token. */
  readonly failed = signal(false);

  async update(allowed: boolean): Promise<void> {
    const token = this.account.token();
    if (!token) return this.release();

    this.settings ??= await this.api.call(getPushSettings);
    this.offered.set(this.notifier.canReceive(this.settings));
    if (!allowed || !this.offered()) return;

    const pushToken = await this.notifier.pushToken(this.settings).catch(() => null);
    this.failed.set(!pushToken && this.online());
    if (!pushToken || (this.sent?.token === token && this.sent.pushToken === pushToken)) return;
    await this.storage.set(BOUND_KEY, true);
    await this.api.call(setPushToken, { body: { pushToken } }, { token });
    this.sent = { token, pushToken };
  }

  /** A sign-out with no signal never reaches the server, so the token itself is given up too. */
  private async release(): Promise<void> {
    if (!(await this.storage.get(BOUND_KEY))) return;
    const forgotten = await this.notifier.forgetPushToken().then(
      () => true,
      () => false,
    );
    // Android's plugin reports success without waiting for Firebase.
    if (forgotten && this.online()) await this.storage.remove(BOUND_KEY);
  }
}
