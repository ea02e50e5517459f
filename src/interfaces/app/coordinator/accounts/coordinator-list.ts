import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { AccountAccess } from '#types/accounts/access';
import { listCoordinators } from '#types/contract/accounts';
import { settingsMessages } from '#shared/messages/company/settings';
import { actionMessages } from '#shared/messages/core/actions';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { CoordinatorDialog } from './coordinator-dialog';
import { injectHandOverCode } from './hand-over-code';
import { NewCoordinatorDialog } from './new-coordinator-dialog';

@Component({
  selector: 'app-coordinator-list',
  imports: [Badge, Disc, Icon, IonButton, IonItem, IonLabel, IonList, LoadState, PhonePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="spread">
      <h2>{{ t().coordinators }}</h2>
      @if (isOwner()) {
        <ion-button [attr.aria-label]="t().addCoordinator" (click)="add()">
          <ion-icon slot="start" name="add" /> {{ actions().add }}
        </ion-button>
      }
    </div>
    <app-load-state [loader]="coordinators" [skeletons]="1" />
    <ion-list>
      @for (coordinator of coordinators.value(); track coordinator.id) {
        <ion-item [button]="isOwner()" [detail]="false" (click)="isOwner() && open(coordinator)">
          <app-disc slot="start" [name]="coordinator.name" />
          <ion-label>
            {{ coordinator.name ?? '' }}
            <p>{{ coordinator.phone | phone }}</p>
          </ion-label>
          @if (coordinator.owner) {
            <app-badge tone="blue">{{ t().owner }}</app-badge>
          }
          @if (coordinator.id === myId()) {
            <app-badge tone="teal">{{ t().you }}</app-badge>
          }
        </ion-item>
      }
    </ion-list>
  `,
})
export class CoordinatorList {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly handOverCode = injectHandOverCode();
  protected readonly t = injectMessages(settingsMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly isOwner = inject(Account).isOwner;
  protected readonly myId = inject(Account).id;
  protected readonly coordinators = injectLoader(() => this.api.all(listCoordinators));

  protected async add(): Promise<void> {
    const added = await this.dialogs.open(NewCoordinatorDialog);
    if (!added?.phone) return;
    void this.coordinators.reload();
    await this.handOverCode({ ...added, phone: added.phone });
  }

  protected async open(coordinator: AccountAccess): Promise<void> {
    await this.dialogs.open(CoordinatorDialog, { coordinator });
    await this.coordinators.reload();
  }
}
