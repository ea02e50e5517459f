import type { Role } from '#types/accounts/account';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { lifetimes } from '#shared/limits';
import { changesBetween } from '../core/changes';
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
export function changesToOutcome<Item extends object>(
  opened: Item,
  typed: Partial<Item>,
  latest: Item = opened,
): Partial<Item> & { seen: Partial<Item> } {
  const changed = Object.keys(changesBetween(opened, typed)) as (keyof Item)[];
  const pick = (report: Partial<Item>): Partial<Item> =>
    Object.fromEntries(changed.map((field) => [field, report[field]])) as Partial<Item>;
  return { ...pick(typed), seen: pick(latest) };
}
