import { inject } from '@angular/core';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import type { CalendarVisit } from '#types/desk/calendar';
import { VisitChanges } from '../../changes/visit-changes';
import { Desk } from '../desk';
import { VisitMenu } from './visit-menu';

/** Opens a visit's menu, and then the change that was chosen in it. */
export function injectOpenVisit(): (visit: CalendarVisit) => Promise<void> {
  const dialogs = inject(Dialogs);
  const changes = inject(VisitChanges);
  const desk = inject(Desk);
  return async (visit) => {
    const action = await dialogs.open(VisitMenu, { visit });
    if (action) await desk.refreshAfter(changes[action](visit.id));
  };
}
