import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { type BalanceList, balanceLists, type OpenBalance } from '#types/billing/reports';
import { getBalanceTotals, listBalances } from '#types/contract/billing';
import { balanceMessages } from '#shared/messages/billing/desk';
import { dayOf, daysBetween } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Figure } from '#interfaces/app/ui/work/figure';
import { CashHolders } from './cash-holders';
import { TransferDialog } from './transfer-dialog';

@Component({
  selector: 'app-balances-page',
  imports: [
    CashHolders,
    EmptyState,
    Figure,
    Icon,
    IonButton,
    IonRouterLink,
    LoadMore,
    LoadState,
    MoneyPipe,
    Page,
    RouterLink,
    Segment,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/more" width="wide" [heading]="t().heading" [refresh]="balances">
      <ion-button actions fill="outline" routerLink="/coordinator/statement">{{
        t().statement
      }}</ion-button>
      @if (totals.value(); as totals) {
        <div class="facts">
          <app-figure
            [label]="t().owed(totals.owed.customers)"
            [value]="totals.owed.amount | money"
          />
          <app-figure
            [label]="t().owedOverAMonth(totals.owedOverAMonth.customers)"
            [value]="totals.owedOverAMonth.amount | money"
          />
          <app-figure
            [label]="t().refunds(totals.refunds.customers)"
            [value]="totals.refunds.amount | money"
          />
        </div>
      }
      <div class="panes">
        <div class="stack">
          <app-segment [label]="t().list" [choices]="lists()" [(value)]="list" />
          <app-load-state [loader]="balances" [skeletons]="4" />
          @if (balances.empty()) {
            <app-empty
              icon="check-circle"
              tone="green"
              [heading]="list() === 'refunds' ? t().noRefunds : t().nobodyOwes"
            />
          }
          <div class="list" role="list" [hidden]="balances.items().length === 0">
            @for (open of balances.items(); track open.customerId) {
              <div class="row" role="listitem">
                <a class="grow" [routerLink]="['/coordinator/customers', open.customerId]">
                  <span class="spread strong">
                    <span>{{ open.motherName }}</span>
                    <span class="numeric">{{ abs(open.balance) | money }}</span>
                  </span>
                  <span class="small muted"
                    >{{ ageOf(open) }} · {{ t().progress(open.visitsDone, open.visitsTotal) }}</span
                  >
                </a>
                @if (open.balance > 0) {
                  <ion-button
                    fill="clear"
                    [attr.aria-label]="t().remind(open.motherName)"
                    (click)="remind(open)"
                  >
                    <ion-icon slot="icon-only" name="chat" />
                  </ion-button>
                }
              </div>
            }
          </div>
          <app-load-more [list]="balances" />
        </div>
        <app-cash-holders />
      </div>
    </app-page>
  `,
  styles: `
    .facts {
      --min: 10rem;
      gap: 8px;
    }
    .row {
      display: flex;
      align-items: center;
      padding-inline-end: 4px;
    }
    a {
      padding: 10px 10px 10px 14px;
      color: inherit;
      text-decoration: none;
    }
    a:active {
      opacity: 0.6;
    }
  `,
})
export class BalancesPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly today = inject(Clock).today;
  protected readonly t = injectMessages(balanceMessages);
  protected readonly abs = Math.abs;
  protected readonly list = signal<BalanceList>('oldest');
  protected readonly lists = computed(() => choicesOf(balanceLists, this.t().lists));
  protected readonly totals = injectLoader(() => this.api.call(getBalanceTotals));
  protected readonly balances = injectPagedList((page) =>
    this.api.call(listBalances, { query: { ...page, list: this.list() } }),
  );

  protected ageOf({ since }: OpenBalance): string {
    return this.t().age(daysBetween(dayOf(Date.parse(since)), this.today()));
  }

  protected async remind({ customerId, motherName }: OpenBalance): Promise<void> {
    await this.dialogs.open(TransferDialog, { customerId, motherName });
  }
}
