import { priceBooking } from '../billing/pricing';
import { found } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { openOffer } from '../offers/lifecycle';
import { lockSchedule, packageIdsIn } from '../sessions/schedule';
import { book } from './book';
import { bookingOf, scopeOf } from './request';

export const applyChange = command('applyChange', {
  async run(context, { params: { id }, body }) {
    const schedule = await lockSchedule(context, scopeOf(id, body));
    const { changes, patterns } = bookingOf(schedule, id, body);
    const existingIds = packageIdsIn(schedule);
    const { moves } = await book(context, schedule, changes, {
      patterns,
      reason: body.reason ?? undefined,
    });
    const customer = found(schedule.customers.get(id));
    await priceBooking(context, customer, { moves, existingIds, pricing: body.pricing });
    if (body.publish) await openOffer(context, schedule, id);
    return id;
  },
  answer: readCustomer,
});
