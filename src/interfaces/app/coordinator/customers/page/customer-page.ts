import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { take } from 'rxjs';
import { cancelCustomer } from '#types/contract/booking';
import { actionMessages } from '#shared/messages/core/actions';
import { customerListMessages, customerPageMessages } from '#shared/messages/customers/page';
import { Api } from '#services/device/api/api';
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
import { AccountCard } from '../../billing/account-card';
import { injectCancellingTerms } from '../../billing/cancelling-terms';
import { CustomerNurses } from '../../booking/blocks/customer-nurses';
import {
  type CustomerSchedule,
  loadCustomerSchedule,
  REFRESH_MS,
} from '../../booking/customer-schedule';
import { SessionChanges } from '../../booking/session-changes';
import { CourseSummaries } from '../../outreach/course-summaries';
import { CustomerOutreach } from '../../outreach/customer-outreach';
import { CustomerAlerts } from '../../care/customer-alerts';
import { CustomerPackages } from '../../packages/customer-packages';
import { OfficeLog } from '../../office-log/office-log';
import { CustomerPrivacy } from '../../privacy/customer-privacy';
import { CustomerDetails } from './customer-details';
import { CustomerHistory } from './customer-history';
import { CustomerSessions } from './customer-sessions';
import { CustomerSummary } from './customer-summary';
import { OfferNotice } from './offer-notice';

@Component({
  selector: 'app-customer-page',
  imports: [
    AccountCard,
    CourseSummaries,
    CustomerAlerts,
    CustomerDetails,
    CustomerHistory,
    CustomerNurses,
    CustomerOutreach,
    CustomerPackages,
    CustomerPrivacy,
    CustomerSessions,
    CustomerSummary,
    Growth,
    Icon,
    IonButton,
    IonRouterLink,
    LoadState,
    OfferNotice,
    OfficeLog,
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
  private readonly changes = inject(SessionChanges);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly confirm = injectConfirm();
  private readonly listWords = injectMessages(customerListMessages);
  protected readonly t = injectMessages(customerPageMessages);
  protected readonly actions = injectMessages(actionMessages);

  protected readonly schedule = injectLoader(() => loadCustomerSchedule(this.api, this.id()), {
    everyMs: REFRESH_MS,
  });
  protected readonly heading = computed(() => {
    const customer = this.schedule.value()?.customer;
    return customer?.erasedAt
      ? this.listWords().erased
      : (customer?.motherName ?? this.t().heading);
  });

  private readonly termsOf = injectCancellingTerms();
  protected readonly cancelling = injectAction(async (id: string, options) => {
    const schedule = this.schedule.value();
    const terms = schedule && (await this.termsOf(schedule));
    if (!terms || !(await this.confirmCancelling(schedule, terms.effect))) return;
    await this.api.call(
      cancelCustomer,
      { params: { id }, body: { forgive: terms.forgive } },
      options,
    );
    this.toasts.show(this.t().cancelled);
  });

  constructor() {
    injectPageEvent('ionViewDidEnter')
      .pipe(take(1))
      .subscribe(() => void this.bookIfAsked());
  }

  protected async cancel({ customer }: CustomerSchedule): Promise<void> {
    await this.cancelling.run(customer.id);
    await this.schedule.reload();
  }

  private confirmCancelling(
    { customer, sessions }: CustomerSchedule,
    effect: string | null,
  ): Promise<boolean> {
    const text = this.t().cancelText(
      sessions.filter(({ status }) => status === 'scheduled').length,
    );
    return this.confirm({
      heading: this.t().cancelQuestion(customer.motherName),
      text: effect ? `${text} ${effect}.` : text,
      confirm: this.t().cancel,
      danger: true,
    });
  }

  private async bookIfAsked(): Promise<void> {
    if (!this.book()) return;
    // A reload after booking must not propose a second package.
    await this.router.navigate(['/coordinator/customers', this.id()], { replaceUrl: true });
    if (await this.changes.book(this.id())) await this.schedule.reload();
  }
}
