import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Day } from '#types/core/fields';
import { formatDay } from '#lib/text/format/dates';
import { parseTypedDay } from '#lib/text/typed-dates';
import { Clock } from '#services/device/core/clock';
import { injectLanguage } from '../text/messages';
import { Field } from './field';
import { injectPickDay } from './pick-day';
import { type Notation, TypedOrPicked } from './typed-or-picked';

/** A day, shown as 31/01/2027 in any browser. Its value is `2027-01-31`. */
@Component({
  selector: 'app-date-field',
  imports: [TypedOrPicked],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-typed-or-picked
      [control]="control()"
      [label]="label()"
      [hint]="note()"
      [optional]="optional()"
      [errors]="errors()"
      [notation]="notation()"
    />
  `,
})
export class DateField extends Field<string> {
  readonly min = input<string>();
  readonly max = input<string>();

  private readonly language = injectLanguage();
  private readonly today = inject(Clock).today;
  private readonly pickDay = injectPickDay();
  private readonly day = computed(() => Day.safeParse(this.value()).data);

  /** The weekday shows a slip of the finger. */
  protected readonly note = computed(() => {
    const day = this.day();
    return [day && formatDay(day, this.language(), 'full'), this.hint()]
      .filter(Boolean)
      .join(' · ');
  });

  protected readonly notation = computed((): Notation => ({
    icon: 'calendar',
    words: this.words().day,
    parse: (text) => parseTypedDay(text, this.today(), this.max()),
    format: (day) => day.split('-').reverse().join('/'),
    pick: () =>
      this.pickDay({ heading: this.label(), value: this.day(), min: this.min(), max: this.max() }),
  }));
}
