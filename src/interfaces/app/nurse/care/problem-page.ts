import { ChangeDetectionStrategy, Component, inject, resource, viewChild } from '@angular/core';
import { FormGroup } from '@angular/forms';
import { MissedOutcome } from '#types/care/outcome';
import type { Session } from '#types/sessions/session';
import { alertMessages } from '#shared/messages/care/alerts';
import { startDayOf } from '#lib/sessions/days';
import { isUnfinished } from '#lib/sessions/status';
import { formatDayTime } from '#lib/text/format/dates';
import { CompanyStore } from '#services/device/company/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { textControl } from '#interfaces/app/ui/care/form/outcome-controls';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission, type Submission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayPipe, SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { SessionScreen } from '../sessions/session-screen';
import { injectLeftPhoto } from './draft-photo';
import { FormClosed } from './form-closed';
import { LeftDrafts } from './left-drafts';

@Component({
  selector: 'app-problem-page',
  imports: [
    CallButton,
    Form,
    DayPipe,
    SpanPipe,
    FormClosed,
    LeftDrafts,
    NotesField,
    Page,
    SubmitButton,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().reportProblem" [subheading]="caption()" [back]="address()">
      @if (open(); as session) {
        <form [appForm]="saving">
          <p class="title numeric">{{ session.startAt | day: 'long' }} · {{ session | span }}</p>
          <app-left-drafts
            [session]="session"
            [babyNames]="babyNames()"
            [forms]="['observation', 'report']"
            [withPhoto]="!!photo.value()"
          />
          <app-notes-field
            [control]="form.controls.missedReason"
            [label]="words().missedReason"
            [phrases]="words().missedPhrases"
            [hint]="t().problemHint"
          />
          <app-call-button [phone]="officePhone()">{{
            alertWords().callCoordinator
          }}</app-call-button>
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
export class ProblemPage extends SessionScreen {
  private readonly confirm = injectConfirm();
  private readonly outbox = inject(Outbox);
  private readonly leftDrafts = viewChild(LeftDrafts);
  private readonly readPhoto = injectLeftPhoto();
  private readonly leftPhoto = (): Promise<Blob | null> => this.readPhoto(`report.${this.id()}`);

  protected readonly alertWords = injectMessages(alertMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly open = this.sessionForForm(isUnfinished);
  protected readonly photo = resource({ params: this.id, loader: this.leftPhoto });
  protected readonly form = new FormGroup({ missedReason: textControl() });
  private readonly sending = injectSubmission({
    form: this.form,
    schema: MissedOutcome,
    draft: () => `problem.${this.id()}`,
    send: async ({ missedReason }) => {
      const session = this.open();
      // Sending the drafts removes them, so the photo is read first.
      const photo = this.photo.value() ?? (await this.leftPhoto());
      const findings = (await this.leftDrafts()?.send()) ?? [];
      if (session) await this.outbox.reportProblem(session, missedReason, photo);
      return findings;
    },
    done: (findings) => this.leaveEnded(findings, this.t().problemSent),
  });
  protected readonly saving: Submission = {
    ...this.sending,
    submit: async () => (await this.meansThatDay(this.open())) && this.sending.submit(),
  };

  /** Today's "nobody home" is easily tapped on tomorrow's session. */
  private async meansThatDay(session: Session | undefined): Promise<boolean> {
    if (!session || this.form.invalid || startDayOf(session) <= this.clock.today()) return true;
    const t = this.t();
    return this.confirm({
      heading: t.laterDayQuestion(formatDayTime(session.startAt, this.language())),
      text: t.laterDayText,
      confirm: t.sendProblem,
      danger: true,
    });
  }
}
