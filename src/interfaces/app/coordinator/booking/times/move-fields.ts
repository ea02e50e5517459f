import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { Day } from '#types/core/fields';
import type { Session } from '#types/sessions/session';
import { changeMessages } from '#shared/messages/booking/changes';
import { startOf } from '#lib/packages/typed-package';
import { daysBetween } from '#lib/time/vietnam-time';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { WeekdaysPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { type TimingControls, TimingFields } from './timing-fields';

type Controls = TimingControls & { keepWeekdays: FormControl<boolean> };

/** Where a visit goes, and by how many days that shifts it. */
@Component({
  selector: 'app-move-fields',
  imports: [CheckboxField, TimingFields, WeekdaysPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-timing-fields [controls]="controls()" [dayHint]="dayHint()" />
    @let days = weekdays();
    @if (days && days.length < 7 && shift() % 7 !== 0) {
      <app-checkbox-field
        [control]="controls().keepWeekdays"
        [label]="t().keepWeekdays(days | weekdays)"
      />
    }
  `,
})
export class MoveFields {
  readonly controls = input.required<Controls>();
  /** As typed. */
  readonly day = input.required<string>();
  readonly session = input.required<Session>();
  /** Those that the visits moving with it keep to, if there are any. */
  readonly weekdays = input.required<readonly number[] | null>();

  protected readonly t = injectMessages(changeMessages);
  private readonly firstDay = computed(() => startOf(this.session()).day);
  protected readonly shift = computed(() =>
    daysBetween(this.firstDay(), Day.safeParse(this.day()).data ?? this.firstDay()),
  );
  protected readonly dayHint = computed(() => {
    const days = this.shift();
    if (days === 0) return undefined;
    return days < 0 ? this.t().earlier(-days) : this.t().later(days);
  });
}
