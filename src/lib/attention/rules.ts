import type { AttentionItem, AttentionKind } from '#types/attention/attention';
import type { SessionState } from '#types/calendar/calendar';
import type { SessionStatus } from '#types/sessions/session';
import { HOUR, MINUTE } from '../time/vietnam-time';

export const LATE_AFTER = 15 * MINUTE;
/** How far ahead a visit with nobody to do it is pressing. */
export const STAFFING_HORIZON = 48 * HOUR;
/** How far ahead a change must have reached the nurse's phone. */
export const FETCH_HORIZON = 24 * HOUR;
/** A request about a session this near comes before all but a sick baby. */
const PRESSING_WITHIN = 3 * HOUR;
/** The most rows read for one kind. The rest of a longer backlog appear as those are dealt with. */
export const MOST_ROWS = 1_000;
export const OVERRUN_AFTER = 30 * MINUTE;
/** This long after its end, nobody is still on her way to a visit. */
const GIVEN_UP_AFTER = 6 * HOUR;

interface Timed {
  status: SessionStatus;
  nurseId: string | null;
  startAt: number;
}

export function stateOf({ status, nurseId, startAt }: Timed, now: number): SessionState {
  const late = status === 'scheduled' && nurseId !== null && startAt + LATE_AFTER <= now;
  return late ? 'late' : status;
}

/** What is wrong with a visit whose time has come, if anything. */
export function judgeProgress(
  session: Timed & { endAt: number; startedAt: number | null },
  now: number,
): 'late_start' | 'unfinished' | null {
  const { status, nurseId, startAt, endAt, startedAt } = session;
  if (status === 'in_progress') {
    // A visit that started late is given its full length.
    const delay = Math.max(0, (startedAt ?? startAt) - startAt);
    return endAt + delay + OVERRUN_AFTER <= now ? 'unfinished' : null;
  }
  if (status !== 'scheduled') return null;
  if (endAt + (nurseId === null ? 0 : GIVEN_UP_AFTER) <= now) return 'unfinished';
  return stateOf(session, now) === 'late' ? 'late_start' : null;
}

/** An item takes the place of its kind, except that a request's depends on how soon it matters. */
type Place = AttentionKind | 'pressing_request' | 'request_about_past';

/** A baby's health, then families who are or will be left waiting, then the records. */
const worstFirst: readonly Place[] = [
  'urgent_alert',
  'pressing_request',
  'nurse_on_leave',
  'nurse_inactive',
  'late_start',
  'no_longer_fits',
  'request',
  'unassigned',
  'watch_alert',
  'reported_issue',
  'skills_added',
  'server_trouble',
  'bank_account_changed',
  'birth_due',
  'closure',
  'held_report',
  'missed',
  'request_about_past',
  'follow_up',
  'unfetched_change',
  'unfinished',
  'proposed_pin',
  'doubtful',
  'call_back',
  'licence_expiring',
  'unpaid',
  'refund_due',
  'cash_held',
  'new_application',
  'deletion_request',
];

type Ranked = Pick<AttentionItem, 'id' | 'kind' | 'at'> & { visit?: { state: SessionState } };

function placeOf({ kind, at, visit: session }: Ranked, now: number): Place {
  if (kind !== 'request') return kind;
  if (!['scheduled', 'late', 'in_progress'].includes(session?.state ?? ''))
    return 'request_about_past';
  return Date.parse(at) < now + PRESSING_WITHIN ? 'pressing_request' : kind;
}

/** Items sort by this text. Trouble that is days away waits behind all of today's. */
function rankOf(item: Ranked, now: number): string {
  const { id, kind, at } = item;
  const canWait = kind !== 'urgent_alert' && Date.parse(at) >= now + STAFFING_HORIZON;
  const when = kind === 'urgent_alert' ? Number.MAX_SAFE_INTEGER - Date.parse(at) : at;
  return `${canWait ? 1 : 0}${String(worstFirst.indexOf(placeOf(item, now))).padStart(2, '0')} ${when} ${id}`;
}

/**
 * The items in order, each with its rank. Within a kind the earliest comes first, but the newest
 * urgent alert does, so that no backlog pushes it off the first page.
 */
export function rankItems<Item extends Ranked>(
  items: readonly Item[],
  now: number,
): { rank: string; item: Item }[] {
  return items
    .map((item) => ({ rank: rankOf(item, now), item }))
    .sort((a, b) => (a.rank < b.rank ? -1 : 1));
}
