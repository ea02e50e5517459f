import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { listCashHolders } from '#types/contract/cash';
import { balanceMessages } from '#shared/messages/billing/desk';
import { Api } from '#services/device/api/api';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../nurses/desk-names';
import { HandInDialog } from './hand-in-dialog';

@Component({
  selector: 'app-cash-holders',
  host: { class: 'stack' },
  imports: [DayPipe, IonItem, IonLabel, IonList, LoadState, MoneyPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h2>{{ t().cash }}</h2>
    <app-load-state [loader]="holders" [skeletons]="1" />
    @if (shown().length > 0) {
      <ion-list>
        @for (holder of shown(); track holder.nurseId) {
          <ion-item button [detail]="true" (click)="open(holder.nurseId)">
            <ion-label>
              {{ names.short(holder.nurseId, holder.nurseName ?? '') }}
              @if (holder.since) {
                <p>{{ t().since(holder.since | day) }}</p>
              }
            </ion-label>
            <span class="strong numeric">{{ holder.inHand | money }}</span>
          </ion-item>
        }
      </ion-list>
    } @else if (holders.value()) {
      <p class="muted">{{ t().noCash }}</p>
    }
  `,
})
export class CashHolders {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(balanceMessages);
  protected readonly holders = injectLoader(() => this.api.call(listCashHolders));
  protected readonly shown = computed(() => this.holders.value()?.items ?? []);

  protected async open(nurseId: string): Promise<void> {
    await this.dialogs.open(HandInDialog, { nurseId });
    await this.holders.reload();
  }
}
