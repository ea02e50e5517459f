import {
  ChangeDetectionStrategy,
  Component,
  effect,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { type IconName, icons } from './icons';

/** Decoration only: the words beside it, or the button's `aria-label`, carry the meaning. */
@Component({
  selector: 'app-icon',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-hidden': 'true' },
  template: '',
})
export class Icon {
  readonly name = input.required<IconName>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Each icon is an SVG in a data URL. `ion-icon` would bring a second runtime to unwrap it.
    effect(() => (host.innerHTML = icons[this.name()].replace(/^[^<]*/, '')));
  }
}
