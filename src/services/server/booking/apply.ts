import type { ScheduleChange } from '#types/booking/change';
import { priceBooking } from '../billing/pricing';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { openOffer } from '../offers/lifecycle';
import { lockSchedule, packageIdsIn, type Schedule } from '../sessions/schedule';
import { book } from './book';
import { bookingOf, scopeOf } from './request';

/** Books, prices and publishes a change, with a schedule that is locked for its scope. */
export async function changeSchedule(
  context: Context,
  schedule: Schedule,
  id: string,
  change: ScheduleChange,
): Promise<void> {
  const { changes, patterns } = bookingOf(schedule, id, change);
  const existingIds = packageIdsIn(schedule);
  const { moves } = await book(context, schedule, changes, {
    patterns,
    reason: change.reason ?? undefined,
  });
  const customer = found(schedule.customers.get(id));
  await priceBooking(context, customer, { moves, existingIds, pricing: change.pricing });
  if (change.publish) await openOffer(context, schedule, id);
}

export const applyChange = command('applyChange', {
  async run(context, { params: { id }, body }) {
    const schedule = await lockSchedule(context, scopeOf(id, body));
    await changeSchedule(context, schedule, id, body);
    return id;
  },
  answer: readCustomer,
});
