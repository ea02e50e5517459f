import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, requiredText, Time } from '../core/fields';

/** A nurse who is never to be sent to one customer. Only coordinators see it. */
export const Block = z.object({
  nurseId: Id,
  nurseName: z.string(),
  reason: z.string(),
  createdAt: Time,
});
export type Block = z.infer<typeof Block>;

export const NewBlock = z.object({ nurseId: Id, reason: requiredText(limits.lineLength) });
