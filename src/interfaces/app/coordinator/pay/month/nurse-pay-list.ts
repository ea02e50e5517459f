import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { PayMonth } from '#types/pay/month';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { matchesSearch, searchTextOf } from '#lib/text/search';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { inParts } from '#interfaces/app/ui/loading/in-parts';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';

const SEARCH_FROM = 10;

@Component({
  selector: 'app-nurse-pay-list',
  imports: [
    Badge,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    LoadMore,
    MoneyPipe,
    RouterLink,
    SearchBox,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @if (isLong()) {
      <app-search-box instant [label]="t().search" [(query)]="query" />
    }
    <ion-list>
      @for (nurse of shown.items(); track nurse.nurseId) {
        <ion-item
          [detail]="true"
          [routerLink]="['/coordinator/pay/nurses', nurse.nurseId]"
          [queryParams]="{ month: month().month }"
        >
          <ion-label>
            <div class="spread">
              <span>{{ names.full(nurse.nurseId, nurse.nurseName) }}</span>
              <span class="strong numeric">{{ nurse.total | money }}</span>
            </div>
            <div class="cluster">
              <p>{{ t().sessions(nurse.sessions) }}</p>
              @if (!nurse.active) {
                <app-badge>{{ t().left }}</app-badge>
              }
              @if (nurse.unpriced) {
                <app-badge tone="amber" icon="alert">{{ t().unpriced(nurse.unpriced) }}</app-badge>
              }
              @if (nurse.carried) {
                <app-badge tone="blue" icon="swap">{{ t().carried(nurse.carried) }}</app-badge>
              }
              @if (nurse.pendingAccount) {
                <app-badge tone="amber" icon="hourglass">{{ t().accountWaits }}</app-badge>
              } @else if (!nurse.account && !nurse.paidAt) {
                <app-badge>{{ t().noAccount }}</app-badge>
              }
              @if (nurse.paidAt) {
                <app-badge tone="green" icon="check-circle">{{ t().paid }}</app-badge>
              }
            </div>
          </ion-label>
        </ion-item>
      }
    </ion-list>
    @if (shown.items().length === 0) {
      <p class="muted">{{ t().noMatch }}</p>
    }
    <app-load-more [list]="shown" />
  `,
})
export class NursePayList {
  readonly month = input.required<PayMonth>();

  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly query = signal('');
  protected readonly isLong = computed(
    () => this.query() || this.month().nurses.length >= SEARCH_FROM,
  );
  private readonly matching = computed(() =>
    this.month().nurses.filter(({ nurseName }) =>
      matchesSearch(searchTextOf(nurseName), this.query()),
    ),
  );
  protected readonly shown = inParts(this.matching, 40, this.query);
}
