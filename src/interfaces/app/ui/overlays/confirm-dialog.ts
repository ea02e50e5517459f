import type { Injector } from '@angular/core';
import { AlertController } from '@ionic/angular/alert-controller';
import type { Question } from './confirm';

/** Apart from `injectConfirm`, so that Ionic's alert loads only when a question is asked. */
export function createQuestion(
  injector: Injector,
  { heading, text, confirm, cancel, danger }: Question & { cancel: string },
): Promise<HTMLIonAlertElement> {
  return injector.get(AlertController).create({
    header: heading,
    message: text,
    buttons: [
      { text: cancel, role: 'cancel', cssClass: 'tone-grey' },
      {
        text: confirm,
        cssClass: danger ? 'tone-red' : 'tone-teal',
        handler: () => ({ confirmed: true }),
      },
    ],
  });
}
