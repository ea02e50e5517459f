import { inject } from '@angular/core';
import type { BriefSession } from '#types/calendar/calendar';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { SessionChanges } from '../../booking/session-changes';
import { Desk } from '../desk';
import { SessionMenu } from './session-menu';

/** Opens a visit's menu, and then the change that was chosen in it. */
export function injectOpenSession(): (session: BriefSession) => Promise<void> {
  const dialogs = inject(Dialogs);
  const changes = inject(SessionChanges);
  const desk = inject(Desk);
  return async (session) => {
    const action = await dialogs.open(SessionMenu, { session });
    if (action) await desk.refreshAfter(changes[action](session.id));
  };
}
