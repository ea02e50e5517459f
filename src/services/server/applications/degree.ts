import type { Context } from '../core/context';
import { attachPhoto, photoIdOf, photoUrlOf } from '../photos/attach';
import { storePhoto } from '../photos/store';

export function attachDegree(context: Context, url: string, id: string): Promise<string> {
  return attachPhoto(context, url, { kind: 'application', id, field: 'degreeImageUrl' });
}

/**
 * Applying again, the applicant may keep her rejected application's photo. The new one gets a copy, because
 * each application is erased in its own time. Any other URL comes back as it is.
 */
export async function copyIfReused(context: Context, url: string): Promise<string> {
  const photoId = photoIdOf(url);
  const earlier = await context.db
    .selectFrom('applications')
    .select('id')
    .where('userId', '=', context.actor.id)
    .where('status', '=', 'rejected')
    .where('degreePhotoId', '=', photoId)
    .executeTakeFirst();
  const jpeg = earlier && (await context.services.photoStore.get(photoId));
  return (jpeg && photoUrlOf(await storePhoto(context, jpeg))) ?? url;
}
