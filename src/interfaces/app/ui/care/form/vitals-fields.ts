import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { vitalNames } from '#lib/care/typed-outcome';
import { TextField } from '../../fields/text-field';
import { injectMessages } from '../../text/messages';
import type { VitalControls } from './outcome-controls';

/** The mother's or the patient's vital signs, each of them optional. */
@Component({
  selector: 'app-vitals-fields',
  imports: [TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset class="columns" [attr.aria-label]="t().vitalsHeading">
      @for (name of names; track name) {
        <app-text-field
          [kind]="name === 'tempC' ? 'decimal' : 'integer'"
          [control]="controls()[name]"
          [label]="t().vitals[name]"
          [unit]="t().vitalUnits[name]"
          [errors]="{ out_of_range: t().impossibleVital }"
        />
      }
    </fieldset>
  `,
  styles:
    '.columns { display: grid; gap: 12px; grid-template-columns: repeat(auto-fit, minmax(max(7.5rem, 40%), 1fr)); }',
})
export class VitalsFields {
  readonly controls = input.required<VitalControls>();

  protected readonly t = injectMessages(outcomeMessages);
  protected readonly names = vitalNames;
}
