import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Field } from './field';
import { FieldNote } from './field-note';

@Component({
  selector: 'app-checkbox-field',
  imports: [FieldNote],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <label class="check">
      <input
        type="checkbox"
        [checked]="value()"
        [disabled]="disabled()"
        [attr.aria-invalid]="!!error()"
        [attr.aria-describedby]="noteId"
        (change)="change(!value())"
      />
      <span>{{ label() }} <ng-content /></span>
    </label>
    <app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
  `,
})
export class CheckboxField extends Field<boolean> {}
