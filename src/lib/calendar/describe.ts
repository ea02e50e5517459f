import type { Language } from '#types/accounts/account';
import type { BriefSession, Lane } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { termMessages } from '#shared/messages/core/terms';
import { leaveMessages } from '#shared/messages/leave/leave';
import { holdsDay } from '../leave/days';
import { districtName } from '../places/district-name';
import { formatSpan } from '../text/format/dates';
import { weekdayOf } from '../time/vietnam-time';

export function describeState({ state, nurse }: BriefSession, language: Language): string {
  const t = deskCalendarMessages[language];
  if (state === 'scheduled' && !nurse) return t.noNurse;
  return t.states[state] ?? termMessages[language].unknown;
}

/** "Tắm bé · Quận 3" */
export function describeWork({ service, district }: BriefSession, language: Language): string {
  const { shortServices, unknown } = termMessages[language];
  return `${shortServices[service] ?? unknown} · ${districtName(district, language)}`;
}

/** All that a block on the timeline stands for, for its tooltip and for screen readers. */
export function describeSession(session: BriefSession, language: Language): string {
  const work = describeWork(session, language);
  return [formatSpan(session), session.customerName, work, describeState(session, language)].join(
    ' · ',
  );
}

/** Why a nurse should not have visits on a day, if there is a reason. */
export function describeAbsence(lane: Lane, day: string, language: Language): string | null {
  const t = deskCalendarMessages[language];
  if (!lane.active) return t.inactive;
  const leave = lane.leave.find((days) => holdsDay(days, day));
  if (leave) return leaveMessages[language].kinds[leave.kind] ?? t.notHerDay;
  return lane.availableDays.includes(weekdayOf(day)) ? null : t.notHerDay;
}
