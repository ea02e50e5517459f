import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { FormGroup } from '@angular/forms';
import type { Finding } from '#types/care/alert';
import { OutcomeInput } from '#types/care/outcome';
import { judgeOutcome } from '#lib/care/alerts';
import { outcomeOf } from '#lib/care/outcome';
import { readOutcome, typedOutcomeErrors } from '#lib/care/typed-outcome';
import { TapLocator } from '#services/device/door/tap-locator';
import { Outbox } from '#services/device/outbox/outbox';
import { outcomeControls } from '#interfaces/app/ui/care/form/outcome-controls';
import { OutcomeFields } from '#interfaces/app/ui/care/form/outcome-fields';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { Page } from '#interfaces/app/ui/page/page';
import { injectPainted } from '#interfaces/app/ui/page/painted';
import { PhotoField } from '#interfaces/app/ui/photos/photo-field';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { SessionScreen } from '../sessions/session-screen';
import { injectDraftPhoto } from './draft-photo';
import { FormClosed } from './form-closed';
import { LeftDrafts } from './left-drafts';
import { TellOffice } from './tell-office';

@Component({
  selector: 'app-complete-page',
  imports: [
    Form,
    FormClosed,
    LeftDrafts,
    OutcomeFields,
    Page,
    PhotoField,
    SubmitButton,
    TellOffice,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().completeTitle" [subheading]="caption()" [back]="address()">
      @if (open(); as session) {
        <form [appForm]="saving">
          <app-left-drafts
            [session]="session"
            [babyNames]="babyNames()"
            [forms]="['observation']"
          />
          <app-outcome-fields
            [controls]="form.controls"
            [service]="session.service"
            [customer]="customer()"
            [lastReadings]="summary()?.lastReadings ?? []"
            [occasion]="occasion()"
            [tellOffice]="tellOffice"
          />
          <ng-template #tellOffice>
            <app-tell-office
              [session]="session"
              [typed]="typed()"
              [babyNames]="babyNames()"
              [alerts]="alerts()"
            />
          </ng-template>
          @if (painted()) {
            <app-photo-field optional [control]="photo.control" [label]="words().photo" />
          }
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
  private readonly locator = inject(TapLocator);
  private readonly outbox = inject(Outbox);
  private readonly leftDrafts = viewChild(LeftDrafts);
  private readonly draftName = (): string => `report.${this.id()}`;

  protected readonly open = this.sessionForForm(({ status }) => status === 'in_progress');
  protected readonly photo = injectDraftPhoto(this.draftName);
  protected readonly painted = injectPainted();
  protected readonly form = new FormGroup({ ...outcomeControls(), hasPhoto: this.photo.isKept });
  protected readonly typed = injectFormValue(this.form);
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: OutcomeInput,
    toInput: (typed) => readOutcome(typed),
    check: (typed) => typedOutcomeErrors(typed, this.occasion()),
    draft: this.draftName,
    send: (outcome) => this.save(outcome),
    done: (findings) => this.leaveEnded(findings, this.t().completed),
  });

  private async save(outcome: OutcomeInput): Promise<Finding[]> {
    const findings = judgeOutcome(outcomeOf(outcome), this.babies());
    const session = this.open();
    const left = (await this.leftDrafts()?.send()) ?? [];
    if (session) await this.outbox.complete(session, outcome, await this.photo.settled());
    if (session) this.locator.follow(session, 'complete');
    void this.photo.forget();
    return [...left, ...findings];
  }
}
