import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';

/** A session as the family last heard of it. One that it has not heard of has no start. */
export const Believed = z.object({
  sessionId: Id,
  startAt: z.nullable(Time),
  nurseId: z.nullable(Id),
});
export type Believed = z.infer<typeof Believed>;
