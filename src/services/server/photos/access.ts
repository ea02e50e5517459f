import type { Context } from '../core/context';
import { maySeeCustomer } from '../customers/access';

/** A photo is for those who may see its record. Until it has one, it is its uploader's alone. */
export async function maySeePhoto(context: Context, photoId: string): Promise<boolean> {
  const { db, actor } = context;
  const photo = await db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', photoId)
    .executeTakeFirst();
  if (!photo) return false;

  const isCoordinator = actor.role === 'coordinator';
  switch (photo.ownerKind) {
    case null:
      return photo.uploaderId === actor.id;
    case 'application':
      return isCoordinator || photo.uploaderId === actor.id;
    case 'nurse':
      return isCoordinator || photo.ownerId === actor.id;
    case 'session':
      return maySeeSession(context, photo.ownerId);
    case 'held_report':
      return isCoordinator;
    case 'discarded':
      return false;
  }
}

async function maySeeSession(context: Context, sessionId: string | null): Promise<boolean> {
  const session = await context.db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select('sessions.id')
    .where('sessions.id', '=', sessionId)
    .where(maySeeCustomer(context))
    .executeTakeFirst();
  return session !== undefined;
}
