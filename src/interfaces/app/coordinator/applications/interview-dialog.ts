import { ChangeDetectionStrategy, Component, computed, inject, type OnInit } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import {
  type InterviewMode,
  interviewModes,
  InterviewTransition,
} from '#types/applications/application';
import { interviewTimeOf } from '#lib/applications/interview';
import { addDays, clockOf, dayOf } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { DeviceStorage } from '#services/device/platform/device-storage';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { TimeField } from '#interfaces/app/ui/fields/time-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { TransitionDialog } from './transition-dialog';

/** The office stays where it is, so its address is typed once. */
const ADDRESS_KEY = 'interviewAddress';

@Component({
  selector: 'app-interview-dialog',
  imports: [
    ChipsField,
    DateField,
    DayTimePipe,
    Dialog,
    Form,
    Notice,
    SubmitButton,
    TextField,
    TimeField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog
      [heading]="seen().interviewAt ? t().moveInterview : t().actions.interview_scheduled"
      [subheading]="application().fullName"
    >
      <form [appForm]="saving">
        @if (seen().interviewAt; as booked) {
          <app-notice tone="blue" icon="calendar">{{
            t().bookedFor(booked | dayTime: 'long')
          }}</app-notice>
        }
        <app-chips-field [control]="form.controls.mode" [label]="t().mode" [choices]="modes()" />
        <div class="columns" style="--min: 9.5rem">
          <app-date-field [control]="form.controls.day" [label]="t().day" />
          <app-time-field [control]="form.controls.clock" [label]="t().time" />
        </div>
        @if (inPast()) {
          <app-notice tone="amber">{{ t().pastInterview }}</app-notice>
        }
        <app-text-field
          [control]="form.controls.place"
          [label]="t().places[typed().mode]"
          [optional]="typed().mode === 'video'"
        />
      </form>
      <app-submit footer [submission]="saving">{{ t().saveInterview }}</app-submit>
    </app-dialog>
  `,
})
export class InterviewDialog extends TransitionDialog implements OnInit {
  private readonly clock = inject(Clock);
  private readonly storage = inject(DeviceStorage);

  protected readonly form = inject(NonNullableFormBuilder).group({
    mode: 'office' as InterviewMode,
    day: addDays(this.clock.today(), 1),
    clock: '09:00',
    place: '',
  });
  protected readonly typed = injectFormValue(this.form);
  protected readonly modes = computed(() =>
    interviewModes.map((value) => ({ value, label: this.terms().modes[value], icon: value })),
  );
  protected readonly inPast = computed(
    () =>
      Date.parse(interviewTimeOf(this.typed().day, this.typed().clock) ?? '') < this.clock.now(),
  );
  protected readonly saving = injectSubmission({
    ...this.transition,
    form: this.form,
    schema: InterviewTransition,
    toInput: (typed) => ({
      status: 'interview_scheduled',
      interviewMode: typed.mode,
      interviewAt: interviewTimeOf(typed.day, typed.clock || '00:00'),
      interviewLocation: typed.place,
    }),
    check: ({ clock }) => (clock ? [] : [{ field: 'clock', code: 'required' }]),
    controls: { interviewAt: 'day', interviewLocation: 'place' },
    draft: () => {
      // What was typed before a booking must not come back over it.
      const { id, interviewAt, version } = this.application();
      return interviewAt ? `interview.${id}.${version}` : `interview.${id}`;
    },
    done: async () => {
      const { mode, place } = this.typed();
      if (mode === 'office') await this.storage.set(ADDRESS_KEY, place);
      this.dialog.close();
    },
  });

  ngOnInit(): void {
    const { interviewMode: mode, interviewAt, interviewLocation } = this.application();
    if (mode && interviewAt) {
      const time = Date.parse(interviewAt);
      this.form.patchValue({
        mode,
        day: dayOf(time),
        clock: clockOf(time),
        place: interviewLocation ?? '',
      });
    }
    this.form.controls.mode.valueChanges.subscribe(() => void this.suggestPlace());
    if (!mode) void this.suggestPlace();
  }

  /** An address makes no sense for a call, nor a link for the office. What the applicant typed stays. */
  private async suggestPlace(): Promise<void> {
    const address = await this.storage.get<string>(ADDRESS_KEY);
    const { mode, place } = this.form.controls;
    const { interviewMode, interviewLocation } = this.application();
    const usual = mode.value === 'office' ? address : '';
    if (place.dirty || this.saving.draft.restored()) return;
    place.setValue((mode.value === interviewMode ? interviewLocation : usual) ?? '');
  }
}
