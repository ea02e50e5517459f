import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormControl, NonNullableFormBuilder } from '@angular/forms';
import { previewAccount } from '#types/contract/billing';
import { getSession, waiveMakeUp } from '#types/contract/sessions';
import { quoteMessages } from '#shared/messages/billing/desk';
import { waiverMessages } from '#shared/messages/booking/changes';
import { describeQuote } from '#lib/billing/typed-pricing';
import { Api } from '#services/device/api/api';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-waiver-dialog',
  imports: [ChipsField, Dialog, Form, NotesField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().heading">
      <form [appForm]="saving">
        <p class="muted">{{ t().text }}</p>
        @if (forgiven.value()?.charge) {
          <app-chips-field
            [control]="form.controls.forgive"
            [label]="money().missedQuestion(1)"
            [choices]="choices()"
            [hint]="hint()"
          />
        }
        <app-notes-field
          optional
          [control]="form.controls.reason"
          [label]="t().reason"
          [phrases]="t().reasons"
        />
      </form>
      <app-submit
        footer
        [submission]="saving"
        [disabled]="forgiven.value() === undefined && forgiven.loading()"
        >{{ t().confirm }}</app-submit
      >
    </app-dialog>
  `,
})
export class WaiverDialog {
  readonly sessionId = input.required<string>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  protected readonly t = injectMessages(waiverMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({
    reason: '',
    forgive: new FormControl<boolean | null>(null),
  });
  private readonly typed = injectFormValue(this.form);
  private readonly language = injectLanguage();
  protected readonly money = injectMessages(quoteMessages);
  /** What it would do to the account if the family did not pay for the session. */
  protected readonly forgiven = injectLoader(async () => {
    const { id, customerId } = await this.api.call(getSession, {
      params: { id: this.sessionId() },
    });
    const request = { params: { id: customerId }, body: { forgive: [id] } };
    return (await this.api.call(previewAccount, request)).quote;
  });
  protected readonly choices = computed(() => [
    { value: true, label: this.money().forgiven },
    { value: false, label: this.money().pays },
  ]);
  protected readonly hint = computed(
    () =>
      (this.typed().forgive && describeQuote(this.forgiven.value() ?? null, this.language())) ||
      undefined,
  );
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: waiveMakeUp.body,
    toInput: ({ reason, forgive }) => ({ reason, forgive: forgive ?? undefined }),
    check: ({ forgive }) =>
      this.forgiven.value()?.charge && forgive === null
        ? [{ field: 'forgive', code: 'required' }]
        : [],
    send: (body, options) =>
      this.api.call(waiveMakeUp, { params: { id: this.sessionId() }, body }, options),
    done: () => {
      this.toasts.show(this.t().done);
      this.dialog.close(true);
    },
  });
}
