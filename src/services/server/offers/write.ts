import { isOnOffer, mismatches, needOf } from '#lib/offers/matching';
import { book } from '../sessions/booking/book';
import { lockSchedule, type Schedule } from '../sessions/booking/schedule';
import type { Context } from '../core/context';
import { found, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import type { CustomerRow } from '../database/tables/customers';
import type { OfferRow } from '../database/tables/sessions';
import { toProfile } from '../people/nurses/profiles';
import { closeOffer, openOffer } from './lifecycle';
import { readOffer } from './read';

async function lockOffer(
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

export const claimOffer = command('claimOffer', {
  async run(context, { params, body }) {
    const nurseId = context.actor.id;
    const { offer, customer, schedule } = await lockOffer(context, params.id, [nurseId]);
    if (offer.claimedBy === nurseId) return offer.id;

    const nurse = toProfile(found(schedule.nurses.get(nurseId)));
    const visits = schedule.sessions.filter((session) => isOnOffer(session, context.now));
    const matches = mismatches(nurse, needOf(customer, visits)).length === 0;
    if (matches && offer.status === 'claimed') throw new Refusal('taken');
    if (!matches || offer.status !== 'open' || visits.length === 0) throw new Refusal('not_found');
    refuseIfStale(body.version, offer);

    await closeOffer(context, customer, 'claimed');
    await book(
      context,
      schedule,
      visits.map((session) => ({ kind: 'update', sessionId: session.id, nurseId })),
    );
    return offer.id;
  },
  answer: readOffer,
});
