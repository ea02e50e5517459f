import { inject } from '@angular/core';
import type { Suggestion } from '#types/planner/plan';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import type { NurseQuestion, PickerOptions } from './picker/nurse-picker';

/**
 * The one way to choose a nurse. It gives undefined if dismissed, has had any warning confirmed,
 * and books nothing: `const nurse = await this.pickNurse({ sessionIds: [id] })`.
 */
export function injectPickNurse(): (
  question: NurseQuestion,
  options?: PickerOptions,
) => Promise<Suggestion | undefined> {
  const dialogs = inject(Dialogs);
  return async (question, options = {}) => {
    const { NursePicker } = await import('./picker/nurse-picker');
    return dialogs.open(NursePicker, { question, options });
  };
}
