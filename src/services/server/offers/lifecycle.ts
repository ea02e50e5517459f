import { canBeOffered, isOnOffer } from '#lib/offers/matching';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { notify } from '../core/notices';
import { found, Refusal } from '../core/refusal';
import type { CustomerRow } from '../database/tables/customers';
import type { Schedule, ScheduledSession } from '../sessions/schedule';

// Each takes a customer from `lockSchedule`, and keeps her `openOfferId` true.

/** Publishes the customer's unassigned sessions. If they are on offer already, that offer stands. */
export async function openOffer(
  work: Work,
  schedule: Schedule,
  customerId: string,
): Promise<string> {
  const customer = found(schedule.customers.get(customerId));
  const sessions = schedule.sessions.filter(
    (session) => session.customerId === customerId && isOnOffer(session, work.now),
  );
  if (sessions.length === 0) throw new Refusal('wrong_status');
  if (!canBeOffered(sessions, work.now)) throw new Refusal('overlap');
  if (customer.openOfferId) return customer.openOfferId;

  const id = newId();
  await work.db
    .insertInto('offers')
    .values({ id, customerId, status: 'open', createdAt: work.now })
    .execute();
  await setOpenOffer(work, customer, id);
  await record(work, { action: 'offer_published', subjectId: customerId });
  await notify(work, { kind: 'offer', offerId: id });
  return id;
}

/** Makes claims of what nurses saw before `stale`. `announce` is for when others now match. */
export async function reviseOffer(
  work: Work,
  { openOfferId }: CustomerRow,
  { announce = false } = {},
): Promise<void> {
  if (!openOfferId) return;
  await work.db
    .updateTable('offers')
    .set((offer) => ({ version: offer('version', '+', 1) }))
    .where('id', '=', openOfferId)
    .execute();
  if (announce) await notify(work, { kind: 'offer', offerId: openOfferId });
}

/** After a change to the customer's sessions: the offer goes if it can no longer stand, or else is revised. */
export async function followWithOffer(
  work: Work,
  customer: CustomerRow,
  sessions: readonly ScheduledSession[],
  hasChanged: boolean,
): Promise<void> {
  if (!customer.openOfferId) return;
  if (!canBeOffered(sessions, work.now)) await closeOffer(work, customer, 'withdrawn');
  else if (hasChanged) await reviseOffer(work, customer);
}

export async function closeOffer(
  work: Work,
  customer: CustomerRow,
  status: 'claimed' | 'withdrawn',
): Promise<void> {
  if (!customer.openOfferId) return;
  const claim = status === 'claimed' ? { claimedBy: work.actor?.id, claimedAt: work.now } : {};
  await work.db
    .updateTable('offers')
    .set({ status, ...claim })
    .where('id', '=', customer.openOfferId)
    .execute();
  await setOpenOffer(work, customer, null);
  await record(work, { action: `offer_${status}`, subjectId: customer.id });
}

async function setOpenOffer(
  { db }: Work,
  customer: CustomerRow,
  openOfferId: string | null,
): Promise<void> {
  await db.updateTable('customers').set({ openOfferId }).where('id', '=', customer.id).execute();
  customer.openOfferId = openOfferId;
}
