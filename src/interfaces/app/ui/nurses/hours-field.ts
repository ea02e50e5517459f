import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  untracked,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { Hours } from '#types/nurses/nurse';
import { hoursMessages } from '#shared/messages/nurses/hours';
import { Field } from '../fields/field';
import { FieldNote } from '../fields/field-note';
import { TimeField } from '../fields/time-field';
import { injectMessages } from '../text/messages';

const DAYTIME: Hours = { from: '07:00', until: '17:00' };

/** The part of the day in which a nurse works, or null for any. */
@Component({
  selector: 'app-hours-field',
  imports: [FieldNote, IonCheckbox, TimeField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-checkbox
      labelPlacement="end"
      justify="start"
      [checked]="!!value()"
      (ionChange)="change($event.detail.checked ? ends.getRawValue() : null)"
    >
      {{ label() }}
    </ion-checkbox>
    @if (value()) {
      <div class="columns">
        <app-time-field [control]="ends.controls.from" [label]="t().from" />
        <app-time-field [control]="ends.controls.until" [label]="t().until" />
      </div>
      <app-field-note
        [id]="noteId"
        [error]="error() && t().invalid"
        [hint]="isOvernight() ? t().overnight : undefined"
      />
    }
  `,
  styles: '.columns { --min: 8rem; }',
})
export class HoursField extends Field<Hours | null> {
  protected readonly t = injectMessages(hoursMessages);
  protected readonly ends = inject(NonNullableFormBuilder).group(DAYTIME);
  protected readonly isOvernight = computed(() => {
    const hours = Hours.safeParse(this.value()).data;
    return !!hours && hours.until < hours.from;
  });

  constructor() {
    super();
    const isShown = (hours: Hours): boolean =>
      hours.from === this.ends.value.from && hours.until === this.ends.value.until;
    effect(() => {
      const hours = this.value();
      if (hours && !isShown(hours)) untracked(() => this.ends.reset(hours));
    });
    this.ends.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
      if (this.ends.dirty) this.change(this.ends.getRawValue());
    });
  }
}
