import type { Ending } from '#types/outreach/outreach';
import type { Session } from '#types/sessions/session';
import type { Planned } from '../booking/moves';
import { groupBy } from '../core/collections';
import { isBought } from '../sessions/numbering';
import { isUnfinished } from '../sessions/status';
import { DAY, toIso } from '../time/vietnam-time';

const ENDING_WITHIN = 2;
/** A package that ran out over a holiday is still worth a call. */
export const ASK_AFTER_END = 7 * DAY;

type Counted = Omit<Planned, 'customerId' | 'nurseId'> & Pick<Session, 'makeUp'>;

/**
 * For each service, the package that the family has nearly or wholly used up, however long ago.
 * It takes her sessions in order. `declinedIds` are the last sessions of those she will not renew.
 */
export function endingsOf(sessions: readonly Counted[], declinedIds: readonly string[]): Ending[] {
  return [...groupBy(sessions, (session) => session.service)].flatMap(([service, alike]) => {
    const left = alike.filter((one) => isUnfinished(one) || one.makeUp === 'owed').length;
    if (left > ENDING_WITHIN) return [];
    // A session or two on their own are no course of care to renew.
    const course = [...groupBy(alike, (session) => session.packageId).values()].findLast(
      (members) => members.filter(isBought).length > ENDING_WITHIN,
    );
    const last = course?.findLast(isBought);
    if (!course || !last || declinedIds.includes(last.id)) return [];
    const wasCutShort = left === 0 && course.at(-1)?.status === 'cancelled';
    if (wasCutShort) return [];
    const endsAt = toIso((course.findLast(({ status }) => status !== 'cancelled') ?? last).endAt);
    return { packageId: last.packageId, service, left, lastSessionId: last.id, endsAt };
  });
}

/** When the last of them ends. */
export function renewalAtOf(endings: readonly Ending[]): number | null {
  return endings.length > 0 ? Math.max(...endings.map(({ endsAt }) => Date.parse(endsAt))) : null;
}
