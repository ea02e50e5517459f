import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon } from './icon';
import type { IconName } from './icons';

/** One fact with an icon before it, such as a place or a time on a card. */
@Component({
  selector: 'app-icon-line',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-icon [name]="icon()" />
    <span class="grow"><ng-content /></span>
  `,
  styles: `
    :host {
      display: flex;
      gap: 8px;
    }
    ion-icon {
      margin-top: 0.05em;
      color: var(--muted);
    }
  `,
})
export class IconLine {
  readonly icon = input.required<IconName>();
}
