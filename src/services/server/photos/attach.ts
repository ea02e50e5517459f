import { apiRoot } from '#types/contract/operation';
import type { Context } from '../core/context';
import { invalid } from '../core/refusal';
import type { PhotoOwnerKind } from '../database/tables/photos';

const PHOTO_PATH = `${apiRoot}/photos/`;

export function photoUrlOf(photoId: string | null): string | null {
  return photoId && PHOTO_PATH + photoId;
}

export function photoIdOf(url: string): string {
  return url.startsWith(PHOTO_PATH) ? url.slice(PHOTO_PATH.length) : '';
}

/** Binds the caller's own upload to a record, and gives its id. A photo has one record at most. */
export async function attachPhoto(
  { db, actor }: Context,
  url: string,
  { kind, id, field = 'photoUrl' }: { kind: PhotoOwnerKind; id: string; field?: string },
): Promise<string> {
  const photo = await db
    .updateTable('photos')
    .set({ ownerKind: kind, ownerId: id })
    .where('id', '=', photoIdOf(url))
    .where('uploaderId', '=', actor.id)
    .where((photo) => photo.or([photo('ownerId', 'is', null), photo('ownerId', '=', id)]))
    .returning('id')
    .executeTakeFirst();
  if (!photo) throw invalid(field, 'photo_not_yours');
  return photo.id;
}

/** Leaves a replaced photo for the sweep. */
export async function detachPhoto({ db }: Context, photoId: string | null): Promise<void> {
  if (photoId)
    await db
      .updateTable('photos')
      .set({ ownerKind: null, ownerId: null })
      .where('id', '=', photoId)
      .execute();
}
