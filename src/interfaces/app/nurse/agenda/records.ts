import { computed, inject, type Signal } from '@angular/core';
import type { Alert } from '#types/care/alert';
import { listAlerts } from '#types/contract/care';
import { getCustomer } from '#types/contract/customers';
import { getSession, listSessions } from '#types/contract/sessions';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import type { AgendaSession } from '#lib/agenda/view';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Api } from '#services/device/api/api';
import { injectLoader, type Loadable } from '#interfaces/app/ui/loading/loader';
import type { Reloadable } from '#interfaces/app/ui/page/page';

// The phone's store answers at once and offline. Only what it does not hold, such as a family that
// finished months ago, is asked of the server.

export function asSession(session: Session): AgendaSession {
  return {
    ...session,
    sync: null,
    declineReason: null,
    photoPending: false,
    conflict: null,
    movedTo: null,
  };
}

/** What pulling a screen down does. */
export function injectAgendaRefresh(): Reloadable {
  const agenda = inject(AgendaStore);
  return { reload: () => agenda.refresh() };
}

export interface Found<Value> {
  value: Signal<Value | undefined>;
  /** For `app-load-state`, while the store does not have it. */
  fallback: Loadable;
}

function injectStoredOrFetched<Value>(
  stored: () => Value | undefined,
  fetch: () => Promise<Value | undefined>,
): Found<Value> {
  const agenda = inject(AgendaStore);
  const isMissing = computed(() => agenda.state() === 'ready' && !stored());
  const fallback = injectLoader(async () => (isMissing() ? fetch() : undefined));
  const value = computed(() => (isMissing() ? fallback.value() : stored()));
  return { value, fallback };
}

export function injectSession(id: () => string): Found<AgendaSession> {
  const agenda = inject(AgendaStore);
  const api = inject(Api);
  return injectStoredOrFetched(
    () => agenda.session(id()),
    async () => {
      const session = await api.call(getSession, { params: { id: id() } });
      // A push can open a visit before the store has heard of it.
      void agenda.refresh();
      return asSession(session);
    },
  );
}

export interface CustomerRecord {
  customer: Customer;
  /** Every nurse's, earliest first. */
  sessions: AgendaSession[];
  alerts: Alert[];
}

export function injectCustomer(customerId: () => string | undefined): Found<CustomerRecord> {
  const agenda = inject(AgendaStore);
  const api = inject(Api);
  const wanted = computed(customerId);

  const stored = computed(() => {
    const customer = agenda.customer(wanted() ?? '');
    if (!customer) return undefined;
    const alerts = agenda.alerts().filter((alert) => alert.customerId === customer.id);
    return { customer, sessions: agenda.sessionsOf(customer.id), alerts };
  });

  return injectStoredOrFetched(stored, async () => {
    const id = wanted();
    if (!id) return undefined;
    const [customer, sessions, alerts] = await Promise.all([
      api.call(getCustomer, { params: { id } }),
      api.all(listSessions, { query: { customerId: id } }),
      api.all(listAlerts, { params: { id } }),
    ]);
    return { customer, sessions: sessions.map(asSession), alerts };
  });
}
