import type { Work } from '../core/context';

/** An accepted report's photo belongs to its session, and is seen by whoever may see that. */
export async function passPhotoToSession(
  { db }: Work,
  photoId: string,
  sessionId: string,
): Promise<void> {
  await db
    .updateTable('photos')
    .set({ ownerKind: 'session', ownerId: sessionId })
    .where('id', '=', photoId)
    .execute();
  await db.updateTable('sessions').set({ photoId }).where('id', '=', sessionId).execute();
}
