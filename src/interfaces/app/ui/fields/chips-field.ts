import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonChip } from '@ionic/angular/ion-chip';
import { toggled } from '#lib/core/toggled';
import type { Choice } from '../parts/choice';
import { Icon } from '../parts/icon';
import { Chip } from '../parts/chip';
import { Field } from './field';
import { FieldNote } from './field-note';

/** One choice among chips, or several if the control holds a list. */
@Component({
  selector: 'app-chips-field',
  imports: [Chip, FieldNote, Icon, IonChip],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset [attr.role]="many() ? null : 'radiogroup'" [attr.aria-describedby]="noteId">
      <legend class="field-label">
        {{ label() }}
        @if (optional()) {
          <span class="field-optional">({{ words().optional }})</span>
        }
      </legend>
      <div class="cluster">
        @for (choice of choices(); track choice.value) {
          <ion-chip
            appChip
            [attr.role]="many() ? 'checkbox' : 'radio'"
            [attr.aria-label]="choice.label"
            [attr.aria-checked]="has(choice)"
            [disabled]="disabled()"
            (click)="choose(choice)"
          >
            @if (many() && has(choice)) {
              <ion-icon name="check" />
            } @else if (choice.icon) {
              <ion-icon [name]="choice.icon" />
            }
            {{ choice.label }}
          </ion-chip>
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
