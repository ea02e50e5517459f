import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listCustomers } from '#types/contract/customers';
import { listEnquiries } from '#types/contract/enquiries';
import { listNurses } from '#types/contract/nurses';
import { todayMessages } from '#shared/messages/attention/today';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectPageShown } from '#interfaces/app/ui/page/page-shown';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe } from '#interfaces/app/ui/text/term-pipes';
import { EnquiryRow } from '../enquiries/enquiry-row';
import { NurseMatches } from './nurse-matches';

const MATCHES_SHOWN = 6;
const NURSES_SHOWN = 3;
const ENQUIRIES_SHOWN = 3;

/** Finds the family or the nurse who is on the line without leaving Today. */
@Component({
  selector: 'app-customer-search',
  imports: [
    CustomerBadge,
    DistrictPipe,
    EnquiryRow,
    IonButton,
    IonItem,
    IonLabel,
    IonRouterLink,
    LoadState,
    NurseMatches,
    PhonePipe,
    RouterLink,
    SearchBox,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'search', '(keydown.escape)': 'typed.set("")' },
  template: `
    <app-search-box [label]="t().findCustomer" [(query)]="typed" />
    @if (q()) {
      <div class="list">
        <app-load-state [loader]="matches" [skeletons]="1" />
        @if (matches.value(); as page) {
          @for (customer of page.items; track customer.id) {
            <ion-item [detail]="true" [routerLink]="['/coordinator/customers', customer.id]">
              <ion-label
                >{{ customer.motherName }}
                <p>
                  {{ (customer.phone | phone) + ' · ' + (customer.district | district) }}
                </p></ion-label
              >
              <app-customer-badge [status]="customer.status" />
            </ion-item>
          }
          @if (page.items.length + page.enquiries.length + page.nurses.length === 0) {
            <p class="none" role="status">{{ t().noCustomerFound }}</p>
          }
          @if (page.nextCursor) {
            <ion-button
              fill="clear"
              routerLink="/coordinator/customers"
              [queryParams]="{ q: q() }"
              >{{ t().allResults }}</ion-button
            >
          }
          @for (enquiry of page.enquiries; track enquiry.id) {
            <app-enquiry-row [enquiry]="enquiry" [amongOthers]="true" />
          }
          <app-nurse-matches [nurses]="page.nurses" />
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
    .list > * {
      flex: none;
    }
    .none {
      padding: 16px;
    }
    @media (min-width: 992px) {
      :host {
        width: clamp(12rem, 100vw - 68rem, 21rem);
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
  protected readonly matches = injectLoader(async () => {
    const q = this.q();
    if (!q) return undefined;
    const [customers, enquiries, nurses] = await Promise.all([
      this.api.call(listCustomers, { query: { q, limit: MATCHES_SHOWN } }),
      this.api.call(listEnquiries, { query: { q, status: 'any', limit: ENQUIRIES_SHOWN } }),
      this.api.call(listNurses, { query: { q, limit: NURSES_SHOWN } }),
    ]);
    return { ...customers, enquiries: enquiries.items, nurses: nurses.items };
  });

  constructor() {
    injectPageShown(() => this.typed.set(''));
  }
}
