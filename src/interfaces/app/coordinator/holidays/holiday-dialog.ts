import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { setHoliday } from '#types/contract/holidays';
import { Day, Name } from '#types/core/fields';
import type { HolidayYear } from '#types/holidays/holiday';
import { holidayMessages } from '#shared/messages/holidays/holidays';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const NewHoliday = z.object({ day: Day, name: Name });

@Component({
  selector: 'app-holiday-dialog',
  imports: [DateField, Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().add">
      <form [appForm]="saving">
        <app-date-field
          [control]="form.controls.day"
          [label]="t().day"
          [hint]="day() && day() < today() ? t().pastText : undefined"
        />
        <app-text-field [control]="form.controls.name" [label]="t().name" />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class HolidayDialog {
  readonly dialog = inject<DialogRef<HolidayYear>>(DialogRef);

  private readonly api = inject(Api);
  protected readonly today = inject(Clock).today;
  protected readonly t = injectMessages(holidayMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ day: '', name: '' });
  protected readonly day = injectFormValue(this.form.controls.day);
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewHoliday,
    send: ({ day, name }, options) =>
      this.api.call(setHoliday, { params: { day }, body: { name, counts: true } }, options),
    done: (year) => this.dialog.close(year),
  });
}
