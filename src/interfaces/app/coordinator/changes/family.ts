import type { Api } from '#services/device/api/api';
import { getCustomer } from '#types/contract/customers';
import { listClosures } from '#types/contract/people/leave';
import { getSession, listSessions } from '#types/contract/sessions/sessions';
import type { Customer } from '#types/customer';
import type { DayRange } from '#types/people/leave';
import type { Session } from '#types/sessions/session';

export interface Family {
  customer: Customer;
  /** All of hers, earliest first. */
  sessions: Session[];
}

export interface Visit extends Family {
  session: Session;
}

export interface Closures {
  closures: (DayRange & { name: string })[];
}

export async function loadFamily(api: Api, customerId: string): Promise<Family> {
  const [customer, sessions] = await Promise.all([
    api.call(getCustomer, { params: { id: customerId } }),
    api.all(listSessions, { query: { customerId } }),
  ]);
  return { customer, sessions };
}

export async function loadVisit(api: Api, sessionId: string): Promise<Visit> {
  const session = await api.call(getSession, { params: { id: sessionId } });
  return { ...(await loadFamily(api, session.customerId)), session };
}

export async function withClosures<Data>(api: Api, data: Promise<Data>): Promise<Data & Closures> {
  const [loaded, closures] = await Promise.all([data, api.all(listClosures)]);
  return { ...loaded, closures };
}

/** How often a family's pages look for what nurses and colleagues have done. */
export const REFRESH_MS = 15_000;
