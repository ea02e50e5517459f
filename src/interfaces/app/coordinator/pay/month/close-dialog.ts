import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { closePayMonth, getUnsettled } from '#types/contract/pay';
import type { PayMonth, UnsettledKind } from '#types/pay/month';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { sumOf } from '#lib/billing/money';
import { Api } from '#services/device/api/api';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe, DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { DeskNames } from '../../nurses/desk-names';

const pages: Record<UnsettledKind, string> = {
  unfinished: 'sessions',
  held: 'held-reports',
  doubtful: 'sessions',
  unpriced: 'sessions',
  unsynced: 'nurses',
};

/** What is unsettled comes first. It warns, and never stops the closing. */
@Component({
  selector: 'app-close-dialog',
  imports: [
    DayPipe,
    DayTimePipe,
    Dialog,
    Icon,
    IonAccordion,
    IonAccordionGroup,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    LoadState,
    MoneyPipe,
    Notice,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let heading = t().close(month().month + '-01' | day: 'month');
    @let groups = unsettled.value()?.groups;
    <app-dialog [heading]="heading">
      <app-load-state [loader]="unsettled" [skeletons]="1" />
      @for (group of groups; track group.kind) {
        <ion-accordion-group>
          <ion-accordion [value]="group.kind">
            <ion-item slot="header">
              <ion-label>{{ t().unsettled[group.kind](group.count) }}</ion-label>
            </ion-item>
            <div slot="content" class="stack">
              <ion-list>
                @for (item of group.first; track item.id) {
                  <ion-item button [detail]="true" (click)="open(group.kind, item.id)">
                    <ion-label>
                      {{ names.full(item.nurseId, item.nurseName ?? '') }}
                      <p>
                        @if (item.at) {
                          {{ item.at | dayTime }}
                        }
                        @if (item.service) {
                          · {{ item.service | service: 'short' }}
                        }
                      </p>
                    </ion-label>
                  </ion-item>
                }
              </ion-list>
              @if (group.count - group.first.length; as more) {
                <p class="small muted">{{ t().andMore(more) }}</p>
              }
            </div>
          </ion-accordion>
        </ion-accordion-group>
      }
      @if (groups?.length === 0) {
        <app-notice tone="green">{{ t().settled }}</app-notice>
      }
      <p>{{ t().closeText(month().nurses.length, total() | money) }}</p>
      <ion-button
        footer
        class="main"
        [disabled]="!groups"
        [attr.aria-busy]="closing.busy()"
        (click)="closing.run()"
      >
        <ion-icon slot="start" name="lock" /> {{ groups?.length ? t().closeAnyway : heading }}
      </ion-button>
    </app-dialog>
  `,
})
export class CloseDialog {
  readonly month = input.required<PayMonth>();
  readonly dialog = inject<DialogRef<PayMonth>>(DialogRef);

  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly navigation = inject(Navigation);
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly unsettled = injectLoader(() =>
    this.api.call(getUnsettled, { query: { month: this.month().month } }),
  );
  /** A total below zero is carried forward, and takes nothing from the others. */
  protected readonly total = computed(() =>
    sumOf(this.month().nurses, ({ total }) => Math.max(0, total)),
  );
  protected readonly closing = injectAction(async (_, options) => {
    const body = { month: this.month().month };
    this.dialog.close(await this.api.call(closePayMonth, { body }, options));
    this.toasts.show(this.t().closedNow);
  });

  protected open(kind: UnsettledKind, id: string): void {
    this.dialog.close();
    void this.navigation.forward(`/coordinator/${pages[kind]}/${id}`);
  }
}
