import { ChangeDetectionStrategy, Component, inject, input, linkedSignal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonDatetime } from '@ionic/angular/ion-datetime';
import { actionMessages } from '#shared/messages/core/actions';
import { Dialog } from '../overlays/dialog';
import { DialogRef } from '../overlays/dialogs';
import { injectMessages } from '../text/messages';

@Component({
  selector: 'app-time-dialog',
  imports: [Dialog, IonButton, IonDatetime],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="heading()">
      <ion-datetime
        presentation="time"
        size="cover"
        hourCycle="h23"
        locale="vi-VN"
        [value]="time()"
        (ionChange)="turn($event.detail.value)"
      />
      <ion-button footer class="main" (click)="dialog.close(time())">{{ t().done }}</ion-button>
    </app-dialog>
  `,
  styles: 'ion-datetime { --background: var(--ground); }',
})
export class TimeDialog {
  readonly heading = input.required<string>();
  readonly value = input<string>();

  readonly dialog = inject<DialogRef<string>>(DialogRef);
  protected readonly t = injectMessages(actionMessages);
  protected readonly time = linkedSignal(() => this.value() ?? '09:00');

  protected turn(value: unknown): void {
    this.time.update((time) => /\d\d:\d\d/.exec(String(value))?.[0] ?? time);
  }
}
