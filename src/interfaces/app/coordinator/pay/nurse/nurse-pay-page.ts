import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import {
  decideBankAccount,
  getNurseBankAccount,
  getPayslip,
  listPayRates,
  markPayslipsPaid,
  setNurseBankAccount,
} from '#types/contract/pay';
import type { PayLine, Payslip } from '#types/pay/payslip';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { rateMessages } from '#shared/messages/pay/rates';
import { bankName } from '#lib/billing/bank-name';
import { vietQrPayload } from '#lib/billing/vietqr';
import { transferMessage } from '#lib/pay/transfer';
import { Api } from '#services/device/api/api';
import { QrCode } from '#interfaces/app/ui/billing/qr-code';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { AccountCard } from '#interfaces/app/ui/pay/account-card';
import type { SaveAccount } from '#interfaces/app/ui/pay/account-dialog';
import { PayLines } from '#interfaces/app/ui/pay/pay-lines';
import { PayslipTotal } from '#interfaces/app/ui/pay/payslip-total';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { injectChosenMonth } from '#interfaces/app/ui/work/chosen-month';
import { MonthPicker } from '#interfaces/app/ui/work/month-picker';
import { DeskNames } from '../../nurses/desk-names';
import { RateDialog } from '../rates/rate-dialog';
import { RateList } from '../rates/rate-list';
import { AdjustmentList } from './adjustment-list';

/** One nurse's month, with all that the owner sets for her: account, adjustments and own rates. */
@Component({
  selector: 'app-nurse-pay-page',
  imports: [
    AccountCard,
    AdjustmentList,
    DownloadButton,
    EmptyState,
    Icon,
    IonButton,
    LoadState,
    MonthPicker,
    Page,
    PayLines,
    PayslipTotal,
    QrCode,
    RateList,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './nurse-pay-page.html',
  styles: '.buttons { --min: 11rem; }',
})
export class NursePayPage {
  readonly nurseId = input.required<string>();
  readonly month = input<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  private readonly params = computed(() => ({ id: this.nurseId() }));
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly words = injectMessages(payslipMessages);
  protected readonly rateWords = injectMessages(rateMessages);
  protected readonly chosenMonth = injectChosenMonth(this.month);
  protected readonly payslip = injectLoader(() =>
    this.api.call(getPayslip, { params: this.params(), query: { month: this.chosenMonth() } }),
  );
  protected readonly accounts = injectLoader(() =>
    this.api.call(getNurseBankAccount, { params: this.params() }),
  );
  protected readonly rates = injectLoader(() => this.api.all(listPayRates));

  /** For a closed payslip that is still to be paid, to her confirmed account. */
  protected readonly transfer = computed(() => {
    const [payslip, account] = [this.payslip.value(), this.accounts.value()?.account];
    if (!account || payslip?.status !== 'closed' || payslip.total <= 0 || payslip.paidAt)
      return null;
    return vietQrPayload({
      ...account,
      amount: payslip.total,
      message: transferMessage(payslip.month),
    });
  });

  protected readonly marking = injectAction<{ month: string; nurseIds: string[]; paid: boolean }>(
    async (body, options) => {
      await this.api.call(markPayslipsPaid, { body }, options);
      await this.payslip.reload();
    },
  );
  private readonly deciding = injectAction<{ accountId: string; confirmed: boolean }>(
    (body, options) => this.api.call(decideBankAccount, { params: this.params(), body }, options),
  );

  protected readonly hasSession = (line: PayLine): boolean => line.sessionId !== undefined;
  protected readonly saveAccount: SaveAccount = (body, options) =>
    this.api.call(setNurseBankAccount, { params: this.params(), body }, options);
  protected readonly file = (): Promise<File> =>
    this.api.download(getPayslip, {
      params: this.params(),
      query: { month: this.chosenMonth(), format: 'xlsx', language: this.language() },
    });

  protected async decide(confirmed: boolean): Promise<void> {
    const [t, pending] = [this.t(), this.accounts.value()?.pendingAccount];
    if (!pending) return;
    const text = `${bankName(pending.bankBin)} · ${pending.bankAccount} · ${pending.holderName}. ${t.confirmText}`;
    const question = { heading: t.confirmQuestion, text, confirm: t.confirmAccount };
    if (confirmed && !(await this.confirm(question))) return;
    await this.deciding.run({ accountId: pending.id, confirmed });
    await this.accounts.reload();
  }

  protected async addRate({ nurseId: id, nurseName: name }: Payslip): Promise<void> {
    const inputs = { rates: this.rates.value(), nurse: { id, name } };
    if (await this.dialogs.open(RateDialog, inputs)) await this.reprice();
  }

  protected async reprice(): Promise<void> {
    await Promise.all([this.rates.reload(), this.payslip.reload()]);
  }

  protected openSession({ sessionId }: PayLine): void {
    void this.navigation.forward(`/coordinator/sessions/${sessionId}`);
  }
}
