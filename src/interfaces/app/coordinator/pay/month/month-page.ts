import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { getPayMonth, getTransferSheet, markPayslipsPaid } from '#types/contract/pay';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { rateMessages } from '#shared/messages/pay/rates';
import { formatMoney, sumOf } from '#lib/billing/money';
import { monthOf } from '#lib/time/month';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { Figure } from '#interfaces/app/ui/work/figure';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { CloseDialog } from './close-dialog';
import { NursePayList } from './nurse-pay-list';

@Component({
  selector: 'app-pay-month-page',
  imports: [
    AmountPipe,
    DayPipe,
    DownloadButton,
    EmptyState,
    Figure,
    Icon,
    IonButton,
    IonRouterLink,
    LoadState,
    MoneyPipe,
    MonthPicker,
    Notice,
    NursePayList,
    Page,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './month-page.html',
  styles: '.figures { --min: 12rem; }',
})
export class PayMonthPage {
  readonly month = input<string>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly dialogs = inject(Dialogs);
  private readonly today = inject(Clock).today;
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly words = injectMessages(payslipMessages);
  protected readonly rates = injectMessages(rateMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);
  protected readonly pay = injectLoader(() =>
    this.api.call(getPayMonth, { query: { month: this.chosenMonth() } }),
  );

  /** The month that has ended and is the next to close, if there is one. */
  private readonly due = computed(() => {
    const next = this.pay.value()?.nextToClose;
    return next && next < monthOf(this.today()) ? next : null;
  });
  protected readonly canClose = computed(
    () => this.due() === this.chosenMonth() && this.pay.value()?.month === this.chosenMonth(),
  );
  protected readonly overdue = computed(() =>
    this.due() === this.chosenMonth() ? null : this.due(),
  );
  private readonly unpaid = computed(() =>
    (this.pay.value()?.nurses ?? []).filter(({ total, paidAt }) => total > 0 && !paidAt),
  );
  protected readonly toPay = computed(() => sumOf(this.unpaid(), ({ total }) => total));
  protected readonly withoutAccount = computed(
    () => this.unpaid().filter(({ account }) => !account).length,
  );

  protected readonly marking = injectAction<{ month: string; nurseIds: string[] }>(
    async (body, options) => this.pay.set(await this.api.call(markPayslipsPaid, { body }, options)),
  );
  protected readonly transfers = (only?: 'unpaid'): Promise<File> =>
    this.api.download(getTransferSheet, {
      query: { month: this.chosenMonth(), only, language: this.language() },
    });
  protected readonly unpaidTransfers = (): Promise<File> => this.transfers('unpaid');

  protected show(month: string): void {
    void this.router.navigate([], { queryParams: { month }, replaceUrl: true });
  }

  protected async close(): Promise<void> {
    const closed = await this.dialogs.open(CloseDialog, { month: this.pay.value() });
    if (closed) this.pay.set(closed);
    else await this.pay.reload();
  }

  protected async markAllPaid(): Promise<void> {
    const [t, month] = [this.t(), this.pay.value()?.month];
    const nurseIds = this.unpaid().map(({ nurseId }) => nurseId);
    const text = [
      t.markAllText(nurseIds.length, formatMoney(this.toPay(), this.language())),
      this.withoutAccount() > 0 ? `${t.withoutAccount(this.withoutAccount())}.` : '',
    ].join(' ');
    if (month && (await this.confirm({ heading: t.markAllPaid, text, confirm: t.markPaid })))
      await this.marking.run({ month, nurseIds });
  }
}
