import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon } from './icon';
import type { IconName } from './icons';
import type { Tone } from './tone';

@Component({
  selector: 'app-badge',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class]': '"tone-" + tone()' },
  template: `
    @if (icon(); as icon) {
      <app-icon [name]="icon" />
    }
    <span><ng-content /></span>
  `,
  styles: `
    :host {
      display: inline-flex;
      align-items: center;
      gap: 4px;
      width: fit-content;
      padding: 4px 10px;
      border-radius: 1em;
      background: var(--tone-soft);
      color: var(--tone);
      font-size: var(--text-xs);
      font-weight: 600;
      line-height: 1.3;
    }
    app-icon {
      font-size: 0.9em;
    }
  `,
})
export class Badge {
  readonly tone = input<Tone>('grey');
  readonly icon = input<IconName>();
}
