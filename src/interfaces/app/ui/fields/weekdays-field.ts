import { ChangeDetectionStrategy, Component } from '@angular/core';
import { calendarMessages } from '#shared/messages/time/calendar';
import { toggled } from '#lib/core/toggled';
import { weekdaysFromMonday } from '#lib/time/week';
import { injectMessages } from '../text/messages';
import { Field } from './field';
import { FieldNote } from './field-note';

/** Monday to Sunday. The value counts from 0 for Sunday. */
@Component({
  selector: 'app-weekdays-field',
  imports: [FieldNote],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset [disabled]="disabled()" [attr.aria-describedby]="noteId">
      <legend class="field-label">{{ label() }}</legend>
      <div class="days">
        @for (day of weekdays; track day) {
          <label class="chip">
            <input
              class="covering-input"
              type="checkbox"
              [attr.aria-label]="t().weekdays[day]"
              [checked]="value().includes(day)"
              (change)="toggle(day)"
            />
            <span aria-hidden="true">{{ t().shortWeekdays[day] }}</span>
          </label>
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
    .chip {
      min-width: 0;
      padding: 0;
      border-radius: var(--radius-sm);
      font-size: var(--text-sm);
      font-weight: 600;
    }
    .chip:has(:checked) {
      background-color: var(--teal);
      color: var(--on-color);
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
