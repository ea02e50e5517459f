import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { babyNamesOf, type CareSubjects } from '#lib/care/subjects';
import { NotesField } from '../../fields/notes-field';
import { injectMessages } from '../../text/messages';
import { OutcomeView } from '../outcome-view';
import type { CorrectionForm } from './correction';
import { OutcomeFields } from './outcome-fields';

@Component({
  selector: 'app-correction-fields',
  imports: [NotesField, OutcomeFields, OutcomeView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @let controls = correction().controls;
    @if (correction().opened(); as session) {
      @if (session.status === 'missed') {
        <app-notes-field
          [control]="controls.missedReason"
          [label]="t().missedReason"
          [phrases]="t().missedPhrases"
        />
      } @else {
        <app-outcome-fields
          [controls]="controls"
          [service]="session.service"
          [customer]="customer()"
        />
      }
      <app-notes-field
        [control]="controls.reason"
        [label]="t().correctionReason"
        [phrases]="t().correctionPhrases"
        [hint]="t().correctionHint"
      />
    }
    @if (correction().latest(); as latest) {
      <section class="panel stack tone-amber">
        <h3>{{ t().presentOutcome }}</h3>
        <app-outcome [report]="latest" [service]="latest.service" [babyNames]="babyNames()" />
      </section>
    }
  `,
  styles: ':host { gap: 16px; }',
})
export class CorrectionFields {
  readonly correction = input.required<CorrectionForm>();
  readonly customer = input<CareSubjects | null>();

  protected readonly t = injectMessages(outcomeMessages);
  protected readonly babyNames = computed(() =>
    babyNamesOf(this.customer(), this.correction().opened()?.service),
  );
}
