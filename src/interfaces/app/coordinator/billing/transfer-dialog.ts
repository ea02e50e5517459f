import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { getCustomerAccount } from '#types/contract/billing';
import { accountMessages } from '#shared/messages/billing/account';
import { bankName } from '#lib/billing/bank-name';
import { formatMoney } from '#lib/billing/money';
import { transferText } from '#lib/billing/papers';
import { Api } from '#services/device/api/api';
import { BillingStore } from '#services/device/billing/billing-store';
import { CompanyStore } from '#services/device/company/company-store';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { QrCode } from '#interfaces/app/ui/billing/qr-code';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { qrPicture } from './qr-picture';

/** A balance's QR code and its message, to show, save or paste into Zalo. It is the reminder too. */
@Component({
  selector: 'app-transfer-dialog',
  imports: [Dialog, DownloadButton, Icon, IonButton, IonCard, LoadState, MoneyPipe, Notice, QrCode],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().transferText" [subheading]="motherName()">
      <app-load-state [loader]="loaded" [skeletons]="2" />
      @if (loaded.value(); as value) {
        @if (value.account.qr; as qr) {
          <app-qr-code [payload]="qr" [label]="t().qrOf(value.account.balance | money)" />
          <div class="columns">
            <ion-button (click)="copyPicture()">{{ t().copyQr }}</ion-button>
            <app-download-button [file]="picture">{{ t().saveQr }}</app-download-button>
          </div>
        } @else {
          <app-notice tone="grey">{{ t().noBank }}</app-notice>
        }
        <ion-card
          ><p class="typed numeric" lang="vi">{{ value.text }}</p></ion-card
        >
      }
      <ion-button footer class="main" [disabled]="!loaded.value()" (click)="copyText()">
        <ion-icon slot="start" name="copy" /> {{ t().copyText }}
      </ion-button>
    </app-dialog>
  `,
  styles: '.typed { user-select: text; }',
})
export class TransferDialog {
  readonly customerId = input.required<string>();
  readonly motherName = input.required<string>();

  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  private readonly billing = inject(BillingStore);
  private readonly company = inject(CompanyStore).company;
  private readonly toasts = inject(Toasts);
  protected readonly t = injectMessages(accountMessages);

  /** Both afresh, since a family must never be sent an old balance or bank account. */
  protected readonly loaded = injectLoader(async () => {
    const [account, { bankAccount: bank }] = await Promise.all([
      this.api.call(getCustomerAccount, { params: { id: this.customerId() } }),
      this.billing.refresh(),
    ]);
    const company = this.company() ?? { name: '', officePhone: '' };
    return {
      account,
      bank,
      text: transferText({ company, motherName: this.motherName(), account }, bank),
    };
  });

  protected readonly picture = (): Promise<File> => {
    const { account, bank } = this.loaded.value() ?? {};
    const { qr, balance = 0, paymentCode = '' } = account ?? {};
    const lines = [
      `${bankName(bank?.bankBin ?? '')} · ${bank?.bankAccount}`,
      balance > 0 ? `${formatMoney(balance, 'vi')} · ${paymentCode}` : paymentCode,
    ];
    return qrPicture(qr ?? '', lines, `vietqr-${paymentCode}`);
  };

  protected copyText(): Promise<void> {
    return this.copy(() => navigator.clipboard.writeText(this.loaded.value()?.text ?? ''));
  }

  protected copyPicture(): Promise<void> {
    return this.copy(() =>
      navigator.clipboard.write([new ClipboardItem({ 'image/png': this.picture() })]),
    );
  }

  /** Browsers have no clipboard for a page served over plain HTTP, as in an office network. */
  private async copy(write: () => Promise<void>): Promise<void> {
    try {
      await write();
      this.toasts.show(this.t().copied);
    } catch {
      this.toasts.show(this.t().notCopied, { failed: true });
    }
  }
}
