import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { FormGroup } from '@angular/forms';
import { textControl } from '#interfaces/app/ui/care/form/outcome-controls';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Page } from '#interfaces/app/ui/page/page';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { isUnfinished } from '#lib/sessions/status';
import { CompanyStore } from '#services/device/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { alertMessages } from '#shared/messages/care/alerts';
import { MissedReport } from '#types/sessions/report';
import { FormClosed } from './form-closed';
import { VisitScreen } from './visit-screen';

@Component({
  selector: 'app-problem-page',
  imports: [CallLink, Form, FormClosed, NotesField, Page, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().reportProblem" [subheading]="caption()" [back]="address()">
      @if (open()) {
        <form [appForm]="saving">
          <app-notes-field
            [control]="form.controls.missedReason"
            [label]="words().missedReason"
            [phrases]="words().missedPhrases"
            [hint]="t().problemHint"
          />
          <a class="button" [appCall]="officePhone()">{{ alertWords().callCoordinator }}</a>
        </form>
      } @else {
        <app-form-closed [found]="found" />
      }
      @if (open()) {
        <app-submit footer danger [submission]="saving">{{ t().sendProblem }}</app-submit>
      }
    </app-page>
  `,
})
export class ProblemPage extends VisitScreen {
  private readonly outbox = inject(Outbox);

  protected readonly alertWords = injectMessages(alertMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly open = this.visitForForm(isUnfinished);
  protected readonly form = new FormGroup({ missedReason: textControl() });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: MissedReport,
    draft: () => `problem.${this.id()}`,
    send: async ({ missedReason }) => {
      const visit = this.open();
      if (visit) await this.outbox.reportProblem(visit, missedReason);
    },
    done: () => this.returnToSchedule(this.t().problemSent),
  });
}
