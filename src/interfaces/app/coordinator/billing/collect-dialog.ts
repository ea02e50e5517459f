import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { CollectionRequest } from '#types/billing/account';
import { PositiveMoney } from '#types/billing/money';
import { askToCollect } from '#types/contract/billing';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { accountMessages } from '#shared/messages/billing/account';
import { typedMoney } from '#lib/billing/typed-money';
import { formatDayTime } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { suggestAmount } from '#interfaces/app/ui/billing/suggest-amount';
import { SelectField } from '#interfaces/app/ui/fields/select-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { onceLoaded } from '../booking/once-loaded';
import { DeskNames } from '../nurses/desk-names';

const TypedCollection = z.extend(CollectionRequest, { amount: typedMoney(PositiveMoney) });

@Component({
  selector: 'app-collect-dialog',
  imports: [AmountField, Dialog, Form, SelectField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().askNurse" [subheading]="customer().motherName">
      <form [appForm]="saving">
        <app-amount-field
          [control]="form.controls.amount"
          [label]="t().amount"
          [errors]="{ out_of_range: t().overBalance }"
        />
        <app-select-field
          [control]="form.controls.sessionId"
          [label]="t().atSession"
          [choices]="choices()"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving">{{ t().askNurse }}</app-submit>
    </app-dialog>
  `,
})
export class CollectDialog {
  readonly customer = input.required<Pick<Customer, 'id' | 'motherName'>>();
  /** Those still to be done, earliest first. */
  readonly sessions = input.required<Session[]>();
  readonly balance = input.required<number>();

  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  private readonly names = inject(DeskNames);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(accountMessages);
  protected readonly choices = computed(() =>
    this.sessions().map(({ id, startAt, nurseId, nurseName }) => {
      const when = formatDayTime(startAt, this.language());
      return {
        value: id,
        label: nurseId ? `${when} · ${this.names.short(nurseId, nurseName ?? '')}` : when,
      };
    }),
  );
  protected readonly form = inject(NonNullableFormBuilder).group({ amount: '', sessionId: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: TypedCollection,
    send: (body, options) =>
      this.api.call(askToCollect, { params: { id: this.customer().id }, body }, options),
    done: () => this.dialog.close(),
  });

  constructor() {
    suggestAmount(this.form.controls.amount, this.balance);
    onceLoaded(this.sessions, ([next]) => this.form.controls.sessionId.setValue(next?.id ?? ''));
  }
}
