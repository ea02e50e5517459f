import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { listPayAdjustments } from '#types/contract/pay';
import type { Payslip } from '#types/pay/payslip';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { payLineMessages } from '#shared/messages/pay/lines';
import { Api } from '#services/device/api/api';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AdjustmentDialog } from './adjustment-dialog';
import { VoidAdjustmentDialog } from './void-adjustment-dialog';

/** A payslip's adjustments with who made them, the voided ones too. */
@Component({
  selector: 'app-adjustment-list',
  imports: [DayPipe, Icon, IonButton, IonItem, IonLabel, IonList, MoneyPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    class: 'stack',
    '[hidden]': 'payslip().status === "closed" && !adjustments.value()?.length',
  },
  template: `
    <div class="spread">
      <h2>{{ t().adjustments }}</h2>
      @if (payslip().status === 'open') {
        <ion-button (click)="add()"
          ><ion-icon slot="start" name="add" /> {{ t().adjust }}</ion-button
        >
      }
    </div>
    @if (adjustments.value()?.length) {
      <ion-list>
        @for (one of adjustments.value(); track one.id) {
          <ion-item>
            <ion-label>
              <div class="spread" [class.voided]="one.voidedAt">
                <span>{{ lines().kinds[one.kind] }}</span>
                @if (one.amount !== null) {
                  <span class="strong numeric">{{ one.amount | money }}</span>
                }
              </div>
              <p class="typed">{{ one.reason }}</p>
              <p>{{ one.createdAt | day }} · {{ one.createdByName }}</p>
              @if (one.voidedAt) {
                <p>
                  {{ one.voidedAt | day }} ·
                  {{ t().voided(one.voidedByName ?? '', one.voidReason ?? '') }}
                </p>
              }
            </ion-label>
            @if (!one.voidedAt) {
              <ion-button
                slot="end"
                fill="clear"
                class="tone-red"
                [attr.aria-label]="t().void"
                (click)="cancel(one.id)"
              >
                <ion-icon slot="icon-only" name="ban" />
              </ion-button>
            }
          </ion-item>
        }
      </ion-list>
    }
  `,
  styles: '.voided { text-decoration: line-through; }',
})
export class AdjustmentList {
  readonly payslip = input.required<Payslip>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly lines = injectMessages(payLineMessages);
  protected readonly adjustments = injectLoader(() => {
    const { nurseId, month } = this.payslip();
    return this.api.all(listPayAdjustments, { query: { nurseId, month } });
  });

  protected async add(): Promise<void> {
    if (await this.dialogs.open(AdjustmentDialog, { payslip: this.payslip() })) this.changed.emit();
  }

  protected async cancel(id: string): Promise<void> {
    if (await this.dialogs.open(VoidAdjustmentDialog, { id })) this.changed.emit();
  }
}
