import type { SessionEdit } from '#types/booking/change';
import type { Session } from '#types/sessions/session';
import { updating } from '../booking/requests';
import { groupBy } from '../core/collections';
import { isAdultCare } from '../customers/babies';
import type { Rhythms } from '../packages/reschedule';
import { firstUsualDay, usualDays } from '../packages/shift';
import { startOf } from '../packages/typed-package';
import { addDays, dayOf, daysBetween, timeAt } from '../time/vietnam-time';

/** The sessions that wait for the baby, from a customer's in order. A package under way stays. */
export function awaitingBirth(sessions: readonly Session[]): Session[] {
  const begun = sessions.filter(({ status }) => status === 'completed' || status === 'in_progress');
  const begunIds = new Set(begun.map((session) => session.packageId));
  return sessions.filter(
    ({ status, service, packageId }) =>
      status === 'scheduled' && !isAdultCare(service) && !begunIds.has(packageId),
  );
}

function usualDayFrom(day: string, session: Session, { packages, closures }: Rhythms): string {
  const own = packages.find(({ id }) => id === session.packageId);
  return own && own.count > 1 ? firstUsualDay(day, usualDays(own, closures)) : day;
}

/** As long after the birth as it was to be after the due date, and at a time still to come. */
export function firstDayAfterBirth(
  first: Session,
  { dueDate, birthDate, now }: { dueDate: string; birthDate: string; now: number },
  rhythms: Rhythms,
): string {
  const { day, clock } = startOf(first);
  const wanted = addDays(birthDate, Math.max(0, daysBetween(dueDate, day)));
  const today = dayOf(now);
  const earliest = timeAt(today, clock) > now ? today : addDays(today, 1);
  return usualDayFrom(wanted > earliest ? wanted : earliest, first, rhythms);
}

/** The first session goes to `firstDay`, and every package moves as far, on its own weekdays. */
export function shiftedTo(
  firstDay: string,
  waiting: readonly Session[],
  rhythms: Rhythms,
): SessionEdit[] {
  const [first] = waiting;
  if (!first) return [];
  const formerDay = startOf(first).day;
  const weekdaysOf = ({ packageId }: Session): string | undefined =>
    rhythms.packages.find(({ id }) => id === packageId)?.weekdays.join();
  const packages = [...groupBy(waiting, (session) => session.packageId).values()];
  const edits = packages.flatMap((members) => {
    const [anchor = first] = members;
    const { day: from, clock } = startOf(anchor);
    const shifted = addDays(from, daysBetween(formerDay, firstDay));
    const goesWithFirst = from === formerDay && weekdaysOf(anchor) === weekdaysOf(first);
    const stays = firstDay === formerDay;
    const day = goesWithFirst || stays ? shifted : usualDayFrom(shifted, anchor, rhythms);
    const target = { day, clock, durationMin: anchor.durationMin, keepWeekdays: true };
    return updating(members, anchor, target, rhythms).visits;
  });
  const place = (edit: SessionEdit): number =>
    waiting.findIndex(({ id }) => edit.kind === 'update' && id === edit.sessionId);
  return edits.sort((a, b) => place(a) - place(b));
}
