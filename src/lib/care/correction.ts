import { lifetimes } from '#shared/limits';
import type { Role } from '#types/account';
import type { Customer } from '#types/customer';
import type { Session } from '#types/session';
import { HOUR } from '../time/vietnam-time';

/** A nurse's time runs from the report's arrival: until then there is nothing to correct. */
export function correctableUntil(reportedAt: string): number {
  return Date.parse(reportedAt) + lifetimes.correctionHours * HOUR;
}

/** A coordinator corrects any report; a nurse her own, for a day, until the family has finished. */
export function mayCorrect(
  actor: { id: string; role: Role },
  session: Pick<Session, 'nurseId' | 'status' | 'reportedAt'>,
  customer: Pick<Customer, 'status' | 'erasedAt'>,
  now: number,
): boolean {
  const reported = session.status === 'completed' || session.status === 'missed';
  if (!reported || customer.erasedAt !== null) return false;
  if (actor.role === 'coordinator') return true;
  return (
    session.nurseId === actor.id &&
    customer.status !== 'finished' &&
    session.reportedAt !== null &&
    now < correctableUntil(session.reportedAt)
  );
}
