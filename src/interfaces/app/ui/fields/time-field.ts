import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { parseTypedTime } from '#lib/text/typed-dates';
import { Dialogs } from '../overlays/dialogs';
import { Field } from './field';
import { type Notation, TypedOrPicked } from './typed-or-picked';

/** A time of day, shown as 14:30 in any browser. That is also its value. */
@Component({
  selector: 'app-time-field',
  imports: [TypedOrPicked],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-typed-or-picked
      [control]="control()"
      [label]="label()"
      [hint]="hint()"
      [optional]="optional()"
      [errors]="errors()"
      [notation]="notation()"
    />
  `,
})
export class TimeField extends Field<string> {
  private readonly dialogs = inject(Dialogs);

  protected readonly notation = computed((): Notation => ({
    icon: 'time',
    words: this.words().time,
    parse: parseTypedTime,
    format: (time) => time,
    pick: async () => {
      const { TimeDialog } = await import('./time-dialog');
      return this.dialogs.open(TimeDialog, {
        heading: this.label(),
        value: parseTypedTime(this.value()),
      });
    },
  }));
}
