import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { doorMessages } from '#shared/messages/door/door';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DoorDialog } from './door-dialog';

/** For a session's list of actions. */
@Component({
  selector: 'app-door-row',
  imports: [Disc, IonItem, IonLabel],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-item button [detail]="true" (click)="open()">
      <app-disc slot="start" icon="location" />
      <ion-label
        >{{ t().heading }}
        <p>{{ t().hint }}</p></ion-label
      >
    </ion-item>
  `,
})
export class DoorRow {
  readonly session = input.required<Session>();
  readonly customer = input.required<Customer>();

  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(doorMessages);

  protected open(): void {
    void this.dialogs.open(DoorDialog, { session: this.session(), customer: this.customer() });
  }
}
