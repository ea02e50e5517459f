import { getCustomer } from '#types/contract/customers';
import { listClosures } from '#types/contract/leave';
import { listPackages } from '#types/contract/packages';
import { getSession, listSessions } from '#types/contract/sessions';
import type { Customer } from '#types/customers/customer';
import type { DayRange } from '#types/leave/leave';
import type { Package } from '#types/packages/package';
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

export interface Rhythms extends Closures {
  packages: Package[];
}

/** With all that decides on which days a customer's visits fall. */
export async function withRhythms<Data extends CustomerSchedule>(
  api: Api,
  data: Promise<Data>,
): Promise<Data & Rhythms> {
  const [loaded, closures] = await Promise.all([data, api.all(listClosures)]);
  // After the sessions, so that none lacks its package.
  const packages = await api.all(listPackages, { params: { id: loaded.customer.id } });
  return { ...loaded, closures, packages };
}

/** How often a family's pages look for what nurses and colleagues have done. */
export const REFRESH_MS = 15_000;
