import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { openOffer } from '../offers/lifecycle';
import { lockSchedule } from '../sessions/schedule';
import { book } from './book';
import { changesOf, scopeOf } from './request';

export const applyChange = command('applyChange', {
  async run(context, { params: { id }, body }) {
    const schedule = await lockSchedule(context, scopeOf(id, body));
    await book(context, schedule, changesOf(schedule, id, body), {
      reason: body.reason ?? undefined,
    });
    if (body.publish) await openOffer(context, schedule, id);
    return id;
  },
  answer: readCustomer,
});
