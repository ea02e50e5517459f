import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { RejectTransition } from '#types/applications/application';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { TransitionDialog } from './transition-dialog';

@Component({
  selector: 'app-reject-dialog',
  imports: [Dialog, Form, NotesField, Notice, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().reject" [subheading]="application().fullName">
      <form [appForm]="saving">
        @if (seen().status === 'contracted') {
          <app-notice tone="amber">{{ t().deactivates }}</app-notice>
        }
        <app-notes-field
          [control]="form.controls.rejectReason"
          [label]="terms().reason"
          [hint]="t().reasonHint"
          [phrases]="t().reasons"
        />
      </form>
      <app-submit footer danger [submission]="saving">{{ t().reject }}</app-submit>
    </app-dialog>
  `,
})
export class RejectDialog extends TransitionDialog {
  private readonly navigation = inject(Navigation);

  protected readonly form = inject(NonNullableFormBuilder).group({ rejectReason: '' });
  protected readonly saving = injectSubmission({
    ...this.transition,
    form: this.form,
    schema: RejectTransition,
    toInput: (typed) => ({ ...typed, status: 'rejected' }),
    draft: () => `rejection.${this.application().id}`,
    done: async ({ userId }) => {
      this.dialog.close();
      // The applicant's page on the roster lists the sessions to hand over.
      if (this.seen().status === 'contracted')
        await this.navigation.forward(`/coordinator/nurses/${userId}`);
    },
  });
}
