import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { Icon } from './icon';
import type { IconName } from './icons';
import type { Tone } from './tone';

/** An icon, or a person's initials, on a tinted circle. It grows with `font-size`. */
@Component({
  selector: 'app-disc',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-hidden': 'true', '[class]': '"tone-" + tone()' },
  template: `
    @if (icon(); as icon) {
      <ion-icon [name]="icon" />
    } @else {
      <span [attr.data-initials]="initials()"></span>
    }
  `,
  styles: `
    :host {
      display: inline-grid;
      flex: none;
      place-items: center;
      width: 2.5em;
      height: 2.5em;
      border-radius: 50%;
      background: var(--tone-soft);
      color: var(--tone);
      font-size: 16px;
    }
    span::before {
      content: attr(data-initials);
      font-size: 0.9em;
      font-weight: 700;
    }
  `,
})
export class Disc {
  readonly icon = input<IconName>();
  readonly name = input<string | null>();
  readonly tone = input<Tone>('teal');

  protected readonly initials = computed(() =>
    (this.name() ?? '')
      .split(/\s+/)
      .slice(-2)
      .map((word) => word.charAt(0).toUpperCase())
      .join(''),
  );
}
