import { randomUUID } from 'node:crypto';
import type { Context } from '../core/context';

/**
 * Keeps a JPEG as the caller's unattached photo, outside any transaction. The row comes first, so
 * that whatever fails afterwards, the sweep knows of the bytes.
 */
export async function storePhoto({ services, actor, now }: Context, jpeg: Buffer): Promise<string> {
  const id = randomUUID();
  await services.db
    .insertInto('photos')
    .values({ id, uploaderId: actor.id, createdAt: now })
    .execute();
  await services.photoStore.put(id, jpeg);
  return id;
}
