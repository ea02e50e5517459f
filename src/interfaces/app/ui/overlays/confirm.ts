import { inject, Injector } from '@angular/core';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';
import { Overlays } from './overlays';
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
  const injector = inject(Injector);
  const overlays = inject(Overlays);
  const toasts = inject(Toasts);
  const t = injectMessages(actionMessages);
  return async (question) => {
    // An earlier message would lie over the question.
    toasts.dismiss();
    const answer = await overlays.show<{ confirmed?: true }>(question.heading, async () => {
      const { createQuestion } = await import('./confirm-dialog');
      return createQuestion(injector, { ...question, cancel: question.cancel ?? t().back });
    });
    return answer?.confirmed === true;
  };
}
