import { expandPackage } from '#lib/packages/expand';

/** Visits for `addSessions`: an hour's bath at 09:00 on each day. */
export function dailyBaths(firstDay, count, closures = []) {
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  const plan = { service: 'newborn_bath', clock: '09:00', durationMin: 60 };
  return expandPackage({ ...plan, firstDay, count, weekdays }, closures);
}
