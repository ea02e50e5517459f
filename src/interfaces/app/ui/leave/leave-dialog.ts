import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonChip } from '@ionic/angular/ion-chip';
import { addLeave } from '#types/contract/leave';
import { leaveKinds, type LeaveWithSessions, NewLeave } from '#types/leave/leave';
import { leaveMessages } from '#shared/messages/leave/leave';
import { calendarMessages } from '#shared/messages/time/calendar';
import { leaveErrors } from '#lib/leave/days';
import { addDays } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { ChipsField } from '../fields/chips-field';
import { injectFormValue } from '../fields/field';
import { TextField } from '../fields/text-field';
import { Dialog } from '../overlays/dialog';
import { DialogRef } from '../overlays/dialogs';
import { Chip } from '../parts/chip';
import { choicesOf } from '../parts/choice';
import { Form } from '../saving/form';
import { injectSubmission } from '../saving/submission';
import { SubmitButton } from '../saving/submit-button';
import { injectMessages } from '../text/messages';
import { DayRangeFields } from './day-range-fields';

export interface NamedNurse {
  id: string;
  fullName: string;
}

/** It opens on the commonest case, sick today, which then takes one tap. */
@Component({
  selector: 'app-leave-dialog',
  imports: [Chip, ChipsField, DayRangeFields, Dialog, Form, IonChip, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().report" [subheading]="nurse()?.fullName">
      <form [appForm]="saving">
        <app-chips-field [control]="form.controls.kind" [label]="t().kind" [choices]="kinds()" />
        <div class="cluster">
          @for (near of nearDays(); track near.day) {
            <ion-chip
              appChip
              [attr.aria-pressed]="value().firstDay === near.day && value().lastDay === near.day"
              (click)="form.patchValue({ firstDay: near.day, lastDay: near.day })"
            >
              {{ near.label }}
            </ion-chip>
          }
        </div>
        <app-day-range-fields
          [first]="form.controls.firstDay"
          [last]="form.controls.lastDay"
          [min]="nurse() ? undefined : today()"
        />
        <app-text-field optional [control]="form.controls.note" [label]="t().note" />
      </form>
      <app-submit footer [submission]="saving">
        {{ nurse() ? t().saveAndCover : t().send }}
      </app-submit>
    </app-dialog>
  `,
})
export class LeaveDialog {
  /** Left out when the nurse reports her own. */
  readonly nurse = input<NamedNurse>();

  readonly dialog = inject<DialogRef<LeaveWithSessions>>(DialogRef);
  private readonly api = inject(Api);
  private readonly calendar = injectMessages(calendarMessages);
  protected readonly today = inject(Clock).today;
  protected readonly t = injectMessages(leaveMessages);
  protected readonly kinds = computed(() => choicesOf(leaveKinds, this.t().kinds));
  protected readonly nearDays = computed(() => [
    { day: this.today(), label: this.calendar().today },
    { day: addDays(this.today(), 1), label: this.calendar().tomorrow },
  ]);

  protected readonly form = inject(NonNullableFormBuilder).group({
    kind: 'sick',
    firstDay: this.today(),
    lastDay: this.today(),
    note: '',
  });
  protected readonly value = injectFormValue(this.form);
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewLeave,
    toInput: (value) => ({ ...value, nurseId: this.nurse()?.id }),
    check: (days) =>
      days.firstDay && days.lastDay ? leaveErrors(days, this.today(), !this.nurse()) : [],
    send: (body, options) => this.api.call(addLeave, { body }, options),
    done: (leave) => this.dialog.close(leave),
  });
}
