import * as z from 'zod/mini';
import type { ScheduleChange, SessionEdit } from '#types/booking/change';
import { ClockTime, Day, everyWeekday, optionalText, Weekday } from '#types/core/fields';
import type { DayRange } from '#types/leave/leave';
import type { Package } from '#types/packages/package';
import { PackagePart } from '#types/packages/named-package';
import { ServiceType } from '#types/sessions/service';
import { Duration, type Session } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { addDays, clockOf, dayOf, timeAt, toIso } from '../time/vietnam-time';
import { backToBack } from './back-to-back';
import { closuresFor, expandPackage } from './expand';
import { firstUsualDay, usualDays } from './shift';

const USUAL_COUNT = 10;
const USUAL_EXTENSION = 5;
const DAYS_IN_HOSPITAL = 3;

/** What the form starts with. */
export const usualMinutes: Record<ServiceType, number> = {
  newborn_bath: 45,
  postpartum_care: 90,
  duct_clearing: 60,
  baby_hydro_swim: 45,
  hospital_patient: 720,
  elderly_care: 480,
  cancer_care: 480,
};

const TypedInteger = z.pipe(
  z.string().check(z.trim(), z.minLength(1), z.regex(/^\d+$/, 'not_a_number')),
  z.transform(Number),
);

export const TypedStart = z.object({ day: Day, clock: ClockTime });

export const TypedTiming = z.extend(TypedStart, { durationMin: z.pipe(TypedInteger, Duration) });

export const TypedMove = z.extend(TypedTiming, {
  keepWeekdays: z.boolean(),
  reason: optionalText(limits.lineLength),
});

const TypedPart = z.object({
  service: ServiceType,
  count: z.pipe(TypedInteger, PackagePart.shape.count),
  durationMin: z.pipe(TypedInteger, Duration),
});

export const TypedPackage = z.extend(TypedTiming, {
  ...TypedPart.shape,
  /** The services that follow the first, back to back. */
  parts: z.optional(z.array(TypedPart)),
  weekdays: z.array(Weekday).check(z.minLength(1)),
});
type PackageAsTyped = Omit<z.input<typeof TypedPackage>, 'parts'>;

export function startOf({ startAt }: { startAt: string }): z.input<typeof TypedStart> {
  const start = Date.parse(startAt);
  return { day: dayOf(start), clock: clockOf(start) };
}

export function timingOf(session: Session): z.input<typeof TypedTiming> {
  return { ...startOf(session), durationMin: String(session.durationMin) };
}

/** It starts tomorrow or, for a baby who is expected, once mother and baby should be home. */
export function usualPackage(
  service: ServiceType,
  today: string,
  dueDate?: string | null,
): PackageAsTyped {
  return {
    service,
    day: dueDate && dueDate >= today ? addDays(dueDate, DAYS_IN_HOSPITAL) : addDays(today, 1),
    clock: '09:00',
    durationMin: String(usualMinutes[service]),
    weekdays: [...everyWeekday],
    count: String(USUAL_COUNT),
  };
}

/** More visits on a package's pattern, after all that is booked of its service. */
export function packageAfter(
  model: Package,
  sessions: readonly Session[],
  { today, closures, single }: { today: string; closures: readonly DayRange[]; single: boolean },
): PackageAsTyped {
  const { service, weekdays, time, durationMin } = model;
  const lastDay = sessions
    .filter((session) => session.service === service && session.status !== 'cancelled')
    .map((session) => startOf(session).day)
    .reduce((a, b) => (a > b ? a : b), today);
  return {
    service,
    day: firstUsualDay(addDays(lastDay, 1), usualDays(model, closuresFor(service, closures))),
    clock: time,
    durationMin: String(durationMin),
    weekdays,
    count: String(single ? 1 : USUAL_EXTENSION),
  };
}

/** What a form has its package remember. One visit more is an exception, and changes no pattern. */
export function patternsOf(
  plan: z.output<typeof TypedPackage>,
  packageId: string | undefined,
): ScheduleChange['patterns'] {
  const { weekdays, day, clock, count, parts = [] } = plan;
  if (packageId && count === 1) return [];
  return backToBack([toIso(timeAt(day, clock))], [plan, ...parts]).map((session) => {
    const { service, durationMin } = session;
    return { packageId, service, weekdays, time: startOf(session).clock, durationMin };
  });
}

/** A single visit goes on the very day that was chosen; only a package steps over days. */
export function adding(
  plan: z.output<typeof TypedPackage>,
  closures: readonly DayRange[],
  links: { nurseId: string | null; packageId?: string; makeUpFor?: string },
): SessionEdit[] {
  const parts = [plan, ...(plan.parts ?? [])];
  const count = Math.max(...parts.map((part) => part.count));
  const durationMin = parts.reduce((sum, part) => sum + part.durationMin, 0);
  const weekdays = count === 1 ? everyWeekday : plan.weekdays;
  const starts = expandPackage(
    { ...plan, firstDay: plan.day, weekdays, count, durationMin },
    count === 1 ? [] : closures,
  ).map(({ startAt }) => startAt);
  return backToBack(starts, parts).map((session) => ({ kind: 'add', ...session, ...links }));
}

/** The closures that a package steps over between its first day and its last visit. */
export function closuresSkipped<Closure extends DayRange>(
  { day: firstDay, service }: { day: string; service: ServiceType },
  sessions: readonly { startAt: string }[],
  closures: readonly Closure[],
): Closure[] {
  const last = sessions.at(-1);
  if (!last || sessions.length === 1) return [];
  const lastDay = startOf(last).day;
  return closuresFor(service, closures).filter(
    (closure) => closure.firstDay <= lastDay && firstDay <= closure.lastDay,
  );
}
