import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';

/** Looks like an input and opens a picker. Its name is its label and then its text. */
@Component({
  selector: 'app-picker-box',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'field-box', '[class.invalid]': 'invalid()', '[class.off]': 'disabled()' },
  template: `
    <ion-button
      fill="clear"
      aria-haspopup="dialog"
      [disabled]="disabled()"
      [attr.aria-label]="(label() + ' ' + (text() || placeholder())).trim()"
    >
      <span class="grow" [class.muted]="!text()">{{ text() || placeholder() }}</span>
      <ion-icon slot="end" class="muted" [name]="icon()" />
    </ion-button>
  `,
  styles: `
    :host(.off) {
      pointer-events: none;
    }
    ion-button {
      --color: var(--text);
      --padding-start: 14px;
      --padding-end: 14px;
      flex: 1;
      min-height: 50px;
      font-size: inherit;
      font-weight: 400;
      text-align: start;
    }
    ion-button::part(native) {
      outline: none;
    }
  `,
})
export class PickerBox {
  readonly label = input('');
  readonly text = input.required<string | null | undefined>();
  readonly placeholder = input('');
  readonly icon = input<IconName>('down');
  readonly invalid = input(false);
  readonly disabled = input(false);
}
