import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { getWastedTrip, grantWastedTrip } from '#types/contract/pay';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** For a missed session. It shows nothing unless its nurse's rate pays for a wasted trip. */
@Component({
  selector: 'app-wasted-trip',
  imports: [Badge, Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { style: 'display: contents' },
  template: `
    @switch (trip.value()?.state) {
      @case ('grantable') {
        <ion-button fill="outline" [attr.aria-busy]="granting.busy()" (click)="grant()">
          <ion-icon slot="start" name="bike" /> {{ t().grantTrip }}
        </ion-button>
      }
      @case ('granted') {
        <app-badge tone="green" icon="bike">{{ t().tripGranted }}</app-badge>
      }
    }
  `,
})
export class WastedTripButton {
  readonly sessionId = input.required<string>();

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly trip = injectLoader(() =>
    this.api.call(getWastedTrip, { params: { id: this.sessionId() } }),
  );
  protected readonly granting = injectAction<string>(async (id, options) =>
    this.trip.set(await this.api.call(grantWastedTrip, { params: { id } }, options)),
  );

  protected async grant(): Promise<void> {
    if (await this.confirm({ heading: this.t().tripQuestion, confirm: this.t().grantTrip }))
      await this.granting.run(this.sessionId());
  }
}
