import { inject } from '@angular/core';
import type { Lane } from '#types/calendar/calendar';
import { injectRecordLeave } from '#interfaces/app/ui/leave/record-leave';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Desk } from '../desk';
import { NurseMenu } from './nurse-menu';

/** Opens the menu behind a lane's name. */
export function injectOpenNurse(): (lane: Lane, day: string) => Promise<void> {
  const dialogs = inject(Dialogs);
  const recordLeave = injectRecordLeave();
  const desk = inject(Desk);
  return async (lane, day) => {
    const action = await dialogs.open(NurseMenu, { lane, day });
    if (action === 'leave') await desk.refreshAfter(recordLeave(lane.nurse));
  };
}
