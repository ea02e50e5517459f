import { ChangeDetectionStrategy, Component } from '@angular/core';
import { IonChip } from '@ionic/angular/ion-chip';
import { calendarMessages } from '#shared/messages/time/calendar';
import { toggled } from '#lib/core/toggled';
import { weekdaysFromMonday } from '#lib/time/week';
import { injectMessages } from '../text/messages';
import { Chip } from '../parts/chip';
import { Field } from './field';
import { FieldNote } from './field-note';

/** Monday to Sunday. The value counts from 0 for Sunday. */
@Component({
  selector: 'app-weekdays-field',
  imports: [Chip, FieldNote, IonChip],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset [attr.aria-describedby]="noteId">
      <legend class="field-label">{{ label() }}</legend>
      <div class="days">
        @for (day of weekdays; track day) {
          <ion-chip
            appChip
            role="checkbox"
            [attr.aria-label]="t().weekdays[day]"
            [attr.aria-checked]="value().includes(day)"
            [disabled]="disabled()"
            (click)="toggle(day)"
          >
            {{ t().shortWeekdays[day] }}
          </ion-chip>
        }
      </div>
    </fieldset>
    <app-field-note [id]="noteId" [error]="error()" [hint]="hint()" />
  `,
  styles: `
    .days {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(2.25rem, 1fr));
      gap: 4px;
      max-width: 28rem;
    }
    ion-chip {
      min-width: 0;
      padding: 0;
      border-radius: var(--radius-sm);
      font-size: var(--text-sm);
      font-weight: 600;
    }
    ion-chip[aria-checked='true'] {
      --background: var(--teal);
      --color: var(--on-color);
    }
  `,
})
export class WeekdaysField extends Field<number[]> {
  protected override readonly chosen = true;
  protected readonly t = injectMessages(calendarMessages);
  protected readonly weekdays = weekdaysFromMonday;

  protected toggle(day: number): void {
    this.change(toggled(this.value(), day).sort());
  }
}
