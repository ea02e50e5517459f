import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { FormGroup } from '@angular/forms';
import { OutcomeInput } from '#types/care/outcome';
import { judgeOutcome, levelOf } from '#lib/care/alerts';
import { outcomeOf } from '#lib/care/outcome';
import { readOutcome, typedOutcomeErrors } from '#lib/care/typed-outcome';
import { Outbox } from '#services/device/outbox/outbox';
import { outcomeControls } from '#interfaces/app/ui/care/form/outcome-controls';
import { OutcomeFields } from '#interfaces/app/ui/care/form/outcome-fields';
import { Page } from '#interfaces/app/ui/page/page';
import { PhotoField } from '#interfaces/app/ui/photos/photo-field';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { SessionScreen } from '../sessions/session-screen';
import { injectDraftPhoto } from './draft-photo';
import { FormClosed } from './form-closed';

@Component({
  selector: 'app-complete-page',
  imports: [Form, FormClosed, OutcomeFields, Page, PhotoField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().completeTitle" [subheading]="caption()" [back]="address()">
      @if (open(); as session) {
        <form [appForm]="saving">
          <app-outcome-fields
            [controls]="form.controls"
            [service]="session.service"
            [customer]="customer()"
            [lastReadings]="summary()?.lastReadings ?? []"
          />
          <app-photo-field optional [control]="photo.control" [label]="words().photo" />
        </form>
      } @else {
        <app-form-closed [found]="found" />
      }
      @if (open()) {
        <app-submit footer icon="check" [submission]="saving">{{ t().saveAndComplete }}</app-submit>
      }
    </app-page>
  `,
})
export class CompletePage extends SessionScreen {
  private readonly outbox = inject(Outbox);
  private readonly draftName = (): string => `report.${this.id()}`;

  protected readonly open = this.sessionForForm(({ status }) => status === 'in_progress');
  protected readonly photo = injectDraftPhoto(this.draftName);
  protected readonly form = new FormGroup({ ...outcomeControls(), hasPhoto: this.photo.isKept });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: OutcomeInput,
    toInput: readOutcome,
    check: typedOutcomeErrors,
    draft: this.draftName,
    send: (outcome) => this.save(outcome),
    done: (isUrgent) => this.leave(isUrgent),
  });

  private async save(outcome: OutcomeInput): Promise<boolean> {
    const session = this.open();
    if (session) await this.outbox.complete(session, outcome, await this.photo.settled());
    void this.photo.forget();
    return levelOf(judgeOutcome(outcomeOf(outcome), this.babies())) === 'urgent';
  }

  /** An urgent finding keeps the nurse's on the visit, with its warning; otherwise on to the next one. */
  private leave(isUrgent: boolean): Promise<void> {
    if (isUrgent) return this.navigation.replace(this.address());
    return this.returnToSchedule(this.t().completed);
  }
}
