import { effect, inject, untracked } from '@angular/core';
import { getSession } from '#types/contract/sessions';
import { distinct } from '#lib/core/collections';
import { isUnfinished } from '#lib/sessions/status';
import { Drafts } from '#services/device/accounts/drafts';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Sync } from '#services/device/agenda/sync';
import { Api } from '#services/device/api/api';
import { problemCodeOf } from '#services/device/api/api-failure';
import { QueuedFiles } from '#services/device/platform/queued-files';

/** The drafts of a visit's forms, each named with its form and the session's id. */
const SESSION_DRAFT = /^(?:report|observation|problem|correction|request)\.([^.]+)/;

/**
 * At each refresh, drops the notes and photos of forms that she can no longer send: those about an
 * erased family, and those whose visit has left the agenda and is over.
 */
export function dropStaleSessionDrafts(): void {
  const agenda = inject(AgendaStore);
  const api = inject(Api);
  const drafts = inject(Drafts);
  const files = inject(QueuedFiles);
  const sync = inject(Sync);

  async function isStale(id: string): Promise<boolean> {
    if (sync.state()?.agenda?.erasedSessionIds.includes(id)) return true;
    if (agenda.state() !== 'ready' || agenda.session(id)) return false;
    return api.call(getSession, { params: { id } }).then(
      (session) => !isUnfinished(session),
      (error: unknown) => problemCodeOf(error) === 'not_found',
    );
  }

  async function drop(): Promise<void> {
    const ids = (await drafts.names()).flatMap((name) => SESSION_DRAFT.exec(name)?.[1] ?? []);
    for (const id of distinct(ids)) {
      if (!(await isStale(id))) continue;
      for (const key of await drafts.removeAbout([id])) await files.remove(key);
    }
  }

  effect(() => {
    if (agenda.checkedAt()) void untracked(drop);
  });
}
