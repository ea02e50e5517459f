import type { Announcement, WebPushSettings } from '#types/push/push';

export interface OutgoingPush extends Announcement {
  token: string;
  /** A push that has to be sent twice replaces itself on the phone. */
  tag: string;
  ttlMs: number;
}

/** `refused` will fail the same way each time; `failed` may pass later. */
export type SendResult =
  { outcome: 'sent' } | { outcome: 'unregistered' | 'refused' | 'failed'; code: string };

export type PushSender = (push: OutgoingPush) => Promise<SendResult>;

export interface Push {
  send: PushSender;
  web: WebPushSettings | null;
}
