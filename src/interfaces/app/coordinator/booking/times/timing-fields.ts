import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { limits } from '#shared/limits';
import { previewMessages } from '#shared/messages/booking/preview';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { TimeField } from '#interfaces/app/ui/fields/time-field';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DurationField } from './duration-field';

export type Timing = Record<'day' | 'clock' | 'durationMin', string>;
export type TimingControls = Record<keyof Timing, FormControl<string>>;

/** A visit's day, start and length. */
@Component({
  selector: 'app-timing-fields',
  imports: [DateField, DurationField, TimeField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-date-field [control]="controls().day" [label]="dayLabel() ?? t().day" [hint]="dayHint()" />
    <div class="columns">
      <app-time-field [control]="controls().clock" [label]="t().clock" />
      @if (withDuration()) {
        <app-duration-field
          [control]="controls().durationMin"
          [label]="t().duration"
          [errors]="{ out_of_range: t().durationRange(range.min, range.max / 60) }"
        />
      }
    </div>
  `,
})
export class TimingFields {
  readonly controls = input.required<TimingControls>();
  readonly dayLabel = input<string>();
  readonly dayHint = input<string>();
  readonly withDuration = input(true);

  protected readonly t = injectMessages(previewMessages);
  protected readonly range = limits.sessionMinutes;
}
