import type { PushSettings } from '#types/push/push';
import type { Reminder, ReminderPlan } from '#lib/agenda/reminders';
import { linkIn, type NotificationPermission, Notifier } from './notifier';

/** A scope of its own, beside that of the worker that keeps the app offline. */
const SCOPE = '/push/';
const WORKER = '/push/worker.js';
const CHECK_MS = 15_000;
/** A reminder that a sleeping laptop missed by more than this would only confuse. */
const LATEST_MS = 3_600_000;

/**
 * The local-notifications plugin is not used here: its web part cannot show anything in Chrome on
 * Android. Reminders are shown through the push worker, for as long as the page is open.
 */
export class WebNotifier extends Notifier {
  private readonly supported = 'Notification' in window && 'serviceWorker' in navigator;
  private reminders: Reminder[] = [];

  listen(): void {
    if (!this.supported) return;
    navigator.serviceWorker.addEventListener(
      'message',
      ({ data }: MessageEvent<{ push?: string } | null>) => {
        if (data?.push === 'tapped') this.taps.next(linkIn(data));
        if (data?.push === 'arrived') this.arrivals.next({ link: linkIn(data) });
      },
    );
    // Not one timer for each: timers stand still while a device sleeps.
    setInterval(() => void this.showDue(), CHECK_MS);
  }

  permission(): Promise<NotificationPermission> {
    if (!this.supported) return Promise.resolve('unsupported');
    return Promise.resolve(
      Notification.permission === 'default' ? 'prompt' : Notification.permission,
    );
  }

  async requestPermission(): Promise<void> {
    await Notification.requestPermission();
  }

  canReceive({ web }: PushSettings): boolean {
    return web !== null;
  }

  async pushToken({ web }: PushSettings): Promise<string> {
    const { vapidKey, ...options } = web ?? {};
    const { initializeApp } = await import('firebase/app');
    // The plugin's web part throws unless this comes first.
    initializeApp(options);
    const { FirebaseMessaging } = await import('@capacitor-firebase/messaging');
    const serviceWorkerRegistration = await activeWorker();
    return (await FirebaseMessaging.getToken({ vapidKey, serviceWorkerRegistration })).token;
  }

  /** Works offline. Firebase then finds the token dead, and makes a new one when asked. */
  async forgetPushToken(): Promise<void> {
    const registration = await navigator.serviceWorker.getRegistration(SCOPE);
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
  }

  async setReminders({ reminders, dueIds }: ReminderPlan): Promise<void> {
    this.reminders = [...this.reminders.filter(({ id }) => dueIds.includes(id)), ...reminders];
    // Fetched now, since there may be no signal when one falls due.
    if (reminders.length > 0) await activeWorker().catch(() => undefined);
    await this.showDue();
  }

  private async showDue(): Promise<void> {
    const now = Date.now();
    const due = this.reminders.filter(({ at }) => at <= now && at > now - LATEST_MS);
    this.reminders = this.reminders.filter(({ at }) => at > now);
    for (const { id, title, body, link } of due) {
      const options = { body, tag: String(id), icon: '/icons/icon-192.png', data: { link } };
      await (await activeWorker()).showNotification(title, options);
    }
  }
}

async function activeWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(WORKER, { scope: SCOPE });
  const starting = registration.installing ?? registration.waiting;
  while (starting && !registration.active && starting.state !== 'redundant')
    await new Promise((resolve) =>
      starting.addEventListener('statechange', resolve, { once: true }),
    );
  return registration;
}
