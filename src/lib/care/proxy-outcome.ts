import type { ProxyOutcome } from '#types/booking/change';
import type { FieldError } from '#types/core/problem';
import type { Session, SessionStatus } from '#types/sessions/session';
import { isUnfinished, startOpensAt } from '../sessions/status';
import { parseTypedTime } from '../text/typed-dates';
import { DAY, dayOf, spanOf, timeAt, toIso } from '../time/vietnam-time';

/** Why the office cannot record this result now: nobody has done a visit that could not yet start. */
export function proxyRefusal(
  session: { status: SessionStatus; startAt: number },
  status: ProxyOutcome['status'],
  now: number,
): 'wrong_status' | 'too_early' | null {
  if (!isUnfinished(session)) return 'wrong_status';
  return status === 'completed' && now < startOpensAt(session.startAt) ? 'too_early' : null;
}

interface Timed {
  startAt: number;
  endAt: number;
  startedAt: number | null;
}

type Told = Pick<ProxyOutcome, 'startedAt' | 'completedAt'>;

/**
 * The times that the office was told, and otherwise none but the nurse's own Start. An unknown end
 * gets a stand-in, which only gives the outcome its place among the customer's records.
 */
export function proxyTimes(
  session: Timed,
  told: Told,
  now: number,
): { startedAt: number | undefined; endedAt: number; endUnknown: boolean } {
  const startedAt = told.startedAt ? Date.parse(told.startedAt) : (session.startedAt ?? undefined);
  const standIn = Math.min((startedAt ?? session.startAt) + session.endAt - session.startAt, now);
  const endedAt = told.completedAt ? Date.parse(told.completedAt) : standIn;
  return { startedAt, endedAt, endUnknown: !told.completedAt };
}

export function proxyTimeErrors(session: Timed, told: Told, now: number): FieldError[] {
  const errors = (['startedAt', 'completedAt'] as const).flatMap((field): FieldError[] => {
    const time = Date.parse(told[field] ?? '');
    if (time > now) return [{ field, code: 'in_future' }];
    return time < session.startAt - DAY ? [{ field, code: 'out_of_range' }] : [];
  });
  const { startedAt = -Infinity, endedAt } = proxyTimes(session, told, now);
  if (errors.length > 0 || endedAt >= startedAt) return errors;
  return [{ field: 'completedAt', code: 'before_start' }];
}

/** Typed times of day as the moments nearest to the session, which may run through midnight. */
export function toldTimes(
  session: Pick<Session, 'startAt' | 'durationMin'>,
  typed: Record<keyof Told, string>,
): Told {
  const { start, end } = spanOf(session);
  function nearest(text: string, planned: number): string | undefined {
    const clock = parseTypedTime(text);
    // What is no time goes on as it is, for the schema to refuse.
    if (!clock) return text.trim() || undefined;
    const time = timeAt(dayOf(planned), clock);
    return toIso(time + Math.round((planned - time) / DAY) * DAY);
  }
  return {
    startedAt: nearest(typed.startedAt, start),
    completedAt: nearest(typed.completedAt, end),
  };
}
