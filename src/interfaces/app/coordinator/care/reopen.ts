import { inject } from '@angular/core';
import type { Session } from '#types/sessions/session';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { SessionChanges } from '../booking/session-changes';

/** Reopens sessions, and goes straight on to the step that she chose for a single one. */
export function injectReopen(): (...sessions: Session[]) => Promise<void> {
  const dialogs = inject(Dialogs);
  const changes = inject(SessionChanges);
  return async (...sessions) => {
    const { ReopenDialog } = await import('./reopen-dialog');
    const next = await dialogs.open(ReopenDialog, { sessions });
    const [session] = sessions;
    if (session && next && next !== 'keep') await changes[next](session.id);
  };
}
