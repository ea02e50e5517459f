import { DAY, MINUTE } from '#lib/time/vietnam-time';
import { limits } from '#shared/limits';
import { addToCounter, refuseIfOver } from '../people/accounts/counters';
import { found, Refusal } from '../core/refusal';
import { command, Download, useCase } from '../core/use-case';
import { maySeePhoto } from './access';
import { photoUrlOf } from './attach';
import { reencode } from './reencode';
import { storePhoto } from './store';

export const uploadPhoto = command('uploadPhoto', {
  async prepare(context, { file }) {
    const { actor, now } = context;
    refuseIfOver(
      limits.photosPerDay[actor.role],
      await addToCounter(context, `photos:${actor.id}`, DAY / MINUTE),
      now,
    );
    return storePhoto(context, await reencode(file.bytes));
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
