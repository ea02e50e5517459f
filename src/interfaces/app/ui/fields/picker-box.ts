import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';

/** Looks like an input and opens a picker: `<button appPickerBox [text]="…">`. */
@Component({
  selector: 'button[appPickerBox]',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { type: 'button', class: 'field-box pressable', 'aria-haspopup': 'dialog' },
  template: `
    <span class="field-value" [class.muted]="!text()">{{ text() || placeholder() }}</span>
    <app-icon class="field-end" [name]="icon()" />
  `,
})
export class PickerBox {
  readonly text = input.required<string | null | undefined>();
  readonly placeholder = input('');
  readonly icon = input<IconName>('down');
}
