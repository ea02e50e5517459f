import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { Icon } from './icon';
import type { IconName } from './icons';
import type { Tone } from './tone';

const usualIcons: Partial<Record<Tone, IconName>> = {
  red: 'warning',
  amber: 'alert',
  green: 'check-circle',
};

/** A banner. Buttons marked `action` stand under its text and take its tone. */
@Component({
  selector: 'app-notice',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class]': '"tone-" + tone()', '[attr.role]': 'tone() === "red" ? "alert" : "status"' },
  template: `
    <div class="message">
      <app-icon [name]="shownIcon()" />
      <div class="grow">
        @if (heading()) {
          <p class="strong">{{ heading() }}</p>
        }
        <div class="text"><ng-content /></div>
      </div>
    </div>
    <div class="columns actions"><ng-content select="[action]" /></div>
  `,
  styles: `
    :host {
      display: block;
      padding: 12px 14px;
      border-radius: var(--radius);
      background: var(--tone-soft);
      color: var(--tone);
    }
    .message {
      display: flex;
      gap: 10px;
    }
    app-icon {
      margin-top: 0.05em;
    }
    .text {
      font-size: 0.9375rem;
    }
    .actions {
      margin-top: 10px;
      --tone-soft: var(--surface);
    }
    .actions:empty {
      display: none;
    }
  `,
})
export class Notice {
  readonly tone = input<Tone>('teal');
  readonly icon = input<IconName>();
  readonly heading = input<string>();
  protected readonly shownIcon = computed(() => this.icon() ?? usualIcons[this.tone()] ?? 'info');
}
