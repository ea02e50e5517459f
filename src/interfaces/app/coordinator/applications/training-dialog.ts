import { ChangeDetectionStrategy, Component, computed, inject, type OnInit } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { InterviewedTransition } from '#types/applications/application';
import { interviewTimeOf } from '#lib/applications/interview';
import { addDays, clockOf, dayOf } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { TimeField } from '#interfaces/app/ui/fields/time-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { TransitionDialog } from './transition-dialog';

@Component({
  selector: 'app-training-dialog',
  imports: [DateField, Dialog, Form, Notice, SubmitButton, TextField, TimeField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog
      [heading]="seen().trainingAt ? t().moveTraining : t().setTraining"
      [subheading]="application().fullName"
    >
      <form [appForm]="saving">
        <div class="columns" style="--min: 9.5rem">
          <app-date-field [control]="form.controls.day" [label]="t().day" />
          <app-time-field [control]="form.controls.clock" [label]="t().time" />
        </div>
        @if (inPast()) {
          <app-notice tone="amber">{{ t().pastInterview }}</app-notice>
        }
        <app-text-field [control]="form.controls.place" [label]="t().places.office" />
      </form>
      <app-submit footer [submission]="saving">{{ t().saveTraining }}</app-submit>
    </app-dialog>
  `,
})
export class TrainingDialog extends TransitionDialog implements OnInit {
  private readonly clock = inject(Clock);

  protected readonly form = inject(NonNullableFormBuilder).group({
    day: addDays(this.clock.today(), 1),
    clock: '08:00',
    place: '',
  });
  private readonly typed = injectFormValue(this.form);
  protected readonly inPast = computed(
    () =>
      Date.parse(interviewTimeOf(this.typed().day, this.typed().clock) ?? '') < this.clock.now(),
  );
  protected readonly saving = injectSubmission({
    ...this.transition,
    form: this.form,
    schema: InterviewedTransition,
    toInput: ({ day, clock, place }) => ({
      status: 'interviewed',
      trainingAt: interviewTimeOf(day, clock || '00:00') ?? '',
      trainingLocation: place,
    }),
    check: ({ clock }) => (clock ? [] : [{ field: 'clock', code: 'required' }]),
    controls: { trainingAt: 'day', trainingLocation: 'place' },
    draft: () => `training.${this.application().id}.${this.application().version}`,
  });

  ngOnInit(): void {
    const { trainingAt, trainingLocation, interviewMode, interviewLocation } = this.application();
    const office = interviewMode === 'office' ? interviewLocation : null;
    const time = trainingAt && Date.parse(trainingAt);
    this.form.patchValue({
      ...(time && { day: dayOf(time), clock: clockOf(time) }),
      place: trainingLocation ?? office ?? '',
    });
  }
}
