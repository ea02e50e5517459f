import { inject } from '@angular/core';
import { Dialogs } from '../overlays/dialogs';

export interface DayQuestion {
  heading: string;
  value?: string;
  min?: string;
  max?: string;
}

/** Opens a month's calendar, whose code loads only then. Undefined if it was dismissed. */
export function injectPickDay(): (question: DayQuestion) => Promise<string | undefined> {
  const dialogs = inject(Dialogs);
  return async (question) => dialogs.open((await import('./day-dialog')).DayDialog, question);
}
