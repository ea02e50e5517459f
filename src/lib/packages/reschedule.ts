import type { DayRange } from '#types/leave/leave';
import type { Package, Pattern } from '#types/packages/package';
import type { Session } from '#types/sessions/session';
import { closureDuring } from '../leave/days';
import { startDayOf } from '../sessions/days';
import { addDays, clockOf, dayOf, daysBetween, spanOf, timeAt, toIso } from '../time/vietnam-time';
import { closuresFor } from './expand';
import { firstUsualDay, shiftDays, turnWeekdays, usualDays } from './shift';

/** Where one visit should go. Those that are changed with it follow. */
export interface Target {
  day: string;
  clock: string;
  durationMin: number;
  /** Stay on the same weekdays, such as never on Sunday, instead of turning with the shift. */
  keepWeekdays: boolean;
}

export interface Rhythms {
  packages: readonly Package[];
  closures: readonly DayRange[];
}

export interface Rescheduled {
  /** By the sessions' ids. */
  starts: Map<string, string>;
  /** Those that it changes. Moving one session of a package is an exception, and changes none. */
  patterns: (Pattern & { packageId: string })[];
}

/** What the anchor's move asks of every package. */
interface Shift extends Target {
  anchor: Session;
  days: number;
  /** The change in the usual time of day, in milliseconds; null if no new time was typed. */
  time: number | null;
  /** The closure that the anchor is being moved past, if any. */
  passing: DayRange | undefined;
}

const clockIn = ({ startAt }: Session): string => clockOf(Date.parse(startAt));

/** Puts the anchor exactly where it was typed, and the other sessions after it, package by package. */
export function reschedule(
  sessions: readonly Session[],
  anchor: Session,
  target: Target,
  { packages, closures }: Rhythms,
): Rescheduled {
  const membersOf = (id: string): Session[] => sessions.filter((one) => one.packageId === id);
  const own = packages.find(({ id }) => id === anchor.packageId);
  const usual = usualClock(membersOf(anchor.packageId), anchor, own);
  const closure = closureDuring(spanOf(anchor), closures);
  const shift: Shift = {
    ...target,
    anchor,
    days: daysBetween(startDayOf(anchor), target.day),
    time:
      target.clock === clockIn(anchor)
        ? null
        : timeAt(target.day, target.clock) - timeAt(target.day, usual),
    passing: closure && target.day > closure.lastDay ? closure : undefined,
  };

  const result: Rescheduled = { starts: new Map(), patterns: [] };
  for (const former of packages) {
    const members = membersOf(former.id);
    const pivot = pivotOf(members, shift);
    if (!pivot) continue;
    const pattern = patternAfter(former, shift);
    const dayFor = newDays(members, pivot, { former, shift, closures });
    for (const session of members) {
      const day = dayFor(startDayOf(session));
      const start = takesTypedClock(session, members, shift)
        ? timeAt(day, target.clock)
        : timeAt(day, clockIn(session)) + (shift.time ?? 0);
      result.starts.set(session.id, toIso(start));
    }
    if (members.length > 1 && differs(pattern, former))
      result.patterns.push({ packageId: former.id, ...pattern });
  }
  return result;
}

/** The package's time, unless the anchor's is no exception, as when there are two visits a day. */
function usualClock(members: readonly Session[], anchor: Session, own?: Pattern): string {
  const countAt = (clock?: string): number =>
    members.filter((one) => clockIn(one) === clock).length;
  const isException = countAt(clockIn(anchor)) < Math.max(2, countAt(own?.time));
  return own && isException ? own.time : clockIn(anchor);
}

/** The session from which a package is moved. One that a closure does not touch has none, and stays. */
function pivotOf(members: readonly Session[], { anchor, passing }: Shift): Session | undefined {
  if (members[0]?.packageId === anchor.packageId) return anchor;
  if (passing) return members.find((session) => closureDuring(spanOf(session), [passing]));
  return members.find((session) => startDayOf(session) >= startDayOf(anchor)) ?? members.at(-1);
}

function newDays(
  members: readonly Session[],
  pivot: Session,
  { former, shift, closures }: { former: Package; shift: Shift; closures: readonly DayRange[] },
): (day: string) => string {
  const { anchor, days, passing, keepWeekdays } = shift;
  const from = startDayOf(pivot);
  const isOwn = pivot === anchor;
  const weekdays = turnWeekdays(former.weekdays, keepWeekdays ? 0 : days);
  const timing = isOwn ? patternAfter(former, shift) : former;
  const isUsual = usualDays({ ...timing, weekdays }, closuresFor(former.service, closures));
  const earliest = passing ? addDays(passing.lastDay, 1) : addDays(from, days);
  const to = isOwn ? shift.day : firstUsualDay(earliest, isUsual);
  if (days === 0 || to === from) return (day) => day;

  // Sessions that lie in a closure were booked before it, so it explains none of their gaps.
  const steppedOver = closures.filter(
    (closure) => !members.some((session) => closureDuring(spanOf(session), [closure])),
  );
  const wasUsual = usualDays(former, steppedOver);
  const shifted = shiftDays(members.map(startDayOf), { from, to }, { wasUsual, isUsual });
  return (day) => shifted.get(day) ?? day;
}

/** The rest move by as much as the usual time does, so that a bath still precedes mother care. */
function takesTypedClock(session: Session, members: readonly Session[], shift: Shift): boolean {
  if (shift.time === null || session.packageId !== shift.anchor.packageId) return false;
  const sharesDay = (other: Session): boolean =>
    other !== session && startDayOf(other) === startDayOf(session);
  return session.id === shift.anchor.id || !members.some(sharesDay);
}

function patternAfter(former: Package, shift: Shift): Pattern {
  const { anchor, day, time } = shift;
  const isOwn = former.id === anchor.packageId;
  const start =
    isOwn && time !== null ? timeAt(day, shift.clock) : timeAt(day, former.time) + (time ?? 0);
  const turn = (shift.keepWeekdays ? 0 : shift.days) + daysBetween(day, dayOf(start));
  const isResized = isOwn && shift.durationMin !== anchor.durationMin;
  return {
    weekdays: turnWeekdays(former.weekdays, turn).sort(),
    time: clockOf(start),
    durationMin: isResized ? shift.durationMin : former.durationMin,
  };
}

function differs(a: Pattern, b: Pattern): boolean {
  const summary = ({ weekdays, time, durationMin }: Pattern): string =>
    [...[...weekdays].sort(), time, durationMin].join();
  return summary(a) !== summary(b);
}
