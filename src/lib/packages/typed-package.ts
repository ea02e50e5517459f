import * as z from 'zod/mini';
import type { SessionEdit } from '#types/booking/change';
import { Day, everyWeekday, optionalText, Weekday, within } from '#types/core/fields';
import type { DayRange } from '#types/leave/leave';
import { ServiceType } from '#types/sessions/service';
import { Duration, type Session } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { isBought } from '../sessions/numbering';
import { addDays, clockOf, dayOf } from '../time/vietnam-time';
import { expandPackage } from './expand';
import { weekdaysOf } from './shift';

const USUAL_COUNT = 10;
const USUAL_EXTENSION = 5;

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

export const TypedStart = z.object({ day: Day, clock: z.iso.time({ precision: -1 }) });

export const TypedTiming = z.extend(TypedStart, { durationMin: z.pipe(TypedInteger, Duration) });

export const TypedMove = z.extend(TypedTiming, {
  keepWeekdays: z.boolean(),
  reason: optionalText(limits.lineLength),
});

export const TypedPackage = z.extend(TypedTiming, {
  service: ServiceType,
  weekdays: z.array(Weekday).check(z.minLength(1)),
  count: z.pipe(
    TypedInteger,
    z.number().check(...within({ min: 1, max: limits.sessionsPerRequest })),
  ),
});
type PackageAsTyped = z.input<typeof TypedPackage>;

export function startOf({ startAt }: { startAt: string }): z.input<typeof TypedStart> {
  const start = Date.parse(startAt);
  return { day: dayOf(start), clock: clockOf(start) };
}

export function timingOf(session: Session): z.input<typeof TypedTiming> {
  return { ...startOf(session), durationMin: String(session.durationMin) };
}

export function usualPackage(service: ServiceType, today: string): PackageAsTyped {
  return {
    service,
    day: addDays(today, 1),
    clock: '09:00',
    durationMin: String(usualMinutes[service]),
    weekdays: [...everyWeekday],
    count: String(USUAL_COUNT),
  };
}

/** More visits like `model`: at its time and on its package's weekdays, after all that is booked. */
export function packageAfter(
  model: Session,
  sessions: readonly Session[],
  { today, closures, single }: { today: string; closures: readonly DayRange[]; single: boolean },
): PackageAsTyped {
  const alike = sessions.filter(
    (session) => session.service === model.service && session.status !== 'cancelled',
  );
  const bought = alike.filter(
    (session) => session.packageId === model.packageId && isBought(session),
  );
  const lastDay = alike
    .map((session) => startOf(session).day)
    .reduce((a, b) => (a > b ? a : b), today);
  const weekdays = weekdaysOf(bought, closures);
  const timing = timingOf(model);
  const [next = model] = expandPackage(
    { ...model, clock: timing.clock, firstDay: addDays(lastDay, 1), weekdays, count: 1 },
    closures,
  );
  return {
    ...timing,
    service: model.service,
    day: startOf(next).day,
    weekdays,
    count: String(single ? 1 : USUAL_EXTENSION),
  };
}

/** A single visit goes on the very day that was chosen; only a package steps over days. */
export function adding(
  plan: z.output<typeof TypedPackage>,
  closures: readonly DayRange[],
  links: { nurseId: string | null; packageId?: string; makeUpFor?: string },
): SessionEdit[] {
  const single = plan.count === 1;
  return expandPackage(
    { ...plan, firstDay: plan.day, weekdays: single ? everyWeekday : plan.weekdays },
    single ? [] : closures,
  ).map((session) => ({ kind: 'add', ...session, ...links }));
}

/** The closures that lie between a package's first day and its last visit. */
export function closuresSkipped<Closure extends DayRange>(
  firstDay: string,
  sessions: readonly { startAt: string }[],
  closures: readonly Closure[],
): Closure[] {
  const last = sessions.at(-1);
  if (!last || sessions.length === 1) return [];
  const lastDay = startOf(last).day;
  return closures.filter((closure) => closure.firstDay <= lastDay && firstDay <= closure.lastDay);
}
