import type { FieldError } from '#types/core/problem';
import type { Asking, RequestKind } from '#types/requests/request';
import type { Session } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { HOUR, MINUTE, timeAt, toIso } from '../time/vietnam-time';

const USUAL_DELAYS = [10, 15, 20, 30, 45, 60];
/** Further ahead than this, a nurse is not running late but wants another time. */
const LATE_HORIZON = 12 * HOUR;

type About = Pick<Session, 'status' | 'startAt'> & { customer: object | null };

export interface TypedRequest {
  kind: RequestKind | null;
  note: string;
  minutes: number | null;
  rest: boolean;
  day: string;
  clock: string;
}

/** The delays that a nurse can still keep to: one who is 25 minutes late is not offered 20. */
export function delaysAt(startAt: string, now: number): number[] {
  const lateAlready = Math.max(0, (now - Date.parse(startAt)) / MINUTE);
  const from = Math.floor(lateAlready / 5) * 5;
  return USUAL_DELAYS.map((delay) => from + delay).filter(
    (delay) => delay <= limits.lateMinutes.max,
  );
}

/** What a nurse can ask about her session as it stands, the likeliest first. */
export function kindsFor({ status, startAt, customer }: About, now: number): RequestKind[] {
  const isNear = Date.parse(startAt) - now < LATE_HORIZON && delaysAt(startAt, now).length > 0;
  const offered: Record<RequestKind, boolean> = {
    late: status === 'scheduled' && isNear,
    hand_back: status === 'scheduled',
    other_time: status === 'scheduled',
    correction: status === 'completed' || status === 'missed',
    wrong_address: customer !== null,
    other: true,
  };
  return (Object.keys(offered) as RequestKind[]).filter((kind) => offered[kind]);
}

/** Null unless the nurse has typed a time other than the session's own. */
function wantedAtOf({ day, clock }: TypedRequest, startAt: string): string | null {
  const time = day && clock ? timeAt(day, clock) : NaN;
  return Number.isNaN(time) || time === Date.parse(startAt) ? null : toIso(time);
}

export function askingOf(typed: TypedRequest, startAt: string): Partial<Asking> {
  const { kind, note, minutes, rest } = typed;
  return { kind: kind ?? undefined, note, minutes, rest, wantedAt: wantedAtOf(typed, startAt) };
}

/** The form asks for enough that the office can act without ringing back. */
export function typedRequestErrors(typed: TypedRequest, startAt: string): FieldError[] {
  const hasNote = typed.note.trim() !== '';
  const required = (field: string, isGiven: boolean): FieldError[] =>
    isGiven ? [] : [{ field, code: 'required' }];
  switch (typed.kind) {
    case null:
      return required('kind', false);
    case 'late':
      return required('minutes', typed.minutes !== null);
    case 'hand_back':
      return [];
    case 'other_time':
      return required('clock', hasNote || wantedAtOf(typed, startAt) !== null);
    default:
      return required('note', hasNote);
  }
}
