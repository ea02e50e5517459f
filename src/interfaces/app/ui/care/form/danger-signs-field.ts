import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  type TemplateRef,
} from '@angular/core';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import type { DangerSign } from '#types/care/outcome';
import type { ServiceType } from '#types/sessions/service';
import { findingMessages } from '#shared/messages/care/findings';
import { signGroupsFor } from '#lib/care/subjects';
import { toggled } from '#lib/core/toggled';
import { Field } from '../../fields/field';
import { injectMessages } from '../../text/messages';

@Component({
  selector: 'app-danger-signs-field',
  imports: [IonCheckbox, NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (group of groups(); track group.subject) {
      <fieldset>
        <legend class="field-label">{{ label() }}: {{ t().subjects[group.subject] }}</legend>
        @for (sign of group.signs; track sign) {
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
    }
  `,
  styles: `
    :host {
      gap: 12px;
    }
    ion-checkbox {
      --checkbox-background-checked: var(--red);
      --border-color-checked: var(--red);
      display: flex;
      padding-block: 4px;
      box-sizing: border-box;
    }
  `,
})
export class DangerSignsField extends Field<DangerSign[]> {
  readonly service = input.required<ServiceType>();
  /** Shown under the sign that was ticked first: the list is longer than a screen. */
  readonly warning = input<TemplateRef<unknown> | null>(null);

  protected readonly t = injectMessages(findingMessages);
  protected readonly groups = computed(() => signGroupsFor(this.service()));

  protected toggle(sign: DangerSign): void {
    this.change(toggled(this.value(), sign));
  }
}
