import { inject } from '@angular/core';
import type { Leave } from '#types/leave/leave';
import { leaveMessages } from '#shared/messages/leave/leave';
import { Dialogs } from '../overlays/dialogs';
import { Toasts } from '../overlays/toasts';
import { Navigation } from '../page/navigation';
import { injectMessages } from '../text/messages';
import type { NamedNurse } from './leave-dialog';

/** The planner's proposal of substitutes for a leave. */
export function coverAddress({ nurseId, firstDay, lastDay }: Leave): string {
  const query = new URLSearchParams({ nurseId, firstDay, lastDay });
  return `/coordinator/planner/cover?${query}`;
}

/**
 * Asks for days off: a nurse's own, or those of the nurse whom a coordinator names, who then goes
 * straight on to finding cover. True if they were saved.
 */
export function injectRecordLeave(): (nurse?: NamedNurse) => Promise<boolean> {
  const dialogs = inject(Dialogs);
  const toasts = inject(Toasts);
  const navigation = inject(Navigation);
  const t = injectMessages(leaveMessages);

  return async (nurse) => {
    const { LeaveDialog } = await import('./leave-dialog');
    const leave = await dialogs.open(LeaveDialog, { nurse });
    if (!leave) return false;
    if (leave.affectedVisits === 0) toasts.show(t().savedNoSessions);
    else if (nurse) await navigation.forward(coverAddress(leave));
    else toasts.show(t().sentWithSessions(leave.affectedVisits));
    return true;
  };
}
