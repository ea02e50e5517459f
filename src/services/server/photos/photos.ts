import { limits } from '#shared/limits';
import { DAY, MINUTE } from '#lib/time/vietnam-time';
import { addToCounter, refuseIfOver } from '../core/counters';
import { found, Refusal } from '../core/refusal';
import { command, Download, useCase } from '../core/use-case';
import { maySeePhoto } from './access';
import { photoUrlOf } from './attach';
import { earmarkPhoto } from './earmark';
import { reencode } from './reencode';
import { storePhoto } from './store';

export const uploadPhoto = command('uploadPhoto', {
  async prepare(context, { file, query }) {
    const { actor, now } = context;
    refuseIfOver(
      limits.photosPerDay[actor.role],
      await addToCounter(context, `photos:${actor.id}`, DAY / MINUTE),
      now,
    );
    const id = await storePhoto(context, await reencode(file.bytes, actor.id));
    if (query.sessionId) await earmarkPhoto(context, found(photoUrlOf(id)), query.sessionId);
    return id;
  },
  run: (_context, _input, id) => Promise.resolve(id),
  answer: (_context, id) => Promise.resolve({ url: found(photoUrlOf(id)) }),
});

export const getPhoto = useCase('getPhoto', async (context, { params: { id } }) => {
  if (!(await maySeePhoto(context, id))) throw new Refusal('not_found');
  // A photo never changes, and a tag of our own spares hashing its bytes for one.
  context.revalidate(id);
  return new Download('image/jpeg', found(await context.services.photoStore.get(id)));
});
