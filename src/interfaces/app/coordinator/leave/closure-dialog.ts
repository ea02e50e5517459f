import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonChip } from '@ionic/angular/ion-chip';
import { addClosure, updateClosure } from '#types/contract/leave';
import { type Closure, type ClosureWithSessions, NewClosure } from '#types/leave/leave';
import { closureMessages } from '#shared/messages/leave/closures';
import { closureEditErrors, closureErrors } from '#lib/leave/days';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { DayRangeFields } from '#interfaces/app/ui/leave/day-range-fields';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Chip } from '#interfaces/app/ui/parts/chip';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { onceLoaded } from '../booking/once-loaded';

@Component({
  selector: 'app-closure-dialog',
  imports: [Chip, DayRangeFields, Dialog, Form, IonChip, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="closure() ? t().edit : t().add">
      <form [appForm]="saving">
        <app-text-field [control]="form.controls.name" [label]="t().name">
          <div class="cluster">
            @for (name of t().usualNames; track name) {
              <ion-chip appChip (click)="form.controls.name.setValue(name)">
                {{ name }}
              </ion-chip>
            }
          </div>
        </app-text-field>
        <app-day-range-fields
          [first]="form.controls.firstDay"
          [last]="form.controls.lastDay"
          [min]="today()"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class ClosureDialog {
  /** The one to edit; without it, one is added. */
  readonly closure = input<Closure>();

  readonly dialog = inject<DialogRef<ClosureWithSessions>>(DialogRef);
  private readonly api = inject(Api);
  protected readonly today = inject(Clock).today;
  protected readonly t = injectMessages(closureMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    firstDay: '',
    lastDay: '',
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewClosure,
    draft: () => (this.closure() ? undefined : 'closure'),
    check: (days) => {
      if (!days.firstDay || !days.lastDay) return [];
      const before = this.closure();
      return before
        ? closureEditErrors(before, days, this.today())
        : closureErrors(days, this.today());
    },
    send: (body, options) => {
      const id = this.closure()?.id;
      return id
        ? this.api.call(updateClosure, { params: { id }, body }, options)
        : this.api.call(addClosure, { body }, options);
    },
    done: (closure) => this.dialog.close(closure),
    explain: ({ code }) => (code === 'duplicate' ? this.t().overlaps : undefined),
  });

  constructor() {
    onceLoaded(this.closure, ({ name, firstDay, lastDay }) => {
      this.form.setValue({ name, firstDay, lastDay });
      if (firstDay < this.today()) this.form.controls.firstDay.disable();
    });
  }
}
