import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listPayRates } from '#types/contract/pay';
import { holidayMessages } from '#shared/messages/holidays/holidays';
import { rateMessages } from '#shared/messages/pay/rates';
import { Api } from '#services/device/api/api';
import { quietly } from '#services/device/core/polling';
import { PayInUse } from '#services/device/pay/pay-in-use';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { RateDialog } from './rate-dialog';
import { RateList } from './rate-list';

@Component({
  selector: 'app-rates-page',
  imports: [EmptyState, Icon, IonButton, IonRouterLink, LoadState, Page, RateList, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().title" [refresh]="rates">
      <ion-button actions fill="outline" routerLink="/coordinator/holidays">
        {{ holidays().title }}
      </ion-button>
      <app-load-state [loader]="rates" />
      @if (rates.value(); as all) {
        @if (all.length === 0) {
          <app-empty icon="wallet" [heading]="t().none" [text]="t().noneText" />
        } @else {
          <h2>{{ t().company }}</h2>
          <app-rate-list whose="company" [all]="all" (changed)="reload()" />
          <div>
            <h2>{{ t().own }}</h2>
            <p class="small muted">{{ t().ownText }}</p>
          </div>
          <app-rate-list whose="nurses" [all]="all" (changed)="reload()" />
        }
      }
      <ion-button footer class="main" [disabled]="!rates.value()" (click)="add()">
        <ion-icon slot="start" name="add" /> {{ t().add }}
      </ion-button>
    </app-page>
  `,
})
export class RatesPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly inUse = inject(PayInUse);
  protected readonly t = injectMessages(rateMessages);
  protected readonly holidays = injectMessages(holidayMessages);
  protected readonly rates = injectLoader(() => this.api.all(listPayRates));

  protected async add(): Promise<void> {
    if (await this.dialogs.open(RateDialog, { rates: this.rates.value() })) await this.reload();
  }

  protected async reload(): Promise<void> {
    await Promise.all([this.rates.reload(), quietly(this.inUse.refresh())]);
  }
}
