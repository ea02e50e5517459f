import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { listCustomers } from '#types/contract/customers';
import { todayMessages } from '#shared/messages/attention/today';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectPageShown } from '#interfaces/app/ui/page/page-shown';
import { Row } from '#interfaces/app/ui/parts/row';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe } from '#interfaces/app/ui/text/term-pipes';

const MATCHES_SHOWN = 6;

/** Finds the family who is on the line without leaving Today. */
@Component({
  selector: 'app-customer-search',
  imports: [CustomerBadge, DistrictPipe, LoadState, PhonePipe, RouterLink, Row, SearchBox],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'search', '(keydown.escape)': 'typed.set("")' },
  template: `
    <app-search-box [label]="t().findCustomer" [(query)]="typed" />
    @if (q()) {
      <div class="list">
        <app-load-state [loader]="matches" [skeletons]="1" />
        @if (matches.value(); as page) {
          @for (customer of page.items; track customer.id) {
            <a
              appRow
              [routerLink]="['/coordinator/customers', customer.id]"
              [heading]="customer.motherName"
              [detail]="(customer.phone | phone) + ' · ' + (customer.district | district)"
            >
              <app-customer-badge end [status]="customer.status" />
            </a>
          } @empty {
            <app-row role="status" [heading]="t().noCustomerFound" />
          }
          @if (page.nextCursor) {
            <a
              class="button plain"
              routerLink="/coordinator/customers"
              [queryParams]="{ q: q() }"
              >{{ t().allResults }}</a
            >
          }
        }
      </div>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      flex-direction: column;
      gap: 8px;
    }
    .button {
      flex: none;
      border-top-color: var(--line);
      border-radius: 0;
    }
    @media (min-width: 992px) {
      :host {
        width: 19rem;
      }
      .list {
        position: absolute;
        top: calc(100% + 8px);
        right: 0;
        z-index: 10;
        width: 28rem;
        max-height: 70vh;
        overflow-y: auto;
        box-shadow: var(--shadow);
      }
    }
  `,
})
export class CustomerSearch {
  private readonly api = inject(Api);
  protected readonly t = injectMessages(todayMessages);
  protected readonly typed = signal('');
  protected readonly q = computed(() => this.typed().trim());
  protected readonly matches = injectLoader(async () =>
    this.q()
      ? this.api.call(listCustomers, { query: { q: this.q(), limit: MATCHES_SHOWN } })
      : undefined,
  );

  constructor() {
    injectPageShown(() => this.typed.set(''));
  }
}
