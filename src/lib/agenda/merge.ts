import type { Agenda } from '#types/agenda/agenda';
import { limits } from '#shared/limits';

/** What a phone tells the server that it has, so that only changed families are sent. */
export function knownCustomers(held: Agenda | undefined): string | undefined {
  return held?.families
    .slice(0, limits.knownCustomers)
    .map((customer) => customer.tag)
    .join(',');
}

/** The whole agenda: an answer, with the unchanged families that it left out taken from `held`. */
export function mergeAgenda(held: Agenda | undefined, answer: Agenda): Agenda {
  if (!held) return answer;
  const known = new Set(knownCustomers(held)?.split(','));
  const unchanged = new Set<string | null>(
    answer.families.filter(({ tag }) => known.has(tag)).map(({ id }) => id),
  );
  const ofUnchanged = (item: { customerId: string | null }): boolean =>
    unchanged.has(item.customerId);

  const keptAlerts = held.alerts.filter(ofUnchanged);
  const newAlerts = answer.alerts.filter(({ id }) => !keptAlerts.some((kept) => kept.id === id));
  return inOrder({
    ...answer,
    sessions: [...held.sessions.filter(ofUnchanged), ...answer.sessions],
    customers: [...held.customers.filter(({ id }) => unchanged.has(id)), ...answer.customers],
    alerts: [...keptAlerts, ...newAlerts],
  });
}

/** Sessions and alerts earliest first, and customers newest first. */
export function inOrder(agenda: Agenda): Agenda {
  return {
    ...agenda,
    sessions: byTime(agenda.sessions, (session) => session.startAt),
    customers: byTime(agenda.customers, (customer) => customer.createdAt).reverse(),
    alerts: byTime(agenda.alerts, (alert) => alert.raisedAt),
  };
}

function byTime<Item extends { id: string }>(
  items: readonly Item[],
  timeOf: (item: Item) => string,
): Item[] {
  const isFirst = (a: Item, b: Item): boolean =>
    timeOf(a) === timeOf(b) ? a.id < b.id : timeOf(a) < timeOf(b);
  return [...items].sort((a, b) => (isFirst(a, b) ? -1 : 1));
}
