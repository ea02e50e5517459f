import type { SessionCheck, SessionEdit } from '#types/booking/change';
import type { Session } from '#types/sessions/session';
import { closureDuring } from '../leave/days';
import type { Rhythms } from '../packages/reschedule';
import { firstUsualDay, usualDays } from '../packages/shift';
import { startOf } from '../packages/typed-package';
import { addDays, spanOf, timeAt, toIso } from '../time/vietnam-time';
import { updating } from './requests';
import { sessionsInScope } from './scope';

/**
 * Moves a visit that touches a closure to its package's first usual day after it. Each package that
 * the closure interrupts follows on its own weekdays; one that it does not stays.
 */
export function movePastClosure(
  sessions: readonly Session[],
  first: Session,
  rhythms: Rhythms,
): { startAt: string; sessions: SessionEdit[] } | undefined {
  const { packages, closures } = rhythms;
  const closure = closureDuring(spanOf(first), closures);
  const own = packages.find(({ id }) => id === first.packageId);
  if (!closure || !own) return undefined;

  const [{ clock }, { durationMin }] = [startOf(first), first];
  const isUsual = usualDays({ ...own, time: clock, durationMin }, closures);
  const day = firstUsualDay(addDays(closure.lastDay, 1), isUsual);
  const remaining = sessionsInScope(sessions, first, 'remaining');
  const { visits } = updating(
    remaining,
    first,
    { day, clock, durationMin, keepWeekdays: true },
    rhythms,
  );
  return {
    startAt: toIso(timeAt(day, clock)),
    sessions: visits.filter((visit) => visit.kind === 'update' && visit.startAt),
  };
}

/** Nothing about the new time needs a coordinator's eye. Her districts and skills are as they were. */
export function isPlainMove(check: SessionCheck): boolean {
  const { outsideDistricts, outsideSkills, ...findings } = check;
  return !Object.values(findings).some(Boolean);
}
