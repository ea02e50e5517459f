import { obstacles } from '#types/booking/obstacle';
import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { distinct } from '#lib/core/collections';
import { findingsIn, loadEngagements, selectAssigned } from '../booking/misfits';
import type { Work } from '../core/context';
import { selectBriefSessions, toBriefSession } from '../sessions/brief';

/** One item for each nurse and family. It is assessed afresh, so it goes when its cause does. */
export async function sessionsThatNoLongerFit(work: Work): Promise<AttentionItem[]> {
  const { db, now } = work;
  const misfits = await db.selectFrom('misfits').selectAll().execute();
  if (misfits.length === 0) return [];
  const noted = new Set(misfits.map(({ sessionId, obstacle }) => sessionId + obstacle));
  const assigned = await selectAssigned(work)
    .where('sessions.id', 'in', distinct(misfits.map(({ sessionId }) => sessionId)))
    .orderBy('startAt')
    .limit(MOST_ROWS)
    .execute();

  const troubles = (await loadEngagements(work, assigned)).flatMap((engagement) => {
    const found = findingsIn(engagement).filter((one) => noted.has(one.sessionId + one.obstacle));
    const ids = new Set(found.map(({ sessionId }) => sessionId));
    const first = engagement.sessions.find(({ id }) => ids.has(id));
    // A nurse who has left has an item of her own.
    return first && engagement.calendar.active
      ? { firstId: first.id, visits: ids.size, found }
      : [];
  });
  const firstIds = troubles.map(({ firstId }) => firstId);
  const rows = await selectBriefSessions(db).where('sessions.id', 'in', firstIds).execute();
  const firsts = new Map(rows.map((row) => [row.id, toBriefSession(row, now)]));

  return troubles.flatMap(({ firstId, visits, found }) => {
    const visit = firsts.get(firstId);
    if (!visit) return [];
    const ride = found.map(({ finding }) => finding).find((finding) => finding.code === 'ride');
    return {
      kind: 'no_longer_fits',
      id: `no_longer_fits:${visit.customerId}:${visit.nurse?.id}`,
      at: visit.startAt,
      sessionId: visit.id,
      visit,
      visits,
      obstacles: obstacles.filter((code) => found.some(({ obstacle }) => obstacle === code)),
      tightRide: ride ? { gapMin: ride.gapMin, rideMin: ride.rideMin } : null,
    };
  });
}
