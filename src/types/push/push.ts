import * as z from 'zod/mini';

/** Android's notification channels, which a user can silence one by one. */
export const channels = ['schedule', 'offers', 'alerts', 'applications'] as const;
export type Channel = (typeof channels)[number];

/** What a phone shows. It may be read on a lock screen, so it never names a family. */
export interface Announcement {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  link: string;
  channel: Channel;
}

const Filled = z.string().check(z.minLength(1));

/** A Firebase web app's settings, with its Web Push key. None of it is secret. */
export const WebPushSettings = z.object({
  apiKey: Filled,
  projectId: Filled,
  messagingSenderId: Filled,
  appId: Filled,
  vapidKey: Filled,
});
export type WebPushSettings = z.infer<typeof WebPushSettings>;

export const PushSettings = z.object({ enabled: z.boolean(), web: z.nullable(WebPushSettings) });
export type PushSettings = z.infer<typeof PushSettings>;

/** Bounded well under what PostgreSQL can index. Firebase's are about 160 characters. */
export const PushToken = z.string().check(z.regex(/^[!-~]{1,2000}$/));
