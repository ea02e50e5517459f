import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { accessMessages } from '#shared/messages/accounts/access';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import type { Submission } from '#interfaces/app/ui/saving/submission';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { LookUpDialog } from './look-up-dialog';

/** When a new account's number is taken, shows by whom, so that it can be released. */
@Component({
  selector: 'app-number-holder',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', '[hidden]': 'submission().problem()?.code !== "duplicate"' },
  template: `<ion-button (click)="open()">
    {{ t().seeHolder }}
  </ion-button>`,
})
export class NumberHolderButton {
  readonly submission = input.required<Submission>();
  readonly phone = input.required<{ value: string }>();

  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(accessMessages);

  protected async open(): Promise<void> {
    await this.dialogs.open(LookUpDialog, { phone: this.phone().value });
  }
}
