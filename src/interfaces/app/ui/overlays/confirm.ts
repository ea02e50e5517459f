import { inject } from '@angular/core';
import { Dialogs } from './dialogs';
import { Toasts } from './toasts';

export interface Question {
  heading: string;
  text?: string;
  /** The action in its own words, such as "Cancel the session". Never "OK". */
  confirm: string;
  /** "Back" unless given. */
  cancel?: string;
  danger?: boolean;
}

/** `if (await this.confirm({ heading, confirm })) …` */
export function injectConfirm(): (question: Question) => Promise<boolean> {
  const dialogs = inject(Dialogs);
  const toasts = inject(Toasts);
  return async (question) => {
    const { ConfirmDialog } = await import('./confirm-dialog');
    // An earlier message would lie over the question.
    toasts.dismiss();
    return (await dialogs.open(ConfirmDialog, question)) === true;
  };
}
