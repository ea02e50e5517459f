import { ChangeDetectionStrategy, Component } from '@angular/core';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { Field } from './field';
import { FieldNote } from './field-note';

/** Ionic replaces `aria-describedby` with its own, so the note is given as a description. */
@Component({
  selector: 'app-checkbox-field',
  imports: [FieldNote, IonCheckbox],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-checkbox
      labelPlacement="end"
      justify="start"
      [checked]="value()"
      [disabled]="disabled()"
      [attr.aria-invalid]="!!error()"
      [attr.aria-description]="error() ?? hint()"
      (ionChange)="change($event.detail.checked)"
    >
      {{ label() }} <ng-content />
    </ion-checkbox>
    <app-field-note [error]="error()" [hint]="hint()" />
  `,
})
export class CheckboxField extends Field<boolean> {}
