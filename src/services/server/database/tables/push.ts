import type { Notice } from '#types/notice';
import type { Json, Moment } from '../columns';

export interface PushTables {
  /** What is still to be pushed, one row however many people will hear of it. */
  notices: { id: string; notice: Json<Notice>; createdAt: Moment };
}
