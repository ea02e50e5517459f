import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import * as z from 'zod/mini';
import { Money } from '#types/billing/money';
import { ServicePrice } from '#types/billing/price';
import { setPrices } from '#types/contract/billing';
import { ServiceType, serviceTypes } from '#types/sessions/service';
import { priceMessages } from '#shared/messages/billing/desk';
import { bankName } from '#lib/billing/bank-name';
import { optionalTypedMoney } from '#lib/billing/typed-money';
import { vietQrPayload } from '#lib/billing/vietqr';
import { formatNumber } from '#lib/text/format/numbers';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { BillingStore } from '#services/device/billing/billing-store';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { askingIfLarge } from '#interfaces/app/ui/billing/large-amounts';
import { QrCode } from '#interfaces/app/ui/billing/qr-code';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { onceLoaded } from '../booking/once-loaded';
import { BankAccountDialog } from './bank-account-dialog';

const Per = ServicePrice.shape.per;
const TypedPrices = z.array(
  z.object({ service: ServiceType, price: optionalTypedMoney(Money), per: Per }),
);

@Component({
  selector: 'app-prices-page',
  imports: [
    AmountField,
    ChipsField,
    DayTimePipe,
    Form,
    IonButton,
    IonCard,
    LoadState,
    Notice,
    Page,
    QrCode,
    ServicePipe,
    SubmitButton,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().heading">
      <app-load-state [loader]="settings" />
      @if (settings.value(); as value) {
        @if (!isOwner()) {
          <app-notice tone="grey" icon="lock">{{ t().ownersOnly }}</app-notice>
        }
        <ion-card class="stack" role="region" [attr.aria-label]="t().bankAccount">
          <h2>{{ t().bankAccount }}</h2>
          @if (value.bankAccount; as bank) {
            <div>
              <p class="strong numeric">{{ bankName(bank.bankBin) }} · {{ bank.bankAccount }}</p>
              <p>{{ bank.holder }}</p>
              <p class="small muted">
                {{ t().setBy(bank.setByName ?? '—', bank.setAt | dayTime: 'date') }}
              </p>
            </div>
            <app-qr-code [payload]="payloadOf(bank)" [label]="t().trialCode" />
            <p class="small muted">{{ t().tryIt }}</p>
          } @else {
            <p class="muted">{{ t().noBankAccount }}</p>
          }
          @if (isOwner()) {
            <ion-button (click)="editBankAccount()">{{
              value.bankAccount ? t().changeBankAccount : t().setBankAccount
            }}</ion-button>
          }
        </ion-card>
        <h2>{{ t().services }}</h2>
        <p class="muted">{{ t().purpose }}</p>
        <form [appForm]="saving">
          @for (row of form.controls; track row) {
            @let service = row.controls.service.value | service;
            <ion-card class="stack">
              <app-amount-field [control]="row.controls.price" [label]="service" />
              <app-chips-field
                [control]="row.controls.per"
                [label]="t().per(service)"
                [choices]="pers()"
              />
            </ion-card>
          }
        </form>
      }
      @if (isOwner() && settings.value()) {
        <app-submit footer icon="check" [submission]="saving" />
      }
    </app-page>
  `,
  styles: 'app-qr-code { width: 160px; }',
})
export class PricesPage {
  private readonly api = inject(Api);
  private readonly billing = inject(BillingStore);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  private readonly builder = inject(NonNullableFormBuilder);
  protected readonly t = injectMessages(priceMessages);
  protected readonly bankName = bankName;
  protected readonly payloadOf = vietQrPayload;
  protected readonly isOwner = inject(Account).isOwner;
  protected readonly pers = computed(() => choicesOf(Per.options, this.t().pers));
  protected readonly settings = injectLoader(() => this.billing.refresh());
  protected readonly form = this.builder.array(
    serviceTypes.map((service) =>
      this.builder.group({
        service,
        price: '',
        per: this.builder.control<ServicePrice['per']>('session'),
      }),
    ),
  );

  protected readonly saving = askingIfLarge(
    injectSubmission({
      form: this.form,
      schema: TypedPrices,
      send: (rows, options) => {
        const prices = rows.flatMap(({ price, ...row }) =>
          price === null ? [] : { ...row, price },
        );
        return this.api.call(setPrices, { body: { prices } }, options);
      },
      done: async () => {
        this.toasts.show(this.t().saved);
        await this.settings.reload();
      },
    }),
    () => this.form.getRawValue().map(({ price }) => price),
  );

  constructor() {
    onceLoaded(this.settings.value, ({ prices }) => {
      for (const { service, price, per } of prices)
        this.form
          .at(serviceTypes.indexOf(service))
          .patchValue({ price: formatNumber(price, this.language()), per });
      if (!this.isOwner()) this.form.disable();
    });
  }

  protected async editBankAccount(): Promise<void> {
    await this.dialogs.open(BankAccountDialog);
    await this.settings.reload();
  }
}
