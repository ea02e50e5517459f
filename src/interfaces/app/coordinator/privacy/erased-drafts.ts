import { inject } from '@angular/core';
import { getCustomer } from '#types/contract/customers';
import { getDeletionRequest } from '#types/contract/privacy';
import { getSession } from '#types/contract/sessions';
import { Drafts } from '#services/device/accounts/drafts';
import { Api } from '#services/device/api/api';
import { poll, quietly, USUAL_POLL_MS } from '#services/device/core/polling';

/** The drafts that copy a stored record, each named with its kind and id. */
const RECORD_DRAFT = /^(customer|nurse|record|correction)[ .]([\da-f-]{36})/;

/** An unsaved edit must not keep a person on this device once any coordinator has erased her. */
export function dropErasedDrafts(): void {
  const api = inject(Api);
  const drafts = inject(Drafts);

  async function erasedAt(kind: string, id: string): Promise<string | null> {
    const params = { id };
    if (kind === 'nurse') return (await api.call(getDeletionRequest, { params })).erasedAt;
    if (kind === 'customer') return (await api.call(getCustomer, { params })).erasedAt;
    return erasedAt('customer', (await api.call(getSession, { params })).customerId);
  }

  async function dropIfErased(name: string): Promise<void> {
    const [, kind, id] = RECORD_DRAFT.exec(name) ?? [];
    if (kind && id && (await erasedAt(kind, id))) await drafts.removeAbout([id]);
  }

  async function check(): Promise<void> {
    for (const name of await drafts.names()) await quietly(dropIfErased(name));
  }

  void check();
  poll(check, { everyMs: USUAL_POLL_MS });
}
