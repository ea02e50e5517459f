import { Subject } from 'rxjs';
import type { Channel, PushSettings } from '#types/push/push';
import type { ReminderPlan } from '#lib/agenda/reminders';

export type NotificationPermission = 'granted' | 'prompt' | 'denied' | 'unsupported';

export interface Arrival {
  link: string;
  /** Present when the system has not shown the push, and so the app should. */
  title?: string;
}

/** What a phone and a browser each do in their own way. */
export abstract class Notifier {
  /** The link of a push or reminder that was tapped. */
  readonly taps = new Subject<string>();
  /** A push that came while the app was open. */
  readonly arrivals = new Subject<Arrival>();
  readonly tokenChanges = new Subject<void>();

  /** Subscribe first: the tap that started the app is told at once. */
  abstract listen(): void;
  abstract permission(): Promise<NotificationPermission>;
  abstract requestPermission(): Promise<void>;
  abstract canReceive(settings: PushSettings): boolean;
  abstract pushToken(settings: PushSettings): Promise<string>;
  abstract forgetPushToken(): Promise<void>;
  /** Times are by the device's own clock. */
  abstract setReminders(plan: ReminderPlan): Promise<void>;

  // Android's alone.
  nameChannels?(names: Record<Channel, string>): Promise<void>;
  remindsOnTime?(): Promise<boolean>;
  askToRemindOnTime?(): Promise<void>;
}

/** The link in a payload. Any app on the phone can start ours, so it must be one of our paths. */
export function linkIn(payload: unknown): string {
  const link = (payload as { link?: unknown } | null | undefined)?.link;
  return typeof link === 'string' && /^(?:\/[\w-]+)+$/.test(link) ? link : '/';
}
