import type { Language } from '#types/accounts/account';
import type { Announcement } from '#types/push/push';
import type { Session } from '#types/sessions/session';
import { termMessages } from '#shared/messages/core/terms';
import { announcementMessages } from '#shared/messages/push/announcements';
import { districtName } from '../places/district-name';
import { clockOf, HOUR } from '../time/vietnam-time';

/** iOS keeps 64 and drops the rest unasked. Each refresh tops them up. */
export const MAX_REMINDERS = 60;
const LEAD = HOUR;

export interface Reminder extends Announcement {
  id: number;
  at: number;
}

export interface ReminderPlan {
  /** To schedule, nearest first. None is in the past, where a phone would fire it at once. */
  reminders: Reminder[];
  /** Their time has come, but Android may not have shown them yet: leave them as they are. */
  dueIds: number[];
}

type RemindedSession = Pick<Session, 'id' | 'status' | 'startAt' | 'service' | 'customer'>;

export function planReminders(
  sessions: readonly RemindedSession[],
  now: number,
  language: Language,
): ReminderPlan {
  const coming = sessions
    .filter(({ status, startAt }) => status === 'scheduled' && Date.parse(startAt) > now)
    .map((session) => reminderFor(session, language))
    .sort((a, b) => a.at - b.at);
  return {
    reminders: coming.filter(({ at }) => at > now).slice(0, MAX_REMINDERS),
    dueIds: coming.filter(({ at }) => at <= now).map(({ id }) => id),
  };
}

/** Of the ids that a phone holds, those that the plan no longer wants. */
export function outdatedIds(
  heldIds: readonly number[],
  { reminders, dueIds }: ReminderPlan,
): number[] {
  const wanted = new Set([...reminders.map(({ id }) => id), ...dueIds]);
  return heldIds.filter((id) => !wanted.has(id));
}

function reminderFor(
  { id, startAt, service, customer }: RemindedSession,
  language: Language,
): Reminder {
  const start = Date.parse(startAt);
  const place = customer && districtName(customer.district, language);
  return {
    id: numberFor(`${id} ${start}`),
    at: start - LEAD,
    title: announcementMessages[language].reminder(clockOf(start)),
    body: [termMessages[language].services[service], place].filter(Boolean).join(' · '),
    link: `/nurse/sessions/${id}`,
    channel: 'schedule',
  };
}

/** FNV-1a, cut to the positive 32-bit integers that Android takes as ids. */
function numberFor(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 1;
}
