import type { SelectQueryBuilder } from 'kysely';
import type { NurseProfile } from '#types/nurses/nurse';
import type { Offer } from '#types/offers/offer';
import { assess } from '#lib/booking/assessment';
import { bookingsOf, vacating } from '#lib/booking/bookings';
import { fitOf } from '#lib/booking/fit';
import { groupBy } from '#lib/core/collections';
import { isOnOffer, mismatches, needOf } from '#lib/offers/matching';
import { isStillUrgent } from '#lib/offers/urgent';
import { extraBabiesOf } from '#lib/pay/babies';
import { isUnfinished } from '#lib/sessions/status';
import { MINUTE, toIso } from '#lib/time/vietnam-time';
import type { Context, Work } from '../core/context';
import { paginate } from '../core/paging';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import type { CustomerRow } from '../database/tables/customers';
import type { OfferRow, SessionRow } from '../database/tables/sessions';
import { readProfile } from '../nurses/profiles';
import { loadCalendars } from '../sessions/calendars';
import { audiencesOf } from './audience';

const placeAndNeed = [
  'service',
  'offerNote',
  'district',
  'ward',
  'lat',
  'lng',
  'babyAway',
  'otherBabies',
] as const;
const sessionColumns = [
  'id',
  'customerId',
  'nurseId',
  'service',
  'status',
  'startAt',
  'endAt',
] as const;

type OfferedCustomer = OfferRow & Pick<CustomerRow, (typeof placeAndNeed)[number]>;
export type OfferWithSessions = Omit<OfferedCustomer, 'urgent'> & {
  urgent: boolean;
  sessions: Pick<SessionRow, (typeof sessionColumns)[number]>[];
};

export function selectOffers(
  db: Db,
): SelectQueryBuilder<Tables, 'offers' | 'customers', OfferedCustomer> {
  return db
    .selectFrom('offers')
    .innerJoin('customers', 'customers.id', 'offers.customerId')
    .selectAll('offers')
    .select(placeAndNeed);
}

/** Adds what each offer covers; for a claimed one, what its winner has still to do. */
export async function withSessions(
  { db, now }: Work,
  offers: OfferedCustomer[],
): Promise<OfferWithSessions[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(sessionColumns)
    .where(
      'customerId',
      'in',
      offers.map((offer) => offer.customerId),
    )
    .execute();
  const byCustomer = groupBy(
    sessions.sort((a, b) => a.startAt - b.startAt),
    (session) => session.customerId,
  );
  return offers.map((offer) => {
    const covered = (byCustomer.get(offer.customerId) ?? []).filter((session) =>
      offer.claimedBy
        ? session.nurseId === offer.claimedBy && isUnfinished(session)
        : isOnOffer(session, now),
    );
    return {
      ...offer,
      sessions: covered,
      urgent: offer.urgent === 1 && isStillUrgent(covered, now),
    };
  });
}

function matchesNurse(offer: OfferWithSessions, nurse: NurseProfile): boolean {
  return mismatches(nurse, needOf(offer, offer.sessions)).length === 0;
}

async function present(
  { db }: Work,
  offers: OfferWithSessions[],
  nurse: NurseProfile | null,
): Promise<Offer[]> {
  if (!nurse) {
    const needs = offers.map((offer) => ({ ...offer, need: needOf(offer, offer.sessions) }));
    const audiences = await audiencesOf(db, needs);
    return offers.map((offer, index) => ({
      ...toOffer(offer),
      audience: audiences[index]?.length ?? 0,
    }));
  }
  const bookings = offers.map((offer) => bookingsOf(offer.sessions, () => offer));
  if (bookings.flat().length === 0) return offers.map(toOffer);

  const calendar = found((await loadCalendars(db, [nurse], bookings.flat())).get(nurse.userId));
  return offers.map((offer, index) => {
    const offered = new Set(offer.sessions.map((session) => session.id));
    const findings = assess(vacating(calendar, offered), bookings[index] ?? []);
    return { ...toOffer(offer), fit: fitOf(nurse.userId, findings) };
  });
}

/** Field by field, so that nothing private can slip into an offer. */
function toOffer(offer: OfferWithSessions): Offer {
  return {
    id: offer.id,
    customerId: offer.customerId,
    status: offer.status,
    claimedBy: offer.claimedBy,
    claimedAt: toIso(offer.claimedAt),
    service: offer.service,
    district: offer.district,
    offerNote: offer.offerNote,
    sessions: offer.sessions.map(({ service, startAt, endAt }) => ({
      service,
      startAt: toIso(startAt),
      durationMin: (endAt - startAt) / MINUTE,
    })),
    extraBabies: extraBabiesOf(offer, fromJson(offer.otherBabies)),
    fit: null,
    audience: null,
    urgent: offer.urgent,
    createdAt: toIso(offer.createdAt),
    version: offer.version,
  };
}

function askingNurse(context: Context): Promise<NurseProfile> | null {
  return context.actor.role === 'nurse' ? readProfile(context, context.actor.id) : null;
}

/** The answer to a write, whose own checks have let the actor at this offer. */
export async function readOffer(context: Context, id: string): Promise<Offer> {
  const offers = await withSessions(
    context,
    await selectOffers(context.db).where('offers.id', '=', id).execute(),
  );
  return found((await present(context, offers, await askingNurse(context)))[0]);
}

export const listOffers = useCase('listOffers', async (context, { query }) => {
  const nurse = await askingNurse(context);
  let open = selectOffers(context.db).where('offers.status', '=', 'open');
  if (query.customerId) open = open.where('customerId', '=', query.customerId);
  if (nurse) {
    const blocked = context.db
      .selectFrom('blocks')
      .select('blocks.customerId')
      .where('blocks.nurseId', '=', nurse.userId);
    open = open
      .where('district', 'in', nurse.districts)
      .where('service', 'in', nurse.skills)
      .where('customerId', 'not in', blocked);
  }

  const newestFirst = {
    by: 'offers.createdAt',
    type: 'number',
    id: 'offers.id',
    descending: true,
  } as const;
  const { items, nextCursor } = await paginate(open, newestFirst, query);
  const offers = (await withSessions(context, items)).filter(
    (offer) => offer.sessions.length > 0 && (!nurse || matchesNurse(offer, nurse)),
  );
  offers.sort((a, b) => +b.urgent - +a.urgent);
  return { items: await present(context, offers, nurse), nextCursor };
});
