import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type OnInit,
  signal,
} from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import type { Customer } from '#types/customers/customer';
import { Door, type Fix } from '#types/door/door';
import type { Session } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { doorMessages } from '#shared/messages/door/door';
import { judgePin, pinOf } from '#lib/door/pin';
import { Outbox } from '#services/device/outbox/outbox';
import { PhoneLocation } from '#services/device/platform/location';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DeniedNotice } from '#interfaces/app/ui/permissions/denied-notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Saves a door's pin and landmark for the next nurse. It needs no signal. */
@Component({
  selector: 'app-door-dialog',
  imports: [DeniedNotice, Dialog, Form, Icon, IonButton, Notice, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().heading" [subheading]="customer().address">
      <form [appForm]="saving">
        <p class="muted">{{ present() ? t().hasPin : t().noPin }}</p>
        <ion-button [attr.aria-busy]="locating.busy()" (click)="locating.run()">
          <ion-icon slot="start" name="location" /> {{ t().takePin }}
        </ion-button>
        @if (pin()) {
          <app-notice tone="green">{{ t().taken(accuracy()) }}</app-notice>
        } @else if (fix()) {
          <app-notice tone="amber">{{ t().tooRough(accuracy()) }}</app-notice>
        } @else if (fix() === null) {
          <app-denied-notice
            icon="location"
            page="permissions"
            [heading]="t().noFix"
            [need]="t().noFixNeed"
          />
        }
        <app-text-field
          optional
          [control]="form.controls.landmark"
          [label]="t().landmark"
          [placeholder]="t().landmarkExample"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving" [disabled]="locating.busy()" />
    </app-dialog>
  `,
})
export class DoorDialog implements OnInit {
  readonly session = input.required<Session>();
  readonly customer = input.required<Customer>();

  readonly dialog = inject<DialogRef>(DialogRef);
  private readonly location = inject(PhoneLocation);
  private readonly outbox = inject(Outbox);
  private readonly toasts = inject(Toasts);

  protected readonly t = injectMessages(doorMessages);
  protected readonly present = computed(() => pinOf(this.customer()));
  /** Null if the phone gave none. */
  protected readonly fix = signal<Fix | null | undefined>(undefined);
  protected readonly accuracy = computed(() => Math.ceil(this.fix()?.accuracyM ?? Infinity));
  protected readonly pin = computed(() =>
    this.accuracy() <= limits.pinAccuracyM ? (this.fix() ?? undefined) : undefined,
  );
  protected readonly locating = injectAction(async () => this.fix.set(await this.location.fix()));
  protected readonly form = inject(NonNullableFormBuilder).group({ landmark: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: Door,
    toInput: ({ landmark }) => ({
      pin: this.pin(),
      // Left as it was, it must not undo what a colleague has written since.
      landmark: landmark === (this.customer().landmark ?? '') ? undefined : landmark,
    }),
    send: (door) => this.outbox.saveDoor(this.session(), door),
    done: () => {
      const pin = this.pin();
      const waits = pin && judgePin(pin, this.present()) === 'propose';
      this.toasts.show(waits ? this.t().proposed : this.t().saved);
      this.dialog.close();
    },
  });

  ngOnInit(): void {
    this.form.reset({ landmark: this.customer().landmark ?? '' });
  }
}
