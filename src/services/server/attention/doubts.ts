import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { distinct } from '#lib/core/collections';
import { pinOf } from '#lib/door/pin';
import { joinDoubts } from '#lib/doubts/rules';
import { metresBetween } from '#lib/places/ride';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { fromJson } from '../database/columns';
import { doubtsOf } from '../doubts/raise';
import { isDoubtful } from '../doubts/review';

/** One item for them all, since none is pressing. */
export async function doubtfulSessions({ db }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'startAt', 'doubts'])
    .where(isDoubtful)
    .orderBy('startAt')
    .orderBy('id')
    .limit(MOST_ROWS)
    .execute();
  return rows.slice(0, 1).map((first) => ({
    kind: 'doubtful',
    id: 'doubtful',
    at: toIso(first.startAt),
    sessionId: first.id,
    visits: rows.length,
    doubts: joinDoubts(...rows.map(doubtsOf)),
  }));
}

export async function proposedPins({ db }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('customers')
    .select(['id', 'motherName', 'district', 'ward', 'lat', 'lng', 'proposedPin'])
    .where('proposedPin', 'is not', null)
    .limit(MOST_ROWS)
    .execute();
  const proposals = rows.flatMap(({ proposedPin, ...customer }) =>
    proposedPin ? { customer, ...fromJson(proposedPin) } : [],
  );
  if (proposals.length === 0) return [];
  const nurses = await db
    .selectFrom('nurses')
    .select(['userId as id', 'fullName', 'phone'])
    .where('userId', 'in', distinct(proposals.map(({ nurseId }) => nurseId)))
    .execute();
  return proposals.flatMap(({ customer, nurseId, sessionId, at, ...pin }) => {
    const present = pinOf(customer);
    return nurses
      .filter(({ id }) => id === nurseId)
      .map((nurse) => ({
        kind: 'proposed_pin',
        id: `proposed_pin:${customer.id}`,
        at,
        sessionId,
        customerId: customer.id,
        customerName: customer.motherName,
        nurse,
        pin,
        distanceM: present && metresBetween(pin, present),
      }));
  });
}
