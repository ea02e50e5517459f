import { isOnOffer, mismatches, needOf } from '#lib/offers/matching';
import { found, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import { toProfile } from '../nurses/profiles';
import { closeOffer } from '../offers/lifecycle';
import { readOffer } from '../offers/read';
import { lockOffer } from '../offers/write';
import { selectBlocksAt } from '../sessions/calendars';
import { book } from './book';

export const claimOffer = command('claimOffer', {
  async run(context, { params, body }) {
    const nurseId = context.actor.id;
    const { offer, customer, schedule } = await lockOffer(context, params.id, [nurseId]);
    if (offer.claimedBy === nurseId) return offer.id;

    const nurse = toProfile(found(schedule.nurses.get(nurseId)));
    const sessions = schedule.sessions.filter((session) => isOnOffer(session, context.now));
    const blocks = selectBlocksAt(context.db, [offer]).where('nurseId', '=', nurseId);
    // A blocked nurse gets the answer of one who does not match, which tells her nothing.
    const matches =
      mismatches(nurse, needOf(customer, sessions)).length === 0 &&
      !(await blocks.executeTakeFirst());
    if (matches && offer.status === 'claimed') throw new Refusal('taken');
    if (!matches || offer.status !== 'open' || sessions.length === 0)
      throw new Refusal('not_found');
    refuseIfStale(body.version, offer);

    await closeOffer(context, customer, 'claimed');
    await book(
      context,
      schedule,
      sessions.map((session) => ({ kind: 'update', sessionId: session.id, nurseId })),
    );
    return offer.id;
  },
  answer: readOffer,
});
