import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon } from '../parts/icon';

/** The line under a field: its error, or else its hint. */
@Component({
  selector: 'app-field-note',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'small', '[hidden]': '!error() && !hint()' },
  template: `
    @if (error()) {
      <p class="error" role="alert"><ion-icon name="alert" /> {{ error() }}</p>
    } @else {
      <p class="muted">{{ hint() }}</p>
    }
  `,
  styles: '.error { display: flex; gap: 4px; color: var(--red); font-weight: 500; }',
})
export class FieldNote {
  readonly error = input<string>();
  readonly hint = input<string>();
}
