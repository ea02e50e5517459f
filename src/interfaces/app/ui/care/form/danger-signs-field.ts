import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, input, type TemplateRef } from '@angular/core';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import type { DangerSign } from '#types/care/outcome';
import { findingMessages } from '#shared/messages/care/findings';
import { toggled } from '#lib/core/toggled';
import { Field } from '../../fields/field';
import { injectMessages } from '../../text/messages';

/** One person's checklist. */
@Component({
  selector: 'app-danger-signs-field',
  imports: [IonCheckbox, NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <fieldset>
      <legend class="field-label">{{ label() }}</legend>
      @for (sign of signs(); track sign) {
        <ion-checkbox
          labelPlacement="end"
          justify="start"
          [checked]="value().includes(sign)"
          (ionChange)="toggle(sign)"
        >
          {{ t().signs[sign] }}
        </ion-checkbox>
        @if (sign === value()[0]) {
          <ng-container [ngTemplateOutlet]="warning()" />
        }
      }
    </fieldset>
  `,
  styles: `
    ion-checkbox {
      --checkbox-background-checked: var(--red);
      --border-color-checked: var(--red);
      display: flex;
      padding-block: 4px;
      box-sizing: border-box;
    }
  `,
})
export class DangerSignsField<Sign extends DangerSign> extends Field<Sign[]> {
  readonly signs = input.required<readonly Sign[]>();
  /** Shown under the sign that was ticked first: the list is longer than a screen. */
  readonly warning = input<TemplateRef<unknown> | null>(null);

  protected readonly t = injectMessages(findingMessages);

  protected toggle(sign: Sign): void {
    this.change(toggled(this.value(), sign));
  }
}
