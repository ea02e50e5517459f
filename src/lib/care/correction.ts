import { lifetimes } from '#shared/limits';
import type { Role } from '#types/people/account';
import type { Customer } from '#types/customer';
import type { Session } from '#types/sessions/session';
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

/** Only what was changed, with the values seen, so that two corrections clash only on one field. */
export function changesToReport<Report extends object>(
  opened: Report,
  typed: Partial<Report>,
  latest: Report = opened,
): Partial<Report> & { seen: Partial<Report> } {
  const changed = (Object.keys(typed) as (keyof Report)[]).filter(
    (field) => JSON.stringify(typed[field]) !== JSON.stringify(opened[field]),
  );
  const pick = (report: Partial<Report>): Partial<Report> =>
    Object.fromEntries(changed.map((field) => [field, report[field]])) as Partial<Report>;
  return { ...pick(typed), seen: pick(latest) };
}
