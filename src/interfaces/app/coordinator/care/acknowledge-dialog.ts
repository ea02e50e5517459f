import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormGroup } from '@angular/forms';
import { Acknowledgement, type Alert } from '#types/care/alert';
import { acknowledgeAlert } from '#types/contract/care';
import { alertMessages } from '#shared/messages/care/alerts';
import { describeAlert } from '#lib/care/describe';
import type { BabyNames } from '#lib/care/subjects';
import { Api } from '#services/device/api/api';
import { Attention } from '#services/device/attention/attention';
import { quietly } from '#services/device/core/polling';
import { textControl } from '#interfaces/app/ui/care/form/outcome-controls';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';

/** An alert with the people to call about it. An item of the attention list is one. */
export interface AlertCase {
  alert: Alert;
  nurse?: { fullName: string; phone: string };
  customer: { motherName: string; phone: string; babyNames: BabyNames } | null;
}

@Component({
  selector: 'app-acknowledge-dialog',
  imports: [CallButton, DayTimePipe, Dialog, Form, NotesField, Notice, PhonePipe, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './acknowledge-dialog.html',
  styles: '.columns { --min: 10rem; } .number { display: block; font-weight: 400; }',
})
export class AcknowledgeDialog {
  readonly item = input.required<AlertCase>();
  readonly dialog = inject<DialogRef<Alert>>(DialogRef);

  private readonly api = inject(Api);
  private readonly attention = inject(Attention);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(alertMessages);
  protected readonly findings = computed(() => {
    const { alert, customer } = this.item();
    return describeAlert(alert, customer?.babyNames ?? [], this.language());
  });
  protected readonly form = new FormGroup({ note: textControl() });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: Acknowledgement,
    draft: () => `alert.${this.item().alert.id}`,
    send: (body, options) =>
      this.api.call(acknowledgeAlert, { params: { id: this.item().alert.id }, body }, options),
    done: (alert) => {
      void quietly(this.attention.reload());
      this.toasts.show(this.t().acknowledged);
      this.dialog.close(alert);
    },
    explain: ({ code }) => (code === 'wrong_status' ? this.t().alreadyAcknowledged : undefined),
  });
}
