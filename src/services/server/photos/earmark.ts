import type { Context } from '../core/context';
import { photoIdOf } from './attach';
import { deleteDiscardedPhotos, discardPhotos } from './discard';

/**
 * Notes which visit an upload is meant for, outside any transaction: if it is never attached, the
 * family's erasure still takes it. If the family is erased already, it goes at once.
 */
export async function earmarkPhoto(
  { services, actor }: Context,
  url: string,
  sessionId: string,
): Promise<undefined> {
  const { db } = services;
  const id = photoIdOf(url);
  const photo = await db
    .updateTable('photos')
    .set({ sessionId })
    .where('id', '=', id)
    .where('uploaderId', '=', actor.id)
    .where('ownerId', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!photo) return;

  // A session that a restore lost is known only by its held report.
  const customerIds = db
    .selectFrom('sessions')
    .select('customerId')
    .where('id', '=', sessionId)
    .$castTo<{ customerId: string | null }>()
    .union(db.selectFrom('heldReports').select('customerId').where('sessionId', '=', sessionId));
  const erased = await db
    .selectFrom('customers')
    .select('id')
    .where('id', 'in', customerIds)
    .where('erasedAt', 'is not', null)
    .executeTakeFirst();
  if (!erased) return;
  await discardPhotos(db).where('id', '=', id).where('ownerId', 'is', null).execute();
  await deleteDiscardedPhotos(services);
}
