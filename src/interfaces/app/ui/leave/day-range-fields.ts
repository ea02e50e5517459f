import { ChangeDetectionStrategy, Component, effect, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { pairwise, startWith } from 'rxjs';
import { leaveMessages } from '#shared/messages/leave/leave';
import { DateField } from '../fields/date-field';
import { injectMessages } from '../text/messages';

/** A first and a last day. While they are the same day, the last follows the first. */
@Component({
  selector: 'app-day-range-fields',
  imports: [DateField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'columns' },
  template: `
    <app-date-field [control]="first()" [label]="t().firstDay" [min]="min()" />
    <app-date-field [control]="last()" [label]="t().lastDay" [min]="min()" />
  `,
  styles: ':host { --min: 9.5rem; gap: 16px 12px; }',
})
export class DayRangeFields {
  readonly first = input.required<FormControl<string>>();
  readonly last = input.required<FormControl<string>>();
  readonly min = input<string>();
  protected readonly t = injectMessages(leaveMessages);

  constructor() {
    effect((onCleanup) => {
      const [first, last] = [this.first(), this.last()];
      const following = first.valueChanges
        .pipe(startWith(first.value), pairwise())
        .subscribe(([before, day]) => {
          if (last.value === before || last.value < day) last.setValue(day);
        });
      onCleanup(() => following.unsubscribe());
    });
  }
}
