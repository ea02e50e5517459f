import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { NewHandIn } from '#types/billing/cash';
import { PositiveMoney } from '#types/billing/money';
import { voidPayment } from '#types/contract/billing';
import { addHandIn, getNurseCash, voidHandIn } from '#types/contract/cash';
import { balanceMessages } from '#shared/messages/billing/desk';
import { describeVoiding, type LedgerLine } from '#lib/billing/ledger';
import { formatMoney } from '#lib/billing/money';
import { typedMoney } from '#lib/billing/typed-money';
import { Api } from '#services/device/api/api';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { suggestAmount } from '#interfaces/app/ui/billing/suggest-amount';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef, Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { onceLoaded } from '../booking/once-loaded';
import { LedgerList } from './ledger-list';
import { VoidDialog, type VoidRequest } from './void-dialog';

const TypedHandIn = z.extend(NewHandIn, { amount: typedMoney(PositiveMoney) });

/** The cash that a nurse holds, how it came about, and the form for handing it in. */
@Component({
  selector: 'app-hand-in-dialog',
  imports: [AmountField, Dialog, Form, LedgerList, LoadState, MoneyPipe, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let held = cash.value();
    <app-dialog
      [heading]="held?.nurseName ?? t().cash"
      [subheading]="held ? t().holds + ' ' + (held.inHand | money) : null"
    >
      <app-load-state [loader]="cash" [skeletons]="2" />
      <form [appForm]="saving">
        <app-amount-field
          [control]="form.controls.amount"
          [label]="t().handedIn"
          [errors]="{ over_credit: t().overCash }"
        />
      </form>
      <app-ledger-list [lines]="lines()" (chosen)="undo($event)" />
      <app-submit footer icon="check" [submission]="saving">{{ t().handIn }}</app-submit>
    </app-dialog>
  `,
})
export class HandInDialog {
  readonly nurseId = input.required<string>();

  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(balanceMessages);
  protected readonly cash = injectLoader(() =>
    this.api.call(getNurseCash, { params: { id: this.nurseId() } }),
  );
  protected readonly lines = computed(() =>
    (this.cash.value()?.entries ?? []).map(
      ({ id, kind, at, name, note, amount, voided }): LedgerLine => ({
        id,
        at,
        title: `${this.t().cashKinds[kind]} ${name ?? '—'}`,
        detail: note ?? '',
        amount: formatMoney(kind === 'received' ? amount : -amount, this.language()),
        voided: describeVoiding(voided, this.language()),
      }),
    ),
  );

  protected readonly form = inject(NonNullableFormBuilder).group({ amount: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: TypedHandIn,
    send: (body, options) =>
      this.api.call(addHandIn, { params: { id: this.nurseId() }, body }, options),
    done: () => this.dialog.close(),
  });

  constructor() {
    // After a lost reply the amount must stay as it was sent, so that trying again repeats it.
    const suggested = signal<number | null>(null);
    onceLoaded(this.cash.value, ({ inHand }) => suggested.set(inHand || null));
    suggestAmount(this.form.controls.amount, suggested);
  }

  protected async undo({ id, title, amount }: LedgerLine): Promise<void> {
    const isHandIn =
      this.cash.value()?.entries.find((entry) => entry.id === id)?.kind === 'handed_in';
    const send: VoidRequest = (body, options) =>
      isHandIn
        ? this.api.call(voidHandIn, { params: { id }, body }, options)
        : this.api.call(voidPayment, { params: { id }, body }, options);
    await this.dialogs.open(VoidDialog, { what: `${title} · ${amount}`, send });
    await this.cash.reload();
  }
}
