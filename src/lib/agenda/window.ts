import type { Agenda } from '#types/agenda/agenda';
import { addDays, dayOf, daysBetween, overlaps, spanOf, spanOfDays } from '../time/vietnam-time';

const DAYS_BACK = 14;
const DAYS_AHEAD = 60;

/** A browser gives Preferences 5 MB, at two bytes a character, and the outbox needs room too. */
export const AGENDA_CHARACTERS = 1_500_000;

export interface Days {
  firstDay: string;
  lastDay: string;
}

export function daysAround(now: number, reach = Infinity): Days {
  const today = dayOf(now);
  return {
    firstDay: addDays(today, -Math.min(reach, DAYS_BACK)),
    lastDay: addDays(today, Math.min(reach, DAYS_AHEAD)),
  };
}

/** Leaves out the days farthest from today until the agenda fits a phone's store. */
export function fitAgenda(agenda: Agenda, now: number, characters = AGENDA_CHARACTERS): Agenda {
  const fits = (candidate: Agenda): boolean => JSON.stringify(candidate).length <= characters;
  if (fits(agenda)) return agenda;

  const distances = agenda.sessions.map(({ startAt }) =>
    Math.abs(daysBetween(dayOf(now), dayOf(Date.parse(startAt)))),
  );
  let reach = distances.reduce((a, b) => Math.max(a, b), 0);
  let fitted = agenda;
  while (reach > 0 && !fits(fitted)) {
    reach = Math.floor(reach * 0.7);
    fitted = within(agenda, now, reach);
  }
  return fitted;
}

function within(agenda: Agenda, now: number, reach: number): Agenda {
  const today = dayOf(now);
  const span = spanOfDays(addDays(today, -reach), addDays(today, reach));
  const sessions = agenda.sessions.filter((session) => overlaps(spanOf(session), span));
  const customerIds = new Set<string | null>(sessions.map((session) => session.customerId));
  const customers = agenda.customers.filter((customer) => customerIds.has(customer.id));
  const olderCustomers = agenda.window.olderCustomers || customers.length < agenda.customers.length;
  return {
    ...agenda,
    window: { ...daysAround(now, reach), olderCustomers },
    // No family is whole any more, so none may be taken as known.
    families: [],
    sessions,
    customers,
    alerts: agenda.alerts.filter((alert) => customerIds.has(alert.customerId)),
  };
}
