import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Offer } from '#types/offers/offer';
import { offerMessages } from '#shared/messages/offers/offers';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { OfferFacts } from './offer-facts';
import { OfferTimes } from './offer-times';

/** A nurse cannot give a customer back, so she sees the area, days and times once more. */
@Component({
  selector: 'app-accept-dialog',
  imports: [Dialog, IonButton, OfferFacts, OfferTimes, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let count = offer().sessions.length;
    <app-dialog [heading]="t().question" [subheading]="offer().service | service">
      <app-offer-facts [offer]="offer()" />
      <p class="small muted">{{ t().commitment }}</p>
      @if (count > 1) {
        <app-offer-times [offer]="offer()" />
      }
      <ion-button footer class="main" (click)="dialog.close(true)">
        {{ t().confirm(count) }}
      </ion-button>
    </app-dialog>
  `,
})
export class AcceptDialog {
  readonly offer = input.required<Offer>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  protected readonly t = injectMessages(offerMessages);
}
