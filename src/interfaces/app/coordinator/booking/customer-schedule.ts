import { getCustomer } from '#types/contract/customers';
import { listClosures } from '#types/contract/leave';
import { getSession, listSessions } from '#types/contract/sessions';
import type { Customer } from '#types/customers/customer';
import type { DayRange } from '#types/leave/leave';
import type { Session } from '#types/sessions/session';
import type { Api } from '#services/device/api/api';

export interface CustomerSchedule {
  customer: Customer;
  /** All of the nurse's, earliest first. */
  sessions: Session[];
}

export interface SessionInSchedule extends CustomerSchedule {
  session: Session;
}

export interface Closures {
  closures: (DayRange & { name: string })[];
}

export async function loadCustomerSchedule(
  api: Api,
  customerId: string,
): Promise<CustomerSchedule> {
  const [customer, sessions] = await Promise.all([
    api.call(getCustomer, { params: { id: customerId } }),
    api.all(listSessions, { query: { customerId } }),
  ]);
  return { customer, sessions };
}

export async function loadSessionInSchedule(
  api: Api,
  sessionId: string,
): Promise<SessionInSchedule> {
  const session = await api.call(getSession, { params: { id: sessionId } });
  return { ...(await loadCustomerSchedule(api, session.customerId)), session };
}

export async function withClosures<Data>(api: Api, data: Promise<Data>): Promise<Data & Closures> {
  const [loaded, closures] = await Promise.all([data, api.all(listClosures)]);
  return { ...loaded, closures };
}

/** How often a family's pages look for what nurses and colleagues have done. */
export const REFRESH_MS = 15_000;
