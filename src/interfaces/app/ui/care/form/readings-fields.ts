import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import type { Readings } from '#types/care/outcome';
import { outcomeMessages } from '#shared/messages/care/outcome';
import {
  rareTemperature,
  readingError,
  readingNames,
  readingUnits,
  type TypedBaby,
  weightToConfirm,
} from '#lib/care/typed-outcome';
import type { Occasion } from '#lib/care/weights';
import { TextField } from '../../fields/text-field';
import { Icon } from '../../parts/icon';
import { Notice } from '../../parts/notice';
import { injectMessages } from '../../text/messages';
import { AmountPipe } from '../../text/number-pipes';
import type { BabyControls } from './outcome-controls';

/** A baby whom the form asks about. */
export interface BabyRow {
  position: number;
  name: string;
  controls: BabyControls;
  typed: TypedBaby;
  /** Her temperature is urgent. */
  alarming: boolean;
}

/** One baby's weight and temperature. The last values are a hint, and never prefilled. */
@Component({
  selector: 'app-readings-fields',
  imports: [AmountPipe, Icon, IonButton, Notice, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let controls = row().controls;
    <fieldset class="stack">
      <legend [class]="named() ? 'strong' : 'visually-hidden'">{{ row().name }}</legend>
      <div class="columns">
        @for (name of names; track name) {
          @let lastValue = last()?.[name];
          <app-text-field
            class="large"
            [class.alarming]="name === 'babyTempC' && row().alarming"
            [kind]="name === 'babyTempC' ? 'decimal' : 'integer'"
            [control]="controls[name]"
            [label]="t().readings[name]"
            [unit]="units[name]"
            [hint]="lastValue ? t().lastTime(lastValue | amount) : undefined"
            [errors]="{ out_of_range: t().ranges[name] }"
          />
        }
      </div>
      @if (jump(); as jump) {
        <app-notice tone="amber" icon="help" compact>
          {{ t().weightJump(jump.percent, abs(jump.percent) | amount, jump.fromG | amount) }}
          <ion-button action (click)="confirm(controls.confirmedWeightG, jump.weightG)">
            {{ t().confirmWeight(jump.weightG | amount) }}
          </ion-button>
        </app-notice>
      }
      @if (rare(); as tempC) {
        <ion-button class="tone-amber" (click)="confirm(controls.confirmedTempC, tempC)">
          <ion-icon slot="start" name="thermometer" />
          {{ t().confirmTemperature((tempC | amount) + ' °C') }}
        </ion-button>
      }
      @for (name of impossible(); track name) {
        <ion-button class="tone-amber" (click)="moved.emit(name)">
          <ion-icon slot="start" name="down" />
          {{ t().moveToIssues(controls[name].value + ' ' + units[name]) }}
        </ion-button>
      }
    </fieldset>
  `,
  styles: 'legend { margin-bottom: 6px; padding: 0; } .columns { gap: 12px; }',
})
export class ReadingsFields {
  readonly row = input.required<BabyRow>();
  /** Twins need their names above their fields. */
  readonly named = input(false);
  readonly last = input<Readings>();
  readonly occasion = input<Occasion>();
  readonly moved = output<keyof Readings>();

  protected readonly t = injectMessages(outcomeMessages);
  protected readonly names = readingNames;
  protected readonly units = readingUnits;
  protected readonly abs = Math.abs;
  protected readonly jump = computed(() =>
    weightToConfirm(this.row().typed, this.row().position, this.occasion()),
  );
  protected readonly rare = computed(() => {
    const { typed } = this.row();
    return readingError(typed, 'babyTempC') ? rareTemperature(typed) : null;
  });
  /** Out of range, with no field that could hold it. */
  protected readonly impossible = computed(() => {
    const { typed, controls } = this.row();
    return readingNames
      .filter((name) => controls[name].touched && readingError(typed, name) === 'out_of_range')
      .filter((name) => name !== 'babyTempC' || !this.rare());
  });

  protected confirm(control: FormControl<number | null>, value: number): void {
    control.markAsDirty();
    control.setValue(value);
  }
}
