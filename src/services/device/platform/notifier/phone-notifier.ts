import { FirebaseMessaging } from '@capacitor-firebase/messaging';
import { LocalNotifications } from '@capacitor/local-notifications';
import { type Channel, channels, type PushSettings } from '#types/push/push';
import { outdatedIds, type ReminderPlan } from '#lib/agenda/reminders';
import { linkIn, type NotificationPermission, Notifier } from './notifier';

/** Sounds, and slides over whatever is on screen. */
const HIGH_IMPORTANCE = 4;

/** iOS, and all that Android has in common with it. */
export class PhoneNotifier extends Notifier {
  listen(): void {
    void FirebaseMessaging.addListener(
      'notificationActionPerformed',
      ({ actionId, notification }) => {
        if (actionId === 'tap') this.taps.next(linkIn(notification.data));
      },
    );
    void LocalNotifications.addListener(
      'localNotificationActionPerformed',
      ({ actionId, notification }) => {
        if (actionId === 'tap') this.taps.next(linkIn(notification.extra));
      },
    );
    void FirebaseMessaging.addListener('notificationReceived', ({ notification }) =>
      this.arrivals.next({ link: linkIn(notification.data), title: notification.title }),
    );
    void FirebaseMessaging.addListener('tokenReceived', () => this.tokenChanges.next());
  }

  /** Not the messaging plugin's answer, which is always "granted" before Android 13. */
  async permission(): Promise<NotificationPermission> {
    const { display } = await LocalNotifications.checkPermissions();
    return display === 'prompt-with-rationale' ? 'prompt' : display;
  }

  async requestPermission(): Promise<void> {
    await LocalNotifications.requestPermissions();
  }

  canReceive({ enabled }: PushSettings): boolean {
    return enabled;
  }

  async pushToken(): Promise<string> {
    return (await FirebaseMessaging.getToken()).token;
  }

  async forgetPushToken(): Promise<void> {
    await FirebaseMessaging.deleteToken();
  }

  async setReminders(plan: ReminderPlan): Promise<void> {
    const held = (await LocalNotifications.getPending()).notifications.map(({ id }) => id);
    const outdated = outdatedIds(held, plan).map((id) => ({ id }));
    if (outdated.length > 0) await LocalNotifications.cancel({ notifications: outdated });
    if (plan.reminders.length === 0) return;

    // Asking for an exact alarm without the right would open Android's settings at each refresh.
    const isExactNotification = (await this.remindsOnTime?.()) ?? true;
    // Those that it lists are set again too: stopping an app by force clears only its alarms.
    await LocalNotifications.schedule({
      notifications: plan.reminders.map(({ id, at, title, body, link, channel }) => ({
        id,
        title,
        body,
        extra: { link },
        channelId: channel,
        schedule: { at: new Date(at), allowWhileIdle: true },
        isExactNotification,
        // iOS is silent without a name, and plays its usual sound for one that it cannot find.
        sound: 'default',
      })),
    });
  }
}

export class AndroidNotifier extends PhoneNotifier {
  override async nameChannels(names: Record<Channel, string>): Promise<void> {
    for (const id of channels) {
      const channel = { id, name: names[id], vibration: true };
      await LocalNotifications.createChannel({ ...channel, importance: HIGH_IMPORTANCE });
    }
  }

  override async remindsOnTime(): Promise<boolean> {
    return (await LocalNotifications.checkExactNotificationSetting()).exact_alarm === 'granted';
  }

  override async askToRemindOnTime(): Promise<void> {
    await LocalNotifications.changeExactNotificationSetting();
  }
}
