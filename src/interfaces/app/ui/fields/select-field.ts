import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Choice } from '../parts/choice';
import { Icon } from '../parts/icon';
import { Field } from './field';
import { FieldNote } from './field-note';

/** One choice from a list too long for chips, in the platform's own picker. */
@Component({
  selector: 'app-select-field',
  imports: [FieldNote, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <label class="field-label" [for]="id">{{ label() }}</label>
    <div class="field-box">
      <select
        #list
        [id]="id"
        [disabled]="disabled()"
        [attr.aria-invalid]="!!error()"
        [attr.aria-describedby]="noteId"
        (change)="choose(list.value)"
      >
        <option hidden value=""></option>
        @for (choice of choices(); track choice.value) {
          <option [value]="$index" [selected]="choice.value === value()">{{ choice.label }}</option>
        }
      </select>
      <app-icon class="field-end" name="down" />
    </div>
    <app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
  `,
  styles: `
    .field-box {
      position: relative;
    }
    .field-box > select {
      padding-inline-end: 2.5em;
      appearance: none;
      text-overflow: ellipsis;
    }
    app-icon {
      position: absolute;
      right: 0;
      pointer-events: none;
    }
  `,
})
export class SelectField<Value> extends Field<Value> {
  readonly choices = input.required<readonly Choice<unknown>[]>();
  protected override readonly chosen = true;

  protected choose(index: string): void {
    this.change(this.choices()[Number(index)]?.value as Value);
  }
}
