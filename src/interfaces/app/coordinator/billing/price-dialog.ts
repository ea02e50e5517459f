import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import type { Charge } from '#types/billing/account';
import { Money } from '#types/billing/money';
import { PriceChange } from '#types/billing/price';
import { setPackagePrice } from '#types/contract/billing';
import { accountMessages } from '#shared/messages/billing/account';
import { priceOf } from '#lib/billing/account';
import { optionalTypedMoney } from '#lib/billing/typed-money';
import { Api } from '#services/device/api/api';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { askingIfLarge } from '#interfaces/app/ui/billing/large-amounts';
import { suggestAmount } from '#interfaces/app/ui/billing/suggest-amount';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { BalanceAfter } from './balance-after';

const TypedPrice = z.extend(PriceChange, { price: optionalTypedMoney(Money) });

@Component({
  selector: 'app-price-dialog',
  imports: [AmountField, BalanceAfter, Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().changePrice" [subheading]="title()">
      <form [appForm]="saving">
        <app-amount-field
          [control]="form.controls.price"
          [label]="t().priceOf(charge().bought)"
          [hint]="t().priceHint"
        />
        <app-text-field [control]="form.controls.reason" [label]="t().reason" />
      </form>
      <app-balance-after footer [balance]="after()" />
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class PriceDialog {
  readonly charge = input.required<Charge>();
  readonly title = input.required<string>();
  readonly balance = input.required<number>();

  readonly dialog = inject<DialogRef>(DialogRef);
  private readonly api = inject(Api);
  protected readonly t = injectMessages(accountMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ price: '', reason: '' });
  private readonly typed = injectFormValue(this.form);
  protected readonly after = computed(() => {
    const { bought, chargedCount, charged } = this.charge();
    const price = optionalTypedMoney(Money).safeParse(this.typed().price).data;
    if (price === undefined) return undefined;
    return this.balance() - charged + (priceOf({ price, pricedCount: bought }, chargedCount) ?? 0);
  });

  protected readonly saving = askingIfLarge(
    injectSubmission({
      form: this.form,
      schema: TypedPrice,
      send: (body, options) =>
        this.api.call(setPackagePrice, { params: { id: this.charge().packageId }, body }, options),
      done: () => this.dialog.close(),
    }),
    () => [this.typed().price],
    () => this.charge().price ?? 0,
  );

  constructor() {
    suggestAmount(this.form.controls.price, () => this.charge().price);
  }
}
