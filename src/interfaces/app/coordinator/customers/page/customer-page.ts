import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { take } from 'rxjs';
import { Growth } from '#interfaces/app/ui/care/growth/growth';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Page } from '#interfaces/app/ui/page/page';
import { injectPageEvent } from '#interfaces/app/ui/page/page-shown';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Api } from '#services/device/api/api';
import { actionMessages } from '#shared/messages/common/actions';
import {
  customerListMessages,
  customerPageMessages,
} from '#shared/messages/coordinator/customer-page';
import { cancelCustomer } from '#types/contract/customers';
import { CustomerAlerts } from '../../alerts/customer-alerts';
import { type Family, loadFamily, REFRESH_MS } from '../../changes/family';
import { VisitChanges } from '../../changes/visit-changes';
import { FamilyPrivacy } from '../../privacy/family-privacy';
import { CustomerDetails } from './customer-details';
import { CustomerHistory } from './customer-history';
import { CustomerSummary } from './customer-summary';
import { CustomerVisits } from './customer-visits';
import { OfferNotice } from './offer-notice';

@Component({
  selector: 'app-customer-page',
  imports: [
    CustomerAlerts,
    CustomerDetails,
    CustomerHistory,
    CustomerSummary,
    CustomerVisits,
    FamilyPrivacy,
    Growth,
    Icon,
    LoadState,
    OfferNotice,
    Page,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './customer-page.html',
})
export class CustomerPage {
  readonly id = input.required<string>();
  /** `?book=1` goes straight on to booking, as the form for a new customer does. */
  readonly book = input<string>();

  private readonly api = inject(Api);
  private readonly changes = inject(VisitChanges);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly confirm = injectConfirm();
  private readonly listWords = injectMessages(customerListMessages);
  protected readonly t = injectMessages(customerPageMessages);
  protected readonly actions = injectMessages(actionMessages);

  protected readonly family = injectLoader(() => loadFamily(this.api, this.id()), {
    everyMs: REFRESH_MS,
  });
  protected readonly heading = computed(() => {
    const customer = this.family.value()?.customer;
    return customer?.erasedAt
      ? this.listWords().erased
      : (customer?.motherName ?? this.t().heading);
  });

  protected readonly cancelling = injectAction(async (id: string, options) => {
    await this.api.call(cancelCustomer, { params: { id } }, options);
    this.toasts.show(this.t().cancelled);
  });

  constructor() {
    injectPageEvent('ionViewDidEnter')
      .pipe(take(1))
      .subscribe(() => void this.bookIfAsked());
  }

  protected async cancel({ customer, sessions }: Family): Promise<void> {
    const confirmed = await this.confirm({
      heading: this.t().cancelQuestion(customer.motherName),
      text: this.t().cancelText(sessions.filter(({ status }) => status === 'scheduled').length),
      confirm: this.t().cancel,
      danger: true,
    });
    if (!confirmed) return;
    await this.cancelling.run(customer.id);
    await this.family.reload();
  }

  private async bookIfAsked(): Promise<void> {
    if (!this.book()) return;
    // A reload after booking must not propose a second package.
    await this.router.navigate(['/coordinator/customers', this.id()], { replaceUrl: true });
    if (await this.changes.book(this.id())) await this.family.reload();
  }
}
