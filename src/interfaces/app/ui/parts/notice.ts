import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
} from '@angular/core';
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
  host: {
    '[class.compact]': 'compact()',
    '[class]': '"tone-" + tone()',
    '[attr.role]': 'tone() === "red" ? "alert" : "status"',
  },
  template: `
    <div class="message">
      <ion-icon [name]="shownIcon()" />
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
    ion-icon {
      margin-top: 0.05em;
    }
    .text {
      font-size: 0.9375rem;
    }
    .actions {
      margin-top: 10px;
      --tone-soft: var(--surface);
    }
    :host(.compact) {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px;
      padding: 8px 8px 8px 14px;
    }
    :host(.compact) .message {
      flex: 999 1 11rem;
      padding-block: 4px;
    }
    :host(.compact) .actions {
      flex: 1 1 auto;
      grid-template-columns: auto;
      margin: 0;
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
  /** Puts its one short button beside the text, where there is room. */
  readonly compact = input(false, { transform: booleanAttribute });
  protected readonly shownIcon = computed(() => this.icon() ?? usualIcons[this.tone()] ?? 'info');
}
