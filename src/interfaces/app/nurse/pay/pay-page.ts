import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { getMyBankAccount, getMyPayslip, setMyBankAccount } from '#types/contract/own-pay';
import type { SeenSession } from '#types/outbox/entry';
import type { PayLine } from '#types/pay/payslip';
import { ownPayMessages } from '#shared/messages/pay/own';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { workMessages } from '#shared/messages/work/work';
import { formatMoney } from '#lib/billing/money';
import { extraBabiesOf } from '#lib/pay/babies';
import { isPending } from '#lib/requests/own';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Api } from '#services/device/api/api';
import { Outbox } from '#services/device/outbox/outbox';
import { OwnPay } from '#services/device/pay/own-pay';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectSavedFirst } from '#interfaces/app/ui/loading/saved-first';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { AccountCard } from '#interfaces/app/ui/pay/account-card';
import type { SaveAccount } from '#interfaces/app/ui/pay/account-dialog';
import { PayLines } from '#interfaces/app/ui/pay/pay-lines';
import { PayslipTotal } from '#interfaces/app/ui/pay/payslip-total';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { UncountedNotices } from '../work/uncounted-notices';
import { QueryDialog } from './query-dialog';

@Component({
  selector: 'app-own-pay-page',
  imports: [
    AccountCard,
    DayTimePipe,
    DownloadButton,
    EmptyState,
    LoadState,
    MonthPicker,
    Page,
    PayLines,
    PayslipTotal,
    UncountedNotices,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/nurse/profile" [heading]="t().title" [refresh]="loaded">
      <app-month-picker toolbar [month]="chosenMonth()" />
      <app-load-state [loader]="loaded" />
      @if (payslip(); as payslip) {
        @if (payslip.status === 'none') {
          <app-empty icon="wallet" [heading]="words().notPaying" />
        } @else {
          <app-payslip-total [payslip]="payslip">
            @if (payslip.savedAt) {
              <p class="small muted">{{ work().asOf(payslip.savedAt | dayTime) }}</p>
            } @else if (payslip.status === 'closed') {
              <app-download-button [file]="file">{{ words().save }}</app-download-button>
            }
          </app-payslip-total>
          <app-uncounted-notices
            [month]="chosenMonth()"
            [counted]="counted()"
            [worthOf]="worthOf"
          />
          @if (accounts.value(); as saved) {
            <app-account-card
              [accounts]="saved"
              [save]="saveAccount"
              [note]="t().accountWaits"
              (changed)="accounts.set($event)"
            />
          }
          @if (payslip.lines.length > 0) {
            <div>
              <h2>{{ words().lines }}</h2>
              <p class="small muted">{{ t().tapToQuery }}</p>
            </div>
            <app-pay-lines [payslip]="payslip" [remarkOn]="remarkOn" (chosen)="query($event)" />
          } @else {
            <app-empty icon="wallet" [heading]="words().empty" [text]="words().emptyText" />
          }
        }
      }
    </app-page>
  `,
})
export class OwnPayPage {
  readonly month = input<string>();

  private readonly api = inject(Api);
  private readonly pay = inject(OwnPay);
  private readonly outbox = inject(Outbox);
  private readonly agenda = inject(AgendaStore);
  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(ownPayMessages);
  protected readonly words = injectMessages(payslipMessages);
  protected readonly work = injectMessages(workMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);
  protected readonly accounts = injectLoader(() => this.api.call(getMyBankAccount));
  protected readonly loaded = injectSavedFirst(
    () => this.pay.saved(this.chosenMonth()),
    () => {
      // Read so that a report's arrival at the server brings a new total.
      this.outbox.unsentSessions();
      return this.pay.load(this.chosenMonth());
    },
  );

  /** The phone's copy holds no names, so it takes them from the agenda. */
  protected readonly payslip = computed(() => {
    const payslip = this.loaded.value();
    if (!payslip?.savedAt) return payslip;
    const lines = payslip.lines.map((line) => {
      const customerId = this.agenda.session(line.sessionId ?? '')?.customerId;
      return { ...line, customerName: this.agenda.customer(customerId ?? '')?.motherName };
    });
    return { ...payslip, lines };
  });
  protected readonly counted = computed(() =>
    (this.payslip()?.lines ?? []).flatMap(({ kind, sessionId: id, change }) =>
      id && kind === 'session' && !change ? { id, status: 'completed' as const } : [],
    ),
  );

  protected readonly worthOf = (sessions: SeenSession[]): string => {
    const estimate = this.pay.estimate(
      sessions.map((session) => {
        const customer = this.agenda.customer(session.customerId);
        return {
          ...session,
          extraBabies: customer ? extraBabiesOf(customer, customer.otherBabies) : 0,
        };
      }),
    );
    return estimate ? this.t().about(formatMoney(estimate.total, this.language())) : '';
  };

  protected readonly remarkOn = ({ sessionId }: PayLine): string | undefined => {
    const asked = this.outbox
      .requests()
      .findLast((request) => request.sessionId === sessionId && request.kind === 'other');
    if (asked?.answer) return this.t().answer(asked.answer);
    return asked && isPending(asked) ? this.t().asked : undefined;
  };

  protected readonly saveAccount: SaveAccount = (body, options) =>
    this.api.call(setMyBankAccount, { body }, options);

  protected readonly file = (): Promise<File> =>
    this.api.download(getMyPayslip, {
      query: { month: this.chosenMonth(), format: 'xlsx', language: this.language() },
    });

  protected query(line: PayLine): void {
    void this.dialogs.open(QueryDialog, { line });
  }
}
