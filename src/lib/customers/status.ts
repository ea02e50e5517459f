import type { CustomerStatus } from '#types/customers/customer';
import type { SessionStatus } from '#types/sessions/session';
import { isUnfinished } from '../sessions/status';

/** The status that a customer's sessions give her. Being cancelled is a coordinator's decision. */
export function customerStatusOf(
  sessions: readonly { status: SessionStatus; nurseId: string | null }[],
): Exclude<CustomerStatus, 'cancelled'> {
  if (sessions.length > 0 && !sessions.some(isUnfinished)) return 'finished';
  return sessions.some(({ status, nurseId }) => nurseId !== null && status !== 'cancelled')
    ? 'active'
    : 'open';
}
