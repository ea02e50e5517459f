import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { announcementMessages } from '#shared/messages/push/announcements';
import { Account } from '../accounts/account';
import { LanguageChoice } from '../accounts/language-choice';
import { oneAtATime } from '../core/one-at-a-time';
import { poll, quietly } from '../core/polling';
import { DEVICE_NOTIFIER } from '../platform/notifier/device-notifier';
import type { NotificationPermission } from '../platform/notifier/notifier';
import { PushBinding } from './push-binding';

/** What keeps notifications from reaching the user. `late`: Android may delay a reminder by an hour. */
export type Obstacle = Exclude<NotificationPermission, 'granted'> | 'no_token' | 'late';

/** Whether notifications reach whoever is signed in, and the ways to mend it if not. */
@Injectable({ providedIn: 'root' })
export class Notifications {
  private readonly notifier = inject(DEVICE_NOTIFIER);
  private readonly account = inject(Account);
  private readonly binding = inject(PushBinding);
  private readonly permission = signal<NotificationPermission | undefined>(undefined);
  private readonly punctual = signal(true);

  readonly allowed = computed(() => this.permission() === 'granted');
  readonly onTime = this.punctual.asReadonly();
  readonly obstacle = computed((): Obstacle | null => {
    const permission = this.permission();
    const hasReminders = this.account.me()?.role === 'nurse';
    if (!permission || !(hasReminders || this.binding.offered())) return null;
    if (permission !== 'granted') return permission;
    if (this.binding.failed()) return 'no_token';
    return hasReminders && !this.punctual() ? 'late' : null;
  });

  /** Settings can change behind the app's back, so each return to it looks again. */
  readonly check = oneAtATime(async () => {
    this.punctual.set((await this.notifier.remindsOnTime?.()) ?? true);
    this.permission.set(await this.notifier.permission());
    await quietly(this.binding.update(this.allowed()));
  });

  constructor() {
    const language = inject(LanguageChoice).current;
    effect(() => void this.notifier.nameChannels?.(announcementMessages[language()].channels));
    effect(() => {
      this.account.token();
      void this.check();
    });
    this.notifier.tokenChanges.subscribe(() => void this.check());
    poll(this.check);
  }

  /** Only from a tap, on a screen that has said why. */
  async allow(): Promise<void> {
    await this.notifier.requestPermission();
    await this.check();
  }

  async allowOnTime(): Promise<void> {
    await this.notifier.askToRemindOnTime?.();
    await this.check();
  }
}
