import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { Day } from '#types/core/fields';
import type { Session } from '#types/sessions/session';
import { changeMessages } from '#shared/messages/booking/changes';
import { distinct } from '#lib/core/collections';
import { startOf } from '#lib/packages/typed-package';
import { formatWeekdays } from '#lib/text/format/dates';
import { daysBetween } from '#lib/time/vietnam-time';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { type TimingControls, TimingFields } from './timing-fields';

type Controls = TimingControls & { keepWeekdays: FormControl<boolean> };

/** Where a visit goes, and by how many days that shifts it. */
@Component({
  selector: 'app-move-fields',
  imports: [CheckboxField, TimingFields],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-timing-fields [controls]="controls()" [dayHint]="dayHint()" />
    @if (weekdays().length > 0 && shift() % 7 !== 0) {
      <app-checkbox-field
        [control]="controls().keepWeekdays"
        [label]="t().keepWeekdays(weekdaysText())"
      />
    }
  `,
})
export class MoveFields {
  readonly controls = input.required<Controls>();
  /** As typed. */
  readonly day = input.required<string>();
  readonly session = input.required<Session>();
  /** Those of each package that moves with it. */
  readonly weekdays = input.required<readonly (readonly number[])[]>();

  protected readonly t = injectMessages(changeMessages);
  private readonly language = injectLanguage();
  protected readonly weekdaysText = computed(() =>
    distinct(this.weekdays().map((days) => formatWeekdays(days, this.language()))).join('; '),
  );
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
