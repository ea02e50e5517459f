import { termMessages } from '#shared/messages/common/terms';
import { deskCalendarMessages } from '#shared/messages/desk/calendar';
import { leaveMessages } from '#shared/messages/desk/leave';
import type { Language } from '#types/people/account';
import type { CalendarVisit, Lane } from '#types/desk/calendar';
import { formatSpan } from '../../text/format/dates';
import { holdsDay } from '../../people/leave/days';
import { districtName } from '../../places/district-name';
import { weekdayOf } from '../../time/vietnam-time';

export function describeState({ state, nurse }: CalendarVisit, language: Language): string {
  const t = deskCalendarMessages[language];
  if (state === 'scheduled' && !nurse) return t.noNurse;
  return t.states[state] ?? termMessages[language].unknown;
}

/** "Tắm bé · Quận 3" */
export function describeWork({ service, district }: CalendarVisit, language: Language): string {
  const { shortServices, unknown } = termMessages[language];
  return `${shortServices[service] ?? unknown} · ${districtName(district, language)}`;
}

/** All that a block on the timeline stands for, for its tooltip and for screen readers. */
export function describeVisit(visit: CalendarVisit, language: Language): string {
  const work = describeWork(visit, language);
  return [formatSpan(visit), visit.customerName, work, describeState(visit, language)].join(' · ');
}

/** Why a nurse should not have visits on a day, if there is a reason. */
export function describeAbsence(lane: Lane, day: string, language: Language): string | null {
  const t = deskCalendarMessages[language];
  if (!lane.active) return t.inactive;
  const leave = lane.leave.find((days) => holdsDay(days, day));
  if (leave) return leaveMessages[language].kinds[leave.kind] ?? t.notHerDay;
  return lane.availableDays.includes(weekdayOf(day)) ? null : t.notHerDay;
}
