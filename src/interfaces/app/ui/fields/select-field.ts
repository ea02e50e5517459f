import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import type { Choice } from '../parts/choice';
import { Field } from './field';
import { FieldNote } from './field-note';

/** One choice from a list too long for chips. */
@Component({
  selector: 'app-select-field',
  imports: [FieldNote, IonSelect, IonSelectOption],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <span class="field-label" aria-hidden="true">{{ label() }}</span>
    <div class="field-box" [class.invalid]="error()">
      <ion-select
        interface="popover"
        [interfaceOptions]="{ size: 'cover' }"
        [label]="label()"
        [value]="index()"
        [disabled]="disabled()"
        (ionChange)="choose($event.detail.value)"
      >
        @for (choice of choices(); track choice.value) {
          <ion-select-option [value]="$index">{{ choice.label }}</ion-select-option>
        }
      </ion-select>
    </div>
    <app-field-note [error]="error()" [hint]="hint()" />
  `,
  styles: `
    ion-select::part(label) {
      display: none;
    }
    ion-select::part(inner) {
      flex: 1;
    }
    ion-select::part(container) {
      flex: 1;
    }
  `,
})
export class SelectField<Value> extends Field<Value> {
  readonly choices = input.required<readonly Choice<unknown>[]>();
  protected override readonly chosen = true;
  protected readonly index = computed(() =>
    this.choices().findIndex(({ value }) => value === this.value()),
  );

  protected choose(index: unknown): void {
    this.change(this.choices()[Number(index)]?.value as Value);
  }
}
