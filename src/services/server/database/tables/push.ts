import type { Generated, Selectable } from 'kysely';
import type { Notice } from '#types/push/notice';
import type { Announcement } from '#types/push/push';
import type { Flag, Json, Moment } from '../columns';

export interface PushTables {
  /** An import's pushes, which wait here until they can be made one for each nurse. */
  importNotices: PushTables['notices'];
  /** What is still to be pushed, one row however many people will hear of it. */
  notices: { id: string; notice: Json<Notice>; createdAt: Moment };
  /** A device's address at Firebase. It lasts as long as the sign-in that gave it. */
  pushTokens: { tokenHash: string; pushToken: string };
  /** One push for one device, until Firebase has taken it. */
  deliveries: {
    id: string;
    tokenHash: string;
    announcement: Json<Announcement>;
    /** Set for an offer to many, so that it never holds up news for one. */
    bulk: Flag;
    failures: Generated<number>;
    /** While a process is sending it: when another may take over. */
    dueAt: Moment;
    expiresAt: Moment;
  };
}

export type DeliveryRow = Selectable<PushTables['deliveries']>;
