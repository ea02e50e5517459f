import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { NewBlock } from '#types/booking/block';
import { addBlock } from '#types/contract/booking';
import type { Session } from '#types/sessions/session';
import { blockMessages } from '#shared/messages/booking/blocks';
import type { ChosenNurse } from '#lib/booking/rows';
import { Api } from '#services/device/api/api';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { injectPickNurse } from '../../planner/pick-nurse';
import type { CustomerSchedule } from '../customer-schedule';
import { onceLoaded } from '../once-loaded';

/** Blocks a nurse at a customer. It closes with the sessions that she has still to hand over. */
@Component({
  selector: 'app-block-dialog',
  imports: [ChipsField, Dialog, Form, IonButton, NotesField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().block" [subheading]="schedule().customer.motherName">
      <form [appForm]="saving">
        <p class="muted">{{ t().text }}</p>
        <div>
          <app-chips-field
            [control]="form.controls.nurseId"
            [label]="t().nurse"
            [choices]="nurses()"
          />
          <ion-button fill="clear" (click)="pickAnother()">{{ t().someoneElse }}</ion-button>
        </div>
        <app-notes-field
          [control]="form.controls.reason"
          [label]="t().reason"
          [phrases]="t().reasons"
        />
      </form>
      <app-submit footer [danger]="true" [submission]="saving">
        {{ remaining().length > 0 ? t().confirmAndHandOver(remaining().length) : t().confirm }}
      </app-submit>
    </app-dialog>
  `,
})
export class BlockDialog {
  readonly schedule = input.required<CustomerSchedule>();

  readonly dialog = inject<DialogRef<Session[]>>(DialogRef);
  private readonly api = inject(Api);
  private readonly names = inject(DeskNames);
  private readonly toasts = inject(Toasts);
  private readonly pickNurse = injectPickNurse();
  private readonly picked = signal<ChosenNurse[]>([]);
  protected readonly t = injectMessages(blockMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ nurseId: '', reason: '' });
  private readonly typed = injectFormValue(this.form);

  /** Those whom the family knows. */
  protected readonly nurses = computed(() => {
    const { customer, sessions } = this.schedule();
    const known = [customer, ...sessions, ...this.picked()].flatMap(({ nurseId, nurseName }) =>
      nurseId && nurseName ? [[nurseId, nurseName] as const] : [],
    );
    return [...new Map(known)].map(([value, name]) => ({
      value,
      label: this.names.full(value, name),
    }));
  });
  protected readonly remaining = computed(() =>
    this.schedule().sessions.filter(
      ({ nurseId, status }) => nurseId === this.typed().nurseId && status === 'scheduled',
    ),
  );

  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewBlock,
    send: (body, options) =>
      this.api.call(addBlock, { params: { id: this.schedule().customer.id }, body }, options),
    done: ({ nurseId, nurseName }) => {
      this.toasts.show(this.t().blocked(this.names.short(nurseId, nurseName)));
      this.dialog.close(this.remaining());
    },
  });

  constructor() {
    onceLoaded(this.nurses, ([only, other]) => {
      if (only && !other) this.form.controls.nurseId.setValue(only.value);
    });
  }

  protected async pickAnother(): Promise<void> {
    const nurse = await this.pickNurse(
      { customerId: this.schedule().customer.id, sessions: [] },
      {
        amend: (suggestion) => ({ ...suggestion, obstacles: [], addedKm: null, visitsADay: null }),
      },
    );
    if (!nurse) return;
    this.picked.set([nurse]);
    this.form.controls.nurseId.setValue(nurse.nurseId);
  }
}
