import { inject } from '@angular/core';
import { daysToCover } from '#lib/leave/days';
import { Clock } from '#services/device/clock';
import { leaveMessages } from '#shared/messages/desk/leave';
import type { DayRange } from '#types/leave';
import { Dialogs } from '../overlays/dialogs';
import { Toasts } from '../overlays/toasts';
import { Navigation } from '../page/navigation';
import { injectMessages } from '../text/messages';
import type { NamedNurse } from './leave-dialog';

/** The planner's proposal of substitutes for what is left of a leave. */
export function coverAddress(leave: DayRange & { nurseId: string }, today: string): string {
  const query = new URLSearchParams({ nurseId: leave.nurseId, ...daysToCover(leave, today) });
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
  const today = inject(Clock).today;
  const t = injectMessages(leaveMessages);

  return async (nurse) => {
    const { LeaveDialog } = await import('./leave-dialog');
    const leave = await dialogs.open(LeaveDialog, { nurse });
    if (!leave) return false;
    if (leave.affectedVisits === 0) toasts.show(t().savedNoVisits);
    else if (nurse) await navigation.forward(coverAddress(leave, today()));
    else toasts.show(t().sentWithVisits(leave.affectedVisits));
    return true;
  };
}
