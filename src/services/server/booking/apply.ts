import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { openOffer } from '../offers/lifecycle';
import { lockSchedule } from '../sessions/schedule';
import { book } from './book';
import { bookingOf, scopeOf } from './request';

export const applyChange = command('applyChange', {
  async run(context, { params: { id }, body }) {
    const schedule = await lockSchedule(context, scopeOf(id, body));
    const { changes, patterns } = bookingOf(schedule, id, body);
    await book(context, schedule, changes, { patterns, reason: body.reason ?? undefined });
    if (body.publish) await openOffer(context, schedule, id);
    return id;
  },
  answer: readCustomer,
});
