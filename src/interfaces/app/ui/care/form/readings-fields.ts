import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Readings } from '#types/care/outcome';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { readingNames, readingUnits } from '#lib/care/typed-outcome';
import { TextField } from '../../fields/text-field';
import { Icon } from '../../parts/icon';
import { injectMessages } from '../../text/messages';
import { AmountPipe } from '../../text/number-pipes';
import type { ReadingControls } from './outcome-controls';

/** One baby's weight and temperature. The last values are a hint, and never prefilled. */
@Component({
  selector: 'app-readings-fields',
  imports: [AmountPipe, Icon, IonButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset class="stack">
      <legend [class]="named() ? 'strong' : 'visually-hidden'">{{ baby() }}</legend>
      <div class="columns">
        @for (name of names; track name) {
          @let lastValue = last()?.[name];
          <app-text-field
            class="large"
            [class.alarming]="name === 'babyTempC' && alarming()"
            [kind]="name === 'babyTempC' ? 'decimal' : 'integer'"
            [control]="controls()[name]"
            [label]="t().readings[name]"
            [unit]="units[name]"
            [hint]="lastValue ? t().lastTime(lastValue | amount) : undefined"
            [errors]="{ out_of_range: t().ranges[name] }"
          />
        }
      </div>
      @for (name of outOfRange(); track name) {
        <ion-button class="tone-amber" (click)="moved.emit(name)">
          <ion-icon slot="start" name="down" />
          {{ t().moveToIssues(controls()[name].value + ' ' + units[name]) }}
        </ion-button>
      }
    </fieldset>
  `,
  styles: 'legend { margin-bottom: 6px; padding: 0; } .columns { gap: 12px; }',
})
export class ReadingsFields {
  readonly controls = input.required<ReadingControls>();
  readonly baby = input.required<string>();
  /** Twins need their names above their fields. */
  readonly named = input(false);
  readonly last = input<Readings>();
  readonly alarming = input(false);
  readonly outOfRange = input.required<readonly (keyof Readings)[]>();
  readonly moved = output<keyof Readings>();

  protected readonly t = injectMessages(outcomeMessages);
  protected readonly names = readingNames;
  protected readonly units = readingUnits;
}
