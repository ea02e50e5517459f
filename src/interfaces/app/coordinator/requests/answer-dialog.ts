import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { answerRequest } from '#types/contract/requests';
import { type NurseRequest, RequestAnswer } from '#types/requests/request';
import { deskRequestMessages } from '#shared/messages/requests/desk';
import { requestMessages } from '#shared/messages/requests/requests';
import { describeRequest } from '#lib/requests/describe';
import { Api } from '#services/device/api/api';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** Closes a request with a note or a refusal. */
@Component({
  selector: 'app-answer-dialog',
  imports: [ChipsField, DayTimePipe, Dialog, Form, NotesField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog
      [heading]="t().reply"
      [subheading]="t().askedBy(nurseName(), request().askedAt | dayTime)"
    >
      <form [appForm]="saving">
        <div class="panel stack tight tone-grey">
          <p class="strong">{{ title() }}</p>
          <p class="small">{{ words().aboutSession(request().startAt | dayTime) }}</p>
          @if (request().note; as note) {
            <p class="typed">{{ note }}</p>
          }
        </div>
        @if (request().kind !== 'late') {
          <app-chips-field
            [control]="form.controls.declined"
            [label]="t().verdict"
            [choices]="verdicts()"
          />
        }
        <app-notes-field
          [control]="form.controls.answer"
          [label]="t().answer"
          [phrases]="typed().declined ? t().refusals : t().phrases"
          [hint]="asksForChange() ? t().noChange : undefined"
        />
      </form>
      <app-submit footer [submission]="saving">{{ t().send }}</app-submit>
    </app-dialog>
  `,
})
export class AnswerDialog {
  readonly request = input.required<NurseRequest>();
  readonly nurseName = input.required<string>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(deskRequestMessages);
  protected readonly words = injectMessages(requestMessages);
  protected readonly title = computed(() => describeRequest(this.request(), this.language()));
  protected readonly asksForChange = computed(() =>
    ['hand_back', 'other_time'].includes(this.request().kind),
  );
  protected readonly verdicts = computed(() => [
    { value: false, label: this.t().agree },
    { value: true, label: this.t().decline },
  ]);
  protected readonly form = inject(NonNullableFormBuilder).group({ declined: false, answer: '' });
  protected readonly typed = injectFormValue(this.form);
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: RequestAnswer,
    send: (body, options) =>
      this.api.call(answerRequest, { params: { id: this.request().id }, body }, options),
    explain: ({ code }) => (code === 'wrong_status' ? this.t().closed : undefined),
    done: () => {
      this.toasts.show(this.t().sent);
      this.dialog.close(true);
    },
  });
}
