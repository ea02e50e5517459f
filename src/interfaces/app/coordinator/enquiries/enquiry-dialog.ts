import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormControl, NonNullableFormBuilder } from '@angular/forms';
import { IonChip } from '@ionic/angular/ion-chip';
import { addEnquiry, updateEnquiry } from '#types/contract/enquiries';
import {
  type Enquiry,
  type EnquirySource,
  enquirySources,
  NewEnquiry,
} from '#types/enquiries/enquiry';
import { actionMessages } from '#shared/messages/core/actions';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { changesBetween } from '#lib/core/changes';
import { usualCallBacks } from '#lib/enquiries/call-back';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Chip } from '#interfaces/app/ui/parts/chip';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { onceLoaded } from '../booking/once-loaded';
import { EarlierEnquiries } from './earlier-enquiries';

/** Notes an enquiry, or with `saved` edits it. */
@Component({
  selector: 'app-enquiry-dialog',
  imports: [
    Chip,
    ChipsField,
    DateField,
    Dialog,
    EarlierEnquiries,
    Form,
    IonChip,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let controls = form.controls;
    <app-dialog [heading]="saved() ? t().edit : t().add">
      <form [appForm]="saving">
        <app-text-field kind="name" [control]="controls.motherName" [label]="t().name" />
        <app-text-field kind="phone" [control]="controls.phone" [label]="t().phone" />
        @if (!saved()) {
          <app-earlier-enquiries [phone]="typed().phone" (followed)="leave()" />
        }
        <app-date-field
          optional
          [control]="controls.dueDate"
          [label]="t().dueDate"
          [min]="today()"
        />
        <div class="stack tight">
          <app-date-field
            optional
            [control]="controls.callBackOn"
            [label]="t().callBackOn"
            [min]="today()"
            [hint]="typed().callBackOn ? undefined : t().callBackHint"
          />
          <div class="cluster">
            @for (usual of usualDays(); track usual.value) {
              <ion-chip
                appChip
                [attr.aria-pressed]="typed().callBackOn === usual.value"
                (click)="controls.callBackOn.setValue(usual.value)"
              >
                {{ usual.label }}
              </ion-chip>
            }
          </div>
        </div>
        <app-chips-field
          optional
          [control]="controls.source"
          [label]="t().source"
          [choices]="sources()"
        />
        <app-text-field optional kind="multiline" [control]="controls.note" [label]="t().note" />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class EnquiryDialog {
  readonly saved = input<Enquiry>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  private readonly actions = injectMessages(actionMessages);
  protected readonly today = inject(Clock).today;
  protected readonly t = injectMessages(enquiryMessages);
  protected readonly sources = computed(() => choicesOf(enquirySources, this.t().sources));
  protected readonly usualDays = computed(() => usualCallBacks(this.today(), this.language()));

  protected readonly form = inject(NonNullableFormBuilder).group({
    motherName: '',
    phone: '',
    dueDate: '',
    callBackOn: '',
    source: new FormControl<EnquirySource | null>(null),
    note: '',
  });
  protected readonly typed = injectFormValue(this.form);
  private readonly filled = onceLoaded(
    () => this.saved() ?? null,
    (saved) => {
      if (!saved) return;
      const days = { dueDate: saved.dueDate ?? '', callBackOn: saved.callBackOn ?? '' };
      this.form.patchValue({ ...saved, ...days });
    },
  );

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewEnquiry,
    toInput: (typed) => ({
      ...typed,
      dueDate: typed.dueDate || null,
      callBackOn: typed.callBackOn || null,
    }),
    // An edit keeps no draft, which would outlive the enquiry's erasure.
    draft: () => (this.filled() && !this.saved() ? 'enquiry' : undefined),
    send: (body, options) => this.send(body, options),
    done: ({ motherName }) => {
      this.toasts.show(this.saved() ? this.actions().saved : this.t().added(motherName));
      this.dialog.close(true);
    },
  });

  /** For an earlier enquiry, which takes the place of what was typed. */
  protected async leave(): Promise<void> {
    await this.saving.draft.forget();
    this.dialog.close();
  }

  /** An edit sends only what it changes, so that a colleague's changes to the rest stand. */
  private send(typed: NewEnquiry, options: SendOptions): Promise<Enquiry> {
    const saved = this.saved();
    if (!saved) return this.api.call(addEnquiry, { body: typed }, options);
    const changes = Object.entries(changesBetween(saved, { ...saved, ...typed }));
    const body = Object.fromEntries(changes.map(([field, [, value]]) => [field, value]));
    return this.api.call(updateEnquiry, { params: { id: saved.id }, body }, options);
  }
}
