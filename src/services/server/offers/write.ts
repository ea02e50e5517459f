import type { Context } from '../core/context';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import type { CustomerRow } from '../database/tables/customers';
import type { OfferRow } from '../database/tables/sessions';
import { lockSchedule, type Schedule } from '../sessions/schedule';
import { closeOffer, openOffer } from './lifecycle';
import { readOffer } from './read';

export async function lockOffer(
  context: Context,
  id: string,
  nurseIds: string[] = [],
): Promise<{ offer: OfferRow; customer: CustomerRow; schedule: Schedule }> {
  const query = context.db.selectFrom('offers').selectAll().where('id', '=', id);
  const { customerId } = found(await query.executeTakeFirst());
  const schedule = await lockSchedule(context, { customerIds: [customerId], nurseIds });
  // Read again: it may have been claimed while we waited for the locks.
  const offer = found(await query.executeTakeFirst());
  return { offer, customer: found(schedule.customers.get(customerId)), schedule };
}

export const publishOffer = command('publishOffer', {
  run: async (context, { params }) =>
    openOffer(context, await lockSchedule(context, { customerIds: [params.id] }), params.id),
  answer: readOffer,
});

export const withdrawOffer = command('withdrawOffer', {
  async run(context, { params }) {
    const { offer, customer } = await lockOffer(context, params.id);
    if (offer.status === 'claimed') throw new Refusal('taken');
    if (offer.status === 'open') await closeOffer(context, customer, 'withdrawn');
    return offer.id;
  },
  answer: readOffer,
});
