import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { FormGroup } from '@angular/forms';
import { OutcomeInput } from '#types/care/outcome';
import { observationMessages } from '#shared/messages/care/observations';
import { levelOf } from '#lib/care/alerts';
import { observationErrors } from '#lib/care/outcome';
import { readOutcome, typedOutcomeErrors } from '#lib/care/typed-outcome';
import { Outbox } from '#services/device/outbox/outbox';
import { outcomeControls } from '#interfaces/app/ui/care/form/outcome-controls';
import { OutcomeFields } from '#interfaces/app/ui/care/form/outcome-fields';
import { Page } from '#interfaces/app/ui/page/page';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { SessionScreen } from '../sessions/session-screen';
import { FormClosed } from './form-closed';

@Component({
  selector: 'app-observation-page',
  imports: [Form, FormClosed, OutcomeFields, Page, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="own().add" [subheading]="caption()" [back]="address()">
      @if (open(); as session) {
        <form [appForm]="saving">
          <app-outcome-fields
            [controls]="form.controls"
            [service]="session.service"
            [customer]="customer()"
            [lastReadings]="summary()?.lastReadings ?? []"
            [occasion]="occasion()"
            [requiredText]="own().required"
          />
        </form>
      } @else {
        <app-form-closed [found]="found" />
      }
      @if (open()) {
        <app-submit footer [danger]="urgent()" [submission]="saving">
          {{ urgent() ? own().tellOffice : own().save }}
        </app-submit>
      }
    </app-page>
  `,
})
export class ObservationPage extends SessionScreen {
  private readonly outbox = inject(Outbox);
  private readonly fields = viewChild(OutcomeFields);

  protected readonly own = injectMessages(observationMessages);
  protected readonly open = this.sessionForForm(({ status }) => status === 'in_progress');
  protected readonly form = new FormGroup(outcomeControls());
  protected readonly urgent = computed(() => levelOf(this.fields()?.findings() ?? []) === 'urgent');
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: OutcomeInput,
    toInput: (typed) => readOutcome(typed),
    check: (typed) => typedOutcomeErrors(typed, this.occasion(), observationErrors),
    draft: () => `observation.${this.id()}`,
    send: async (outcome) => {
      const session = this.open();
      if (session) await this.outbox.observe(session, outcome);
    },
    done: () => {
      this.toasts.show(this.own().saved);
      return this.navigation.back(this.address());
    },
  });
}
