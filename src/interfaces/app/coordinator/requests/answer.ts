import { inject } from '@angular/core';
import type { NurseRequest } from '#types/requests/request';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Desk } from '../calendar/desk';

/** Opens the answer to a request. The desk reloads either way, since a colleague may have been first. */
export function injectAnswer(): (request: NurseRequest, nurseName: string) => Promise<void> {
  const dialogs = inject(Dialogs);
  const desk = inject(Desk);
  return async (request, nurseName) => {
    const { AnswerDialog } = await import('./answer-dialog');
    await dialogs.open(AnswerDialog, { request, nurseName });
    await desk.reload();
  };
}
