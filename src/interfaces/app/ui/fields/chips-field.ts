import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { toggled } from '#lib/core/toggled';
import type { Choice } from '../parts/choice';
import { Icon } from '../parts/icon';
import { Field } from './field';
import { FieldNote } from './field-note';

/** One choice among chips, or several if the control holds a list. */
@Component({
  selector: 'app-chips-field',
  imports: [FieldNote, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset [disabled]="disabled()" [attr.aria-describedby]="noteId">
      <legend class="field-label">
        {{ label() }}
        @if (optional()) {
          <span class="field-optional">({{ words().optional }})</span>
        }
      </legend>
      <div class="cluster">
        @for (choice of choices(); track choice.value) {
          <label class="chip">
            <input
              class="covering-input"
              [type]="many() ? 'checkbox' : 'radio'"
              [name]="id"
              [checked]="has(choice)"
              (click)="choose(choice)"
            />
            @if (many() && has(choice)) {
              <app-icon name="check" />
            } @else if (choice.icon) {
              <app-icon [name]="choice.icon" />
            }
            {{ choice.label }}
          </label>
        }
      </div>
    </fieldset>
    <app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
  `,
})
export class ChipsField<Value> extends Field<Value> {
  readonly choices = input.required<readonly Choice<unknown>[]>();

  protected override readonly chosen = true;
  protected readonly many = computed(() => Array.isArray(this.value()));

  protected has(choice: Choice<unknown>): boolean {
    const value = this.value();
    return Array.isArray(value) ? value.includes(choice.value) : value === choice.value;
  }

  /** A second tap undoes an optional choice, which then becomes null. */
  protected choose(choice: Choice<unknown>): void {
    const value = this.value();
    if (Array.isArray(value)) this.change(toggled(value, choice.value) as Value);
    else this.change((this.optional() && this.has(choice) ? null : choice.value) as Value);
  }
}
