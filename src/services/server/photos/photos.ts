import { randomUUID } from 'node:crypto';
import { found, invalid } from '../core/refusal';
import { command, Download, useCase } from '../core/use-case';
import { photoUrlOf } from './attach';

export const uploadPhoto = command('uploadPhoto', {
  async prepare({ services }, { file }) {
    const { default: sharp } = await import('sharp');
    const jpeg = await sharp(file.bytes)
      .rotate()
      .jpeg()
      .toBuffer()
      .catch(() => {
        throw invalid('file', 'not_an_image');
      });
    const id = randomUUID();
    await services.photoStore.put(id, jpeg);
    return id;
  },
  async run({ db, actor, now }, _input, id) {
    await db.insertInto('photos').values({ id, uploaderId: actor.id, createdAt: now }).execute();
    return id;
  },
  answer: (_context, id) => Promise.resolve({ url: found(photoUrlOf(id)) }),
});

export const getPhoto = useCase('getPhoto', async ({ db, actor, services }, { params }) => {
  found(
    await db
      .selectFrom('photos')
      .select('id')
      .where('id', '=', params.id)
      .where('uploaderId', '=', actor.id)
      .executeTakeFirst(),
  );
  return new Download('image/jpeg', found(await services.photoStore.get(params.id)));
});
