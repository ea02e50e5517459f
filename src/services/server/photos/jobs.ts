import { lifetimes } from '#shared/limits';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import type { Job } from '../core/job';
import { deleteDiscardedPhotos, discardPhotos } from './discard';

export const sweepPhotos: Job = {
  name: 'sweep-photos',
  everyMs: HOUR,
  needsSteadyClock: true,
  async run(services) {
    await discardPhotos(services.db)
      .where('ownerId', 'is', null)
      .where('createdAt', '<', services.clock() - lifetimes.unattachedPhotoDays * DAY)
      .execute();
    await deleteDiscardedPhotos(services);
  },
};
